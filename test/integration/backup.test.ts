import { DAY_MS } from '@goldwick/market-data';
import { parseBackup } from '../../mobile/src/domain/backup/backupFile';
import { DEFAULT_SETTINGS } from '../../mobile/src/domain/settings';
import { selectBackupData, selectImportPreview } from '../../mobile/src/store/backup/selectors';
import { selectWatchedExchanges } from '../../mobile/src/store/listings/selectors';
import {
  exportBackup,
  importBackup,
  pickBackup,
} from '../../mobile/src/tasks/backup/transferBackup';
import { buildPriceAlert, buildTriggeredAlert } from '../fixtures/alerts';
import { buildBackupText } from '../fixtures/backups';
import { buildHolding, buildHoldings, buildSnapshotRows } from '../fixtures/holdings';
import { buildPairRef } from '../fixtures/pairs';
import { startTestApp } from '../TestApp';

jest.useFakeTimers();

const DATA = {
  holdings: [buildHolding()],
  snapshots: buildSnapshotRows(3),
  alerts: [buildTriggeredAlert()],
  watchlist: [buildPairRef()],
  listingExchanges: [],
  settings: { ...DEFAULT_SETTINGS, baseCurrency: 'EUR', defaultExchange: 'binance' },
};

const LIST_BUILDERS = {
  holdings: buildHoldings,
  alerts: count => buildHoldings(count).map(({ id }) => buildPriceAlert({ id })),
  watchlist: count => buildHoldings(count).map(({ asset }) => asset.pair),
};

function importText(app, text) {
  return app.store.dispatch(importBackup(parseBackup(text).backup));
}

async function startWithData(data = DATA, services = {}) {
  const app = await startTestApp(services);
  await importText(app, buildBackupText(data));
  return app;
}

async function exportText(data, settings = {}) {
  const shareJsonFile = jest.fn();
  const app = await startWithData(data, { sharer: { shareJsonFile } });
  await app.saveSettings(settings);
  await app.store.dispatch(exportBackup());
  return shareJsonFile.mock.calls[0][0];
}

test('an export restores every section on another device', async () => {
  const text = await exportText(DATA);
  const app = await startTestApp();

  await importText(app, text);
  await app.startProcess();

  expect(selectBackupData(app.state)).toEqual(DATA);
});

test('an export has neither adFree nor a token', async () => {
  expect(await exportText(DATA, { adFree: true })).not.toMatch(/adFree|token/i);
});

test('an export with every list at its limit stays under 5 MB', async () => {
  const text = await exportText({
    holdings: buildHoldings(500),
    alerts: LIST_BUILDERS.alerts(500),
    watchlist: LIST_BUILDERS.watchlist(200),
    snapshots: buildSnapshotRows(7000),
  });

  expect(Buffer.byteLength(text)).toBeLessThan(5_000_000);
});

test('an import ignores adFree and bubbleEnabled', async () => {
  const file = JSON.parse(buildBackupText());
  Object.assign(file.settings, { adFree: true, bubbleEnabled: true });
  const app = await startTestApp();

  await importText(app, JSON.stringify(file));

  expect(app.state.settings).toMatchObject({ adFree: false, bubbleEnabled: false });
});

test('importing twice makes no duplicates', async () => {
  const app = await startWithData();

  await importText(app, buildBackupText(DATA));

  expect(selectBackupData(app.state)).toEqual(DATA);
});

test('an import is one storage write', async () => {
  const app = await startTestApp();
  app.device.storage.writeCount = 0;

  await importText(app, buildBackupText(DATA));

  expect(app.device.storage.writeCount).toBe(1);
});

test('a failed write changes nothing', async () => {
  const app = await startTestApp();
  const previousData = selectBackupData(app.state);
  app.device.storage.isWriteFailing = true;

  await expect(importText(app, buildBackupText(DATA))).rejects.toThrow('write failure');

  expect(selectBackupData(app.state)).toEqual(previousData);
});

test('the preview counts added and replaced items', async () => {
  const app = await startWithData();
  const holdings = [buildHolding({ amount: '2', updatedAt: 1 }), ...buildHoldings(3)];
  const { backup } = parseBackup(buildBackupText({ holdings, snapshots: buildSnapshotRows(5) }));

  expect(selectImportPreview(app.state, backup)).toMatchObject({
    holdings: { addedCount: 3, replacedCount: 1 },
    snapshots: { addedCount: 2, replacedCount: 0 },
    settings: { replacedCount: 1 },
  });
});

test.each([
  ['holdings', 500],
  ['alerts', 500],
  ['watchlist', 200],
])('an import fills %s to its limit of %d and keeps the existing item', async (name, maxCount) => {
  const app = await startWithData();

  await importText(app, buildBackupText({ [name]: LIST_BUILDERS[name](maxCount) }));

  expect(app.state[name]).toHaveLength(maxCount);
  expect(app.state[name][0]).toEqual(DATA[name][0]);
});

test.each([
  ['an older', 1000, '5'],
  ['a newer', 3000, '1'],
])(
  'importing %s version of a holding leaves the latest amount',
  async (_age, updatedAt, amount) => {
    const app = await startWithData({ holdings: [buildHolding({ amount: '5', updatedAt: 2000 })] });

    await importText(
      app,
      buildBackupText({ holdings: [buildHolding({ amount: '1', updatedAt })] }),
    );

    expect(app.state.holdings).toMatchObject([{ amount }]);
  },
);

test('an import does not switch privacy mode off', async () => {
  const app = await startTestApp();
  await app.saveSettings({ privacyMode: true });

  await importText(app, buildBackupText(DATA));

  expect(app.state.settings.privacyMode).toBe(true);
});

test('an export restores the refresh mode on another device', async () => {
  const text = await exportText(DATA, { refreshMode: 'aggressive' });
  const app = await startTestApp();

  await importText(app, text);

  expect(app.state.settings.refreshMode).toBe('aggressive');
});

test('an export restores the listing toggles on another device', async () => {
  const text = await exportText({ listingExchanges: ['kraken', 'okx'] });
  const app = await startTestApp();

  await importText(app, text);

  expect(selectWatchedExchanges(app.state)).toEqual(['kraken', 'okx']);
});

test.each([
  ['an active alert', 'granted', { alerts: [buildPriceAlert()] }],
  ['a listing toggle', 'granted', { listingExchanges: ['okx'] }],
  ['only holdings', 'notRequested', { holdings: [buildHolding()] }],
])('importing %s leaves the notification permission %s', async (_name, permission, data) => {
  const app = await startTestApp();
  app.device.notifier.permission = 'notRequested';

  await importText(app, buildBackupText(data));

  expect(app.device.notifier.permission).toBe(permission);
});

test('a day that the device has recorded keeps its snapshot', async () => {
  const app = await startWithData();

  await importText(app, buildBackupText({ snapshots: buildSnapshotRows(3, { valueUsd: 1 }) }));

  expect(app.state.snapshots.rows).toEqual(DATA.snapshots);
});

test('an active alert is armed at the time of the import', async () => {
  const app = await startWithData({ alerts: [buildPriceAlert({ armedAt: Date.now() - DAY_MS })] });

  expect(app.state.alerts[0].armedAt).toBe(Date.now());
});

test('an alert that has fired since the export stays triggered', async () => {
  const app = await startWithData();

  await importText(app, buildBackupText({ alerts: [buildPriceAlert()] }));

  expect(app.state.alerts).toMatchObject([{ state: 'triggered' }]);
});

test('a file that cannot be opened is reported as unreadable', async () => {
  const pickTextDocument = jest.fn().mockRejectedValue(new Error('Simulated read failure'));
  const app = await startTestApp({ documentPicker: { pickTextDocument } });

  expect(await app.store.dispatch(pickBackup())).toEqual({ status: 'unreadable' });
});
