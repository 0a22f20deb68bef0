import { z } from 'zod';

const notificationDataSchema = z.object({
  url: z.string(),
  /** Differs for each post, even of the same notification id. */
  postId: z.string(),
});
export type NotificationData = z.infer<typeof notificationDataSchema>;

type LinkSources = {
  /** Returns the link of a widget or bubble tap once. */
  takeIntentUrl(): string | null;
  /** The data of the last pressed notification, which an event may have reported already. */
  getInitialNotificationData(): Promise<unknown>;
};

type LinkListener = (url: string) => void;

/**
 * Delivers each deep link once. While nothing is subscribed, links stay with their native source,
 * where `getInitialUrl` finds them.
 */
export class DeepLinkDispatcher {
  private readonly sources: LinkSources;
  private readonly listeners = new Set<LinkListener>();
  private readonly deliveredPostIds = new Set<string>();

  constructor(sources: LinkSources) {
    this.sources = sources;
  }

  async getInitialUrl(): Promise<string | null> {
    const notificationUrl = this.takeNotificationUrl(
      await this.sources.getInitialNotificationData(),
    );
    return this.sources.takeIntentUrl() ?? notificationUrl;
  }

  subscribe(listener: LinkListener): () => void {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  handleNewIntent(): void {
    if (this.listeners.size > 0) {
      this.deliverUrl(this.sources.takeIntentUrl());
    }
  }

  handleNotificationPress(notificationData: unknown): void {
    if (this.listeners.size > 0) {
      this.deliverUrl(this.takeNotificationUrl(notificationData));
    }
  }

  private takeNotificationUrl(notificationData: unknown): string | null {
    const { data } = notificationDataSchema.safeParse(notificationData);
    if (!data || this.deliveredPostIds.has(data.postId)) {
      return null;
    }
    this.deliveredPostIds.add(data.postId);
    return data.url;
  }

  private deliverUrl(url: string | null): void {
    if (url !== null) {
      this.listeners.forEach(listener => listener(url));
    }
  }
}
