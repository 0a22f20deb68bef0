import { selectNewsView } from '../../mobile/src/store/news/selectors';
import { refreshNews } from '../../mobile/src/tasks/news/refreshNews';
import { buildNewsFeed } from '../fixtures/news';
import { startTestApp } from '../TestApp';

jest.useFakeTimers();

const START_TIME = Date.UTC(2027, 0, 8, 14, 32);

let app;

beforeEach(async () => {
  jest.setSystemTime(START_TIME);
  app = await startTestApp();
});

/** Refreshes in `language`. Without a `feed`, the request fails. */
async function refreshInLanguage(language, feed?) {
  await app.saveSettings({ language });
  if (feed) {
    app.backendClient.fetchNews.mockResolvedValueOnce(feed);
  }
  await app.store.dispatch(refreshNews({ isManual: true }));
}

function getView() {
  return selectNewsView(app.state);
}

describe('language', () => {
  test('requests the interface language', async () => {
    await refreshInLanguage('de', buildNewsFeed('de'));

    expect(app.backendClient.fetchNews).toHaveBeenCalledWith('de');
  });

  test('an English response replaces the cached feed of the interface language', async () => {
    await refreshInLanguage('de', buildNewsFeed('de', 1));

    await refreshInLanguage('de', buildNewsFeed('en', 1));

    expect(getView()).toMatchObject({ items: [{ id: 'en-1' }], isEnglishFallback: true });
  });

  test('falls back to cached English when the request fails', async () => {
    await refreshInLanguage('en', buildNewsFeed('en', 1));

    await refreshInLanguage('fr');

    expect(getView()).toMatchObject({ items: [{ id: 'en-1' }], isEnglishFallback: true });
  });

  test('shows no English while the first request in another language is pending', async () => {
    await refreshInLanguage('en', buildNewsFeed('en'));

    await app.saveSettings({ language: 'fr' });

    expect(getView()).toMatchObject({ items: [], status: 'pending' });
  });

  test('never falls back to a cached language other than English', async () => {
    await refreshInLanguage('de', buildNewsFeed('de'));

    await refreshInLanguage('fr');

    expect(getView()).toMatchObject({ items: [], status: 'failed' });
  });

  test('discards a late response for the previous language', async () => {
    let resolveGermanRequest;
    await app.saveSettings({ language: 'de' });
    app.backendClient.fetchNews.mockReturnValueOnce(
      new Promise(resolve => (resolveGermanRequest = resolve)),
    );
    const germanRefresh = app.store.dispatch(refreshNews());
    await refreshInLanguage('ja', buildNewsFeed('ja', 1));

    resolveGermanRequest(buildNewsFeed('de', 1));
    await germanRefresh;

    expect(getView()).toMatchObject({ items: [{ id: 'ja-1' }], status: 'succeeded' });
  });
});

describe('cache', () => {
  test('serves stale articles offline after a restart', async () => {
    await refreshInLanguage('en', buildNewsFeed('en', 1));
    await app.startProcess();

    await refreshInLanguage('en');

    expect(getView()).toMatchObject({ items: [{ id: 'en-1' }], staleSince: START_TIME });
  });

  test('is stale when the backend serves a feed that is over an hour old', async () => {
    const feed = buildNewsFeed();
    jest.advanceTimersByTime(61 * 60_000);

    await refreshInLanguage('en', feed);

    expect(getView().staleSince).toBe(START_TIME);
  });

  test('keeps at most 50 articles', async () => {
    await refreshInLanguage('en', buildNewsFeed('en', 80));

    expect(getView().items).toHaveLength(50);
  });

  test('drops an oversized article', async () => {
    await refreshInLanguage('en', buildNewsFeed('en', 1, { title: 'a'.repeat(5000) }));

    expect(getView().items).toEqual([]);
  });

  test.each([
    [4, 0],
    [5, 1],
  ])(
    'an automatic refresh after %i minutes makes %i requests',
    async (minuteCount, expectedCount) => {
      await refreshInLanguage('en', buildNewsFeed());
      app.backendClient.fetchNews.mockClear();
      jest.advanceTimersByTime(minuteCount * 60_000);

      await app.store.dispatch(refreshNews());

      expect(app.backendClient.fetchNews).toHaveBeenCalledTimes(expectedCount);
    },
  );
});
