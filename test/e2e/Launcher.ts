import { Preview, type PreviewQuery } from './Preview';

/** The page `/launcher`: the home screen, the app in an iframe, and the controls. */
export class Launcher extends Preview {
  protected path = 'launcher';

  get app() {
    return this.page.frameLocator('iframe[title="Goldwick"]');
  }

  get closedAppMessage() {
    return this.page.getByText('Goldwick is closed');
  }

  get notifications() {
    return this.page.getByRole('region', { name: 'Notifications' }).getByRole('listitem');
  }

  get serviceNotification() {
    return this.page.getByRole('status', { name: 'Foreground service' });
  }

  get bubble() {
    return this.page.getByRole('group', { name: 'Bubble' });
  }

  async openPage(query: PreviewQuery = {}) {
    await this.page.setViewportSize({ width: 1320, height: 876 });
    await super.openPage(query);
  }

  /** Widget ids count from 1. */
  getWidget(widgetId: number) {
    return this.page.getByRole('group', { name: `Widget ${widgetId}`, exact: true });
  }

  async tapWidget(widgetId: number, target = 'body') {
    // The top left corner of `body` is the part that no other target covers.
    await this.getWidget(widgetId)
      .locator(`[data-target="${target}"]`)
      .click({ position: { x: 12, y: 12 } });
  }

  /** Opens the configurator in `app`. */
  async addWidget(style: string) {
    await this.page.getByLabel('Widget style').selectOption(style);
    await this.clickControl('Add widget');
  }

  async clickControl(name: string) {
    await this.page.getByRole('button', { name, exact: true }).click();
  }

  /** Advances to the next occurrence of `clockTime`, such as `23:00`. */
  async setClock(clockTime: string) {
    await this.page.getByLabel('Clock time').fill(clockTime);
    await this.clickControl('Set clock');
    await this.page.locator('time', { hasText: clockTime }).waitFor();
  }

  async rebootDevice() {
    await this.clickControl('Reboot');
    await this.waitForProcess();
  }

  async reinstallApp() {
    await this.clickControl('Reinstall');
    await this.waitForProcess();
  }
}
