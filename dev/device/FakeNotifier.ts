import type {
  NotificationChannel,
  NotificationRequest,
  NotificationStatus,
  Notifier,
} from '../../mobile/src/platform/Notifier';

export class FakeNotifier implements Notifier {
  /** A prompt turns `notRequested` into `granted`. */
  permission: 'notRequested' | 'granted' | 'denied' = 'notRequested';
  blockedChannels: NotificationChannel[] = [];
  channelNames: Partial<Record<NotificationChannel, string>> = {};
  /** The notification shade. */
  displayed: NotificationRequest[] = [];
  /** Every post that the user would have noticed: one that replaced a displayed id is left out. */
  history: NotificationRequest[] = [];
  openedSettings: (NotificationChannel | 'app')[] = [];

  async registerChannels(channelNames: Record<NotificationChannel, string>): Promise<void> {
    this.channelNames = channelNames;
  }

  async postNotification(request: NotificationRequest): Promise<void> {
    if (this.permission !== 'granted' || this.blockedChannels.includes(request.channel)) {
      return;
    }
    if (!this.displayed.some(({ id }) => id === request.id)) {
      this.history.push(request);
    }
    this.dismissNotification(request.id);
    this.displayed.push(request);
  }

  async getStatus(): Promise<NotificationStatus> {
    return {
      isPermitted: this.permission === 'granted',
      blockedChannels: [...this.blockedChannels],
    };
  }

  async requestPermission(): Promise<void> {
    if (this.permission === 'notRequested') {
      this.permission = 'granted';
    }
  }

  async openSettings(channel?: NotificationChannel): Promise<void> {
    this.openedSettings.push(channel ?? 'app');
  }

  dismissNotification(notificationId: string): void {
    this.displayed = this.displayed.filter(({ id }) => id !== notificationId);
  }
}
