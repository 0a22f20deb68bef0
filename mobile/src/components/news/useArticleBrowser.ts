import { useRef, useState } from 'react';
import { getWebHostname } from '../../domain/news/getWebHostname';
import type { ArticleWebViewHandle, ArticleWebViewProps } from '../../platform/nativeViews';

type BrowserState = {
  /** The URL that the web view is mounted with. Links that the user follows do not change it. */
  initialUrl: string;
  pageUrl: string;
  canGoBack: boolean;
  progress: number;
  /** The web view must be unmounted while this is set, because its renderer may have died. */
  hasFailed: boolean;
};

type ArticleBrowser = BrowserState & {
  /** True after the user has followed a link. A redirect does not count. */
  hasLeftArticle: boolean;
  webViewProps: ArticleWebViewProps;
  retryPage: () => void;
  /** Returns false when there is no earlier page. */
  openPreviousPage: () => boolean;
};

function buildInitialState(url: string): BrowserState {
  return { initialUrl: url, pageUrl: url, canGoBack: false, progress: 0, hasFailed: false };
}

export function useArticleBrowser(articleUrl: string): ArticleBrowser {
  const webViewRef = useRef<ArticleWebViewHandle>(null);
  const [state, setState] = useState(buildInitialState(articleUrl));
  const hasLeftArticle = state.canGoBack || state.initialUrl !== articleUrl;
  const updateState = (changes: Partial<BrowserState>): void =>
    setState(currentState => ({ ...currentState, ...changes }));

  function openPreviousPage(): boolean {
    if (state.canGoBack && !state.hasFailed) {
      webViewRef.current?.goBack();
      return true;
    }
    // A failure discards the web view and its history, so the article is the only earlier page.
    if (hasLeftArticle) {
      setState(buildInitialState(articleUrl));
    }
    return hasLeftArticle;
  }

  return {
    ...state,
    hasLeftArticle,
    webViewProps: {
      ref: webViewRef,
      url: state.initialUrl,
      onProgress: progress => updateState({ progress }),
      onError: () => updateState({ hasFailed: true }),
      // Android also reports `about:blank` and its own error page.
      onNavigate: ({ url, canGoBack }) =>
        updateState(getWebHostname(url) ? { pageUrl: url, canGoBack } : { canGoBack }),
    },
    retryPage: () =>
      setState(buildInitialState(state.canGoBack ? state.pageUrl : state.initialUrl)),
    openPreviousPage,
  };
}
