import { expect } from '@playwright/test';
import { buildBackupText } from '../../fixtures/backups';
import { buildHoldings } from '../../fixtures/holdings';
import type { ScreenAudit } from './ScreenAudit';

const BACK = 'common.action.back';
const CANCEL = 'common.action.cancel';
const CLOSE = 'common.action.close';

/** Opens a pushed screen with the button `buttonKey`, captures it, and goes back. */
async function visitScreen(audit: ScreenAudit, buttonKey: string, screenName: string) {
  await audit.clickButton(buttonKey);
  await audit.captureScreen(screenName);
  await audit.clickButton(BACK);
}

async function visitMarket(audit: ScreenAudit) {
  await audit.clickTab('common.tab.market');
  await audit.captureScreen('Market');
  await audit.clickButton('market.fearGreed.title');
  await audit.captureScreen('Market-fearGreed');
  await audit.clickButton(CLOSE);
  await audit.clickButton('market.watchlist.edit');
  await audit.captureScreen('WatchlistEditor');
  await audit.clickButton('market.watchlist.add');
  await audit.captureScreen('PairPicker', 1);
  await audit.clickButton(CLOSE);
  await audit.clickButton(BACK);
  await audit.clickTab('market.list.topVolume');
  await audit.captureScreen('Market-topVolume', 1);
}

async function visitCharts(audit: ScreenAudit) {
  await audit.clickTab('common.tab.charts');
  await audit.captureScreen('Charts');
  await audit.clickButton('charts.options.title');
  await audit.captureScreen('Charts-options');
  await audit.clickButton('common.action.done');
}

async function visitPortfolio(audit: ScreenAudit) {
  await audit.clickTab('common.tab.portfolio');
  await audit.captureScreen('Portfolio');
  await audit.page.getByText(/^0[.,]5 BTC/).click();
  await audit.captureScreen('HoldingForm');
  await audit.clickButton('portfolio.delete.action');
  await audit.captureScreen('HoldingForm-delete');
  await audit.clickButton(CANCEL);
  await audit.clickButton(CLOSE);
  await audit.clickButton('portfolio.addHolding');
  await audit.captureScreen('HoldingForm-search', 1);
  await audit.clickButton(CLOSE);
}

async function visitAlerts(audit: ScreenAudit) {
  await audit.clickTab('common.tab.alerts');
  await audit.captureScreen('Alerts');
  await audit.clickButton('alerts.newAlert');
  await audit.captureScreen('AlertForm');
  await audit.clickButton(CLOSE);
  await audit.clickButton('alerts.card.rearm');
  await audit.captureScreen('AlertForm-rearm');
  await audit.clickButton(CLOSE);
  await audit.clickTab('listings.title');
  await audit.captureScreen('Alerts-listings');
}

async function visitTools(audit: ScreenAudit) {
  await audit.clickTab('common.tab.more');
  await visitScreen(audit, 'settings.tool.Listings', 'Listings');
  await audit.clickButton('settings.tool.Calculator');
  await audit.captureScreen('Calculator');
  await audit.clickButton('calculator.fromAsset', { asset: 'BTC' });
  await audit.clickTab('calculator.picker.fiat');
  await audit.captureScreen('Calculator-picker', 1);
  await audit.clickButton(CLOSE);
  await audit.clickButton(BACK);
  await audit.clickButton('settings.tool.News');
  await expect.poll(() => audit.listNewsTitles()).not.toEqual([]);
  await audit.captureScreen('News', 1);
  const [leadTitle] = await audit.listNewsTitles();
  await audit.page.getByText(leadTitle).last().click();
  await audit.captureScreen('Article');
  await audit.clickButton(BACK);
  await audit.clickButton(BACK);
}

async function visitSettings(audit: ScreenAudit) {
  await audit.clickTab('common.tab.more');
  await audit.captureScreen('More');
  await audit.clickButton('settings.language.title');
  await audit.captureScreen('More-language', 1);
  await audit.clickControl('radio', 'settings.language.followDevice');
  await audit.clickButton('settings.refresh.title');
  await audit.captureScreen('RefreshSettings', 1);
  await audit.clickControl('switch', 'refresh.quietHours.toggle');
  await audit.captureScreen('RefreshSettings-quietHours');
  await audit.clickControl('switch', 'refresh.quietHours.toggle');
  await audit.clickButton(BACK);
  await visitScreen(audit, 'refresh.health.title', 'BackgroundHealth');
  await visitScreen(audit, 'settings.removeAds.title', 'RemoveAds');
  await audit.clickButton('settings.about.title');
  await audit.captureScreen('About');
  await audit.clickButton('settings.licenses.title');
  await audit.captureScreen('Licenses', 1);
  await audit.clickButton(BACK);
  await audit.clickButton(BACK);
}

async function visitBackup(audit: ScreenAudit) {
  await audit.clickTab('common.tab.more');
  await audit.clickButton('settings.backup.title');
  await audit.captureScreen('Backup');
  const fileChooser = audit.page.waitForEvent('filechooser');
  await audit.clickButton('backup.import');
  const buffer = Buffer.from(buildBackupText({ holdings: buildHoldings(3) }));
  await (await fileChooser).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
  await audit.captureScreen('Backup-preview');
  await audit.clickButton(CANCEL);
  await audit.clickButton(BACK);
}

async function visitBubble(audit: ScreenAudit) {
  await audit.clickTab('common.tab.more');
  await visitScreen(audit, 'settings.bubble.title', 'BubbleSettings');
}

async function visitWidgets(audit: ScreenAudit) {
  await audit.clickTab('common.tab.more');
  await audit.clickButton('settings.tool.Widgets');
  await audit.captureScreen('Widgets', 8);
  await audit.clickButton('configurator.gallery.addStyle', {
    style: audit.t('configurator.style.large.name'),
  });
  for (const tab of ['style', 'data', 'look', 'refresh']) {
    await audit.clickTab(`configurator.tab.${tab}`);
    await audit.captureScreen(`WidgetEditor-${tab}`);
  }
  await audit.clickButton(CLOSE);
  await audit.clickButton(BACK);
}

/** Captures every route of config/routes.ts that the device has. Requires the sample data. */
export async function visitAllScreens(audit: ScreenAudit, isTv: boolean) {
  await visitMarket(audit);
  await visitPortfolio(audit);
  await visitAlerts(audit);
  await visitSettings(audit);
  await visitTools(audit);
  await visitBackup(audit);
  if (!isTv) {
    await visitBubble(audit);
    await visitWidgets(audit);
  }
  // Last, because the chart hides the tab bar on a phone in landscape.
  await visitCharts(audit);
}

/** Captures the five tabs in their current state. */
export async function visitTabs(audit: ScreenAudit, stateName: string) {
  for (const tab of ['market', 'portfolio', 'alerts', 'more', 'charts']) {
    await audit.clickTab(`common.tab.${tab}`);
    await audit.captureScreen(`${stateName}-${tab}`, 1);
  }
}
