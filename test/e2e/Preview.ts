import type { Page } from '@playwright/test';

/** The preview's query parameters; docs/development.md describes them. */
export type PreviewQuery = {
  seed?: 'empty' | 'sample';
  link?: string;
  language?: string;
  tv?: '1';
  clock?: '12';
};

/** The page `/`: the app alone. */
export class Preview {
  protected path = '';

  constructor(
    readonly page: Page,
    private readonly serverUrls: { simulatorUrl: string; backendUrl: string },
  ) {}

  /** Opens a fresh install unless `seed` is `sample`. */
  async openPage(query: PreviewQuery = {}) {
    const search = new URLSearchParams({ seed: 'empty', ...query, ...this.serverUrls });
    await this.page.goto(`${process.env.PREVIEW_URL}${this.path}?${search}`);
    await this.waitForProcess();
  }

  async waitForProcess() {
    await this.page.waitForFunction(() => Boolean(window.goldwick?.appProcess));
  }

  /** Arranges user data without the interface. `action` is the result of an action creator. */
  saveChange(action) {
    return this.page.evaluate(value => window.goldwick.appProcess.saveChange(value), action);
  }

  setAirplaneMode(isOn: boolean) {
    return this.page.evaluate(value => (window.goldwick.device.isOnline = !value), isOn);
  }

  /** Background work that has become due starts within a moment. */
  advanceClock(durationMs: number) {
    return this.page.evaluate(value => window.goldwick.advanceClock(value), durationMs);
  }

  /** Waits for the first file that the share sheet receives. */
  async readSharedFile() {
    const item = await this.page.waitForFunction(() => window.goldwick.sharedItems[0]);
    const { name, url } = await item.jsonValue();
    return { name, bytes: Buffer.from(await (await fetch(url)).arrayBuffer()) };
  }
}
