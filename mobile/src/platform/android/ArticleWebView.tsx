import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { ArticleWebViewProps } from '../nativeViews';

/** The library opens a URL outside this list in another app, so all go to `isWebUrl` instead. */
const ALL_ORIGINS = ['*'];

function isWebUrl(url: string): boolean {
  return /^https?:\/\//i.test(url);
}

/** Without `onMessage`, the library installs no JS bridge. */
export default function ArticleWebView({
  ref,
  url,
  onProgress,
  onNavigate,
  onError,
}: ArticleWebViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({ goBack: () => webViewRef.current?.goBack() }), []);

  return (
    <WebView
      ref={webViewRef}
      source={{ uri: isWebUrl(url) ? url : 'about:blank' }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={request => isWebUrl(request.url)}
      allowFileAccess={false}
      setSupportMultipleWindows={false}
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onNavigationStateChange={page => onNavigate({ url: page.url, canGoBack: page.canGoBack })}
      onError={() => onError()}
      onRenderProcessGone={() => onError()}
    />
  );
}
