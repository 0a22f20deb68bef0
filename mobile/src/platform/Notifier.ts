export type NotificationChannel = 'alertSound' | 'alertVibrate' | 'alertBoth' | 'listings';

export type NotificationRequest = {
  /** Posting an id that is still displayed replaces it without another sound or vibration. */
  id: string;
  channel: NotificationChannel;
  /** `title` and `body` are plain text. */
  title: string;
  body: string;
  /** The deep link that a tap opens. */
  url: string;
};

export type NotificationStatus = { isPermitted: boolean; blockedChannels: NotificationChannel[] };

export interface Notifier {
  /** Creates the channels, or renames them after a language change. */
  registerChannels(channelNames: Record<NotificationChannel, string>): Promise<void>;
  postNotification(request: NotificationRequest): Promise<void>;
  getStatus(): Promise<NotificationStatus>;
  /** Shows the system prompt when Android still allows it. */
  requestPermission(): Promise<void>;
  /** Opens the system page of `channel`, or of the app when it is omitted. */
  openSettings(channel?: NotificationChannel): Promise<void>;
}
