import { DAY_MS } from '@goldwick/market-data';
import { recordDraftOpened } from '../../mobile/src/store/widgets/widgetSessionSlice';
import { buildPairRef } from '../fixtures/pairs';
import { getWidgetText, listVisibleCommands, placeConfiguredWidget } from '../placedWidgets';
import { startTestApp } from '../TestApp';

jest.useFakeTimers();

async function placePhotoWidget(app) {
  const photoFileName = await app.device.photoPicker.pickPhoto(1);
  const widgetId = await placeConfiguredWidget(app, { appearance: { photoFileName } });
  return { widgetId, photoFileName };
}

test('a pinned widget without a config shows "Tap to set up"', async () => {
  const app = await startTestApp();
  const widgetId = app.device.widgetHost.addWidget('standard');

  await app.device.sendEvent({ type: 'widgetsChanged' });

  expect(getWidgetText(app, widgetId)).toContain('Tap to set up');
});

test('a resized widget is drawn at its new size', async () => {
  const app = await startTestApp();
  const widgetId = await placeConfiguredWidget(app, { style: 'multiCoin' });

  await app.device.resizeWidget(widgetId, { width: 356, height: 180 });

  expect(app.device.widgetHost.records[widgetId].portrait.height).toBe(180);
});

test('a widget whose photo file is missing is drawn like one without a photo', async () => {
  const app = await startTestApp();
  const plainWidgetId = await placeConfiguredWidget(app);
  const { widgetId, photoFileName } = await placePhotoWidget(app);
  await app.device.photoPicker.deletePhoto(photoFileName);

  await app.runCycle();

  expect(listVisibleCommands(app, widgetId)).toEqual(listVisibleCommands(app, plainWidgetId));
});

describe('deleting a widget', () => {
  test('removes its config, record and photo', async () => {
    const app = await startTestApp();
    const { widgetId } = await placePhotoWidget(app);

    await app.device.removeWidget(widgetId);

    expect(app.state.widgets.configs).toEqual([]);
    expect(app.device.widgetHost.records).toEqual({});
    expect(app.device.photoPicker.fileNames).toEqual([]);
  });

  test('removes its photo when the app noticed the removal before the event', async () => {
    const app = await startTestApp();
    const { widgetId } = await placePhotoWidget(app);
    app.device.widgetHost.deleteWidget(widgetId);
    await app.device.sendEvent({ type: 'widgetsChanged' });

    await app.device.sendEvent({ type: 'widgetsDeleted', widgetIds: [widgetId] });

    expect(app.device.photoPicker.fileNames).toEqual([]);
  });

  test('keeps a photo that another widget uses', async () => {
    const app = await startTestApp();
    const { widgetId, photoFileName } = await placePhotoWidget(app);
    await placeConfiguredWidget(app, { appearance: { photoFileName } });

    await app.device.removeWidget(widgetId);

    expect(app.device.photoPicker.fileNames).toEqual([photoFileName]);
  });

  test('keeps its photo while a draft is open', async () => {
    const app = await startTestApp();
    const { widgetId, photoFileName } = await placePhotoWidget(app);
    app.store.dispatch(recordDraftOpened());

    await app.device.removeWidget(widgetId);

    expect(app.device.photoPicker.fileNames).toEqual([photoFileName]);
  });
});

describe('a widget that disappears without an event', () => {
  async function startAppWithOrphan() {
    const app = await startTestApp();
    const { widgetId } = await placePhotoWidget(app);
    app.device.widgetHost.deleteWidget(widgetId);
    await app.device.sendEvent({ type: 'systemChanged' });
    return app;
  }

  test('is no longer polled', async () => {
    const app = await startAppWithOrphan();

    await app.runCycle();

    expect(app.markets.binance.fetchTickers).not.toHaveBeenCalled();
  });

  test.each([
    [6, 1],
    [7, 0],
  ])('after %d days leaves %d photos', async (dayCount, expectedCount) => {
    const app = await startAppWithOrphan();
    jest.advanceTimersByTime(dayCount * DAY_MS);

    await app.device.sendEvent({ type: 'systemChanged' });

    expect(app.device.photoPicker.fileNames).toHaveLength(expectedCount);
  });
});

describe('restoring a BTC widget with id 1 and an ETH widget with id 2', () => {
  async function startRestoredApp(firstNewWidgetId) {
    const app = await startTestApp();
    const { widgetHost } = app.device;
    await placeConfiguredWidget(app);
    await placeConfiguredWidget(app, { pairs: [buildPairRef({ base: 'ETH' })] });
    widgetHost.placedWidgets = [];
    widgetHost.nextWidgetId = firstNewWidgetId;
    widgetHost.addWidget('standard');
    widgetHost.addWidget('standard');
    await app.startProcess();
    return app;
  }

  function sendRestoreEvent(app, oldWidgetIds, newWidgetIds) {
    return app.device.sendEvent({ type: 'widgetsRestored', oldWidgetIds, newWidgetIds });
  }

  function getDrawnCoins(app) {
    return Object.fromEntries(
      Object.keys(app.device.widgetHost.records).map(widgetId => [
        widgetId,
        getWidgetText(app, widgetId).match(/BTC|ETH|Tap to set up/)[0],
      ]),
    );
  }

  test('moves the configs and records to the new ids', async () => {
    const app = await startRestoredApp(11);

    await sendRestoreEvent(app, [1, 2], [11, 12]);

    expect(getDrawnCoins(app)).toEqual({ 11: 'BTC', 12: 'ETH' });
  });

  test('swaps two ids', async () => {
    const app = await startRestoredApp(1);

    await sendRestoreEvent(app, [1, 2], [2, 1]);

    expect(getDrawnCoins(app)).toEqual({ 1: 'ETH', 2: 'BTC' });
  });

  test('handles ids that overlap between the events of two providers', async () => {
    const app = await startRestoredApp(2);

    await sendRestoreEvent(app, [1], [2]);
    await sendRestoreEvent(app, [2], [3]);

    expect(getDrawnCoins(app)).toEqual({ 2: 'BTC', 3: 'ETH' });
  });

  test('keeps the configs when a clean-up runs before the event', async () => {
    const app = await startRestoredApp(11);
    await app.device.sendEvent({ type: 'systemChanged' });

    await sendRestoreEvent(app, [1, 2], [11, 12]);

    expect(getDrawnCoins(app)).toEqual({ 11: 'BTC', 12: 'ETH' });
  });

  test('ignores a repeated event', async () => {
    const app = await startRestoredApp(11);
    await sendRestoreEvent(app, [1, 2], [11, 12]);

    await sendRestoreEvent(app, [1, 2], [11, 12]);

    expect(getDrawnCoins(app)).toEqual({ 11: 'BTC', 12: 'ETH' });
  });

  test('shows "Tap to set up" for an old id without a config', async () => {
    const app = await startRestoredApp(11);

    await sendRestoreEvent(app, [1, 9], [11, 12]);

    expect(getWidgetText(app, 12)).toContain('Tap to set up');
  });
});
