import { addActiveAlert, startAppAt } from '../backgroundTestApp';
import { getWidgetText, placeConfiguredWidget } from '../placedWidgets';

jest.useFakeTimers();

const START_TIME = '2027-01-08T14:32';

async function selectLanguage(app, language) {
  await app.saveSettings({ language });
  await jest.advanceTimersByTimeAsync(0);
}

async function setDeviceLanguage(app, languageTag) {
  app.device.locale = { languageTags: [languageTag], uses24HourClock: true };
  await app.device.sendEvent({ type: 'systemChanged' });
  await jest.advanceTimersByTimeAsync(0);
}

describe.each([
  ['selecting Russian', app => selectLanguage(app, 'ru')],
  ['setting the device to Russian', app => setDeviceLanguage(app, 'ru-RU')],
])('%s', (_title, changeLanguage) => {
  test('redraws a widget with Russian text and numbers', async () => {
    const app = await startAppAt(START_TIME);
    const widgetId = await placeConfiguredWidget(app);
    await app.runCycle();

    await changeLanguage(app);

    expect(getWidgetText(app, widgetId)).toMatch(/69\s900,00.*Мин/);
  });

  test('renames the notification channels', async () => {
    const app = await startAppAt(START_TIME);

    await changeLanguage(app);

    expect(app.device.notifier.channelNames).toEqual({
      alertSound: 'Ценовые алерты со звуком',
      alertVibrate: 'Ценовые алерты с вибрацией',
      alertBoth: 'Ценовые алерты со звуком и вибрацией',
      listings: 'Новые листинги',
    });
  });

  test('republishes the text of the foreground service', async () => {
    const app = await startAppAt(START_TIME, { refreshMode: 'aggressive' });

    await changeLanguage(app);

    expect(app.device.scheduler.schedule.notificationText).toEqual({
      channelName: 'Актуальные цены',
      serviceTitle: 'Обновление цен включено',
      serviceBody: 'Обновление каждые 30 секунд',
      resumeTitle: 'Нажмите, чтобы возобновить обновление цен',
    });
  });

  test('translates the notification of an alert that was created in English', async () => {
    const app = await startAppAt(START_TIME);
    await addActiveAlert(app);
    await changeLanguage(app);
    app.markets.binance.setTicker({ lastPrice: 70_050 });

    await app.runCycle();

    expect(app.device.notifier.history[0].title).toMatch(/^BTC\/USDT: рост до 70\s000/);
  });
});

test('a new process follows the device language by default', async () => {
  const app = await startAppAt(START_TIME);
  app.device.locale = { languageTags: ['ja-JP'], uses24HourClock: true };
  await app.startProcess();

  const widgetId = await placeConfiguredWidget(app);
  await app.runCycle();

  expect(getWidgetText(app, widgetId)).toContain('安 ');
});

test('a selected language overrides a later device language', async () => {
  const app = await startAppAt(START_TIME, { language: 'de' });

  await setDeviceLanguage(app, 'ja-JP');

  expect(app.device.notifier.channelNames.listings).toBe('Neue Listings');
});

test('clearing the selected language restores the device language', async () => {
  const app = await startAppAt(START_TIME, { language: 'de' });
  await setDeviceLanguage(app, 'ja-JP');

  await selectLanguage(app, null);

  expect(app.device.notifier.channelNames.listings).toBe('新規上場');
});
