import type { Links } from '../../mobile/src/platform/Links';
import { ListenerSet } from './ListenerSet';

export class FakeLinks extends ListenerSet<(url: string) => void> implements Links {
  externalUrls: string[] = [];
  private pendingUrl: string | null = null;

  async getInitialUrl(): Promise<string | null> {
    const url = this.pendingUrl;
    this.pendingUrl = null;
    return url;
  }

  async openExternalUrl(url: string): Promise<void> {
    this.externalUrls.push(url);
  }

  /** Before the app has subscribed, `url` becomes its initial URL. */
  deliverDeepLink(url: string): void {
    this.pendingUrl = this.listeners.length === 0 ? url : null;
    this.listeners.forEach(listener => listener(url));
  }
}
