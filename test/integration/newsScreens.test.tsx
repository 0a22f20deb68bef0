import { act, fireEvent, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { Image, RefreshControl, View } from 'react-native';
import ThumbnailFallback from '../../mobile/src/components/news/ThumbnailFallback';
import ArticleScreen from '../../mobile/src/screens/news/ArticleScreen';
import NewsScreen from '../../mobile/src/screens/news/NewsScreen';
import { selectLocalization } from '../../mobile/src/store/core/selectors';
import { buildNewsFeed } from '../fixtures/news';
import { advanceTime, pressControl } from '../renderApp';
import { renderStackScreen } from '../renderStackScreen';
import { startTestApp } from '../TestApp';

const newsScreens = { News: NewsScreen, Article: ArticleScreen };

jest.useFakeTimers();

const LINKED_PAGE = { url: 'https://other.example/page', canGoBack: true };

let app;
let goBackInWebView;
let shareLink;

function FakeWebView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ goBack: goBackInWebView }));
  return <View aria-label="Web view" {...props} />;
}

beforeEach(async () => {
  jest.setSystemTime(new Date(2027, 0, 8, 14, 32));
  goBackInWebView = jest.fn();
  shareLink = jest.fn();
  app = await startTestApp({ ArticleWebView: FakeWebView, sharer: { shareLink } });
});

/** Without a `feed`, the request fails. */
function renderNews(feed?) {
  if (feed) {
    app.backendClient.fetchNews.mockResolvedValueOnce(feed);
  }
  return renderStackScreen(app, newsScreens, 'News');
}

async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await advanceTime();
}

function getWebView() {
  return screen.getByLabelText('Web view');
}

describe('the feed', () => {
  test('shows the title, source and age of an article', async () => {
    await renderNews(buildNewsFeed());

    expect(screen.getByRole('button', { name: /en story 2/ })).toHaveTextContent(
      /Ledger Lantern.*40 min ago/,
    );
  });

  test('labels the English fallback', async () => {
    await app.saveSettings({ language: 'fr' });

    await renderNews(buildNewsFeed('en'));

    const { t } = selectLocalization(app.state);
    expect(screen.getByText(t('news.englishFallback'))).toBeOnTheScreen();
  });

  test('keeps the articles under a stale banner when a pull to refresh fails', async () => {
    await renderNews(buildNewsFeed());

    await pullToRefresh();

    expect(screen.getByText('News stale since 14:32')).toBeOnTheScreen();
    expect(screen.getByText('en story 1')).toBeOnTheScreen();
  });

  test('recovers from the error state on retry', async () => {
    await renderNews();
    app.backendClient.fetchNews.mockResolvedValueOnce(buildNewsFeed());

    await pressControl('Try again');

    expect(screen.getByText('en story 1')).toBeOnTheScreen();
  });

  test('has an empty state', async () => {
    await renderNews(buildNewsFeed('en', 0));

    expect(screen.getByText('No stories yet')).toBeOnTheScreen();
  });

  test('is unavailable without a backend', async () => {
    app = await startTestApp({ backendClient: null });

    await renderNews();

    expect(screen.getByText('News isn’t available')).toBeOnTheScreen();
  });
});

describe('a thumbnail that failed', () => {
  beforeEach(async () => {
    await renderNews(buildNewsFeed('en', 1, { imageUrl: 'https://news.example/1.png' }));
    fireEvent(screen.UNSAFE_getByType(Image), 'error');
  });

  test('is replaced by the fallback', () => {
    expect(screen.UNSAFE_queryAllByType(Image)).toHaveLength(0);
    expect(screen.UNSAFE_queryAllByType(ThumbnailFallback)).toHaveLength(1);
  });

  test('is requested again after a refresh', async () => {
    await advanceTime(1000);

    await pullToRefresh();

    expect(screen.UNSAFE_queryAllByType(Image)).toHaveLength(1);
  });
});

describe('an article', () => {
  beforeEach(async () => {
    await renderNews(buildNewsFeed());
    await pressControl(/en story 1/);
  });

  test('shows its loading progress', () => {
    fireEvent(getWebView(), 'progress', 0.4);

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
  });

  test('hides the progress bar once loaded', () => {
    fireEvent(getWebView(), 'progress', 1);

    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  test.each([
    ['the back arrow', () => pressControl('Back')],
    ['Android back', () => act(async () => app.device.backButton.pressBack())],
  ])('steps through page history first on %s', async (_title, pressBack) => {
    fireEvent(getWebView(), 'navigate', LINKED_PAGE);

    await pressBack();

    expect(goBackInWebView).toHaveBeenCalledTimes(1);
    expect(getWebView()).toBeOnTheScreen();
  });

  test('closes on back without page history', async () => {
    await pressControl('Back');

    expect(screen.queryByLabelText('Web view')).toBeNull();
  });

  test('is shared with its title', async () => {
    await pressControl('Share');

    expect(shareLink).toHaveBeenCalledWith('https://news.example/1', 'en story 1');
  });

  test('reports a failed share', async () => {
    shareLink.mockRejectedValue(new Error('Simulated share failure'));

    await pressControl('Share');

    expect(screen.getByText('Couldn’t share this article')).toBeOnTheScreen();
  });

  test('opens the current page externally', async () => {
    fireEvent(getWebView(), 'navigate', LINKED_PAGE);

    await pressControl('Open in browser');

    expect(app.device.links.externalUrls).toEqual(['https://other.example/page']);
  });

  test.each([
    ['Try again', 'https://other.example/page'],
    ['Back', 'https://news.example/1'],
  ])('after a linked page fails, "%s" loads %s', async (buttonName, expectedUrl) => {
    fireEvent(getWebView(), 'navigate', LINKED_PAGE);
    fireEvent(getWebView(), 'error');

    await pressControl(buttonName);

    expect(getWebView()).toHaveProp('url', expectedUrl);
  });
});

test('the article browser refuses a URL that is not http(s)', async () => {
  const article = { url: 'file:///story.html', title: 'Story', source: 'Ledger Lantern' };

  await renderStackScreen(app, newsScreens, 'Article', article);

  expect(screen.getByText('This link can’t be opened')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Web view')).toBeNull();
});
