import { DeepLinkDispatcher } from './DeepLinkDispatcher';

const ALERT_DATA = { url: 'goldwick://alerts', postId: 'post-1' };

function createDispatcher(sources: { intentUrl?: string; notificationData?: unknown }) {
  const intentUrls = [sources.intentUrl];
  return new DeepLinkDispatcher({
    takeIntentUrl: () => intentUrls.pop() ?? null,
    getInitialNotificationData: async () => sources.notificationData,
  });
}

function collectUrls(dispatcher: DeepLinkDispatcher): string[] {
  const urls: string[] = [];
  dispatcher.subscribe(url => urls.push(url));
  return urls;
}

test('a widget tap before the first subscription becomes the initial URL', async () => {
  const dispatcher = createDispatcher({ intentUrl: 'goldwick://market' });

  dispatcher.handleNewIntent();

  expect(await dispatcher.getInitialUrl()).toBe('goldwick://market');
});

test('a notification press before the first subscription becomes the initial URL', async () => {
  const dispatcher = createDispatcher({ notificationData: ALERT_DATA });

  dispatcher.handleNotificationPress(ALERT_DATA);

  expect(await dispatcher.getInitialUrl()).toBe('goldwick://alerts');
});

test('a widget tap reaches a subscriber', () => {
  const dispatcher = createDispatcher({ intentUrl: 'goldwick://market' });
  const urls = collectUrls(dispatcher);

  dispatcher.handleNewIntent();

  expect(urls).toEqual(['goldwick://market']);
});

test('a press that was the initial URL is not delivered again by its late event', async () => {
  const dispatcher = createDispatcher({ notificationData: ALERT_DATA });
  const urls = collectUrls(dispatcher);
  await dispatcher.getInitialUrl();

  dispatcher.handleNotificationPress(ALERT_DATA);

  expect(urls).toEqual([]);
});

test('a delivered press is not the initial URL of the next activity', async () => {
  const dispatcher = createDispatcher({ notificationData: ALERT_DATA });
  collectUrls(dispatcher);
  dispatcher.handleNotificationPress(ALERT_DATA);

  expect(await dispatcher.getInitialUrl()).toBeNull();
});

test('two notifications with the same link are both delivered', () => {
  const dispatcher = createDispatcher({});
  const urls = collectUrls(dispatcher);

  dispatcher.handleNotificationPress(ALERT_DATA);
  dispatcher.handleNotificationPress({ ...ALERT_DATA, postId: 'post-2' });

  expect(urls).toEqual(['goldwick://alerts', 'goldwick://alerts']);
});

test('a press after the last unsubscription waits for the next activity', async () => {
  const dispatcher = createDispatcher({ notificationData: ALERT_DATA });
  const unsubscribe = dispatcher.subscribe(() => {});
  unsubscribe();

  dispatcher.handleNotificationPress(ALERT_DATA);

  expect(await dispatcher.getInitialUrl()).toBe('goldwick://alerts');
});

test('a notification without a link is ignored', () => {
  const dispatcher = createDispatcher({});
  const urls = collectUrls(dispatcher);

  dispatcher.handleNotificationPress(undefined);

  expect(urls).toEqual([]);
});
