import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import type { ArticleWebViewProps } from '../../../mobile/src/platform/nativeViews';

async function isPageReachable(url: string): Promise<boolean> {
  if (!window.parent.goldwick?.device.isOnline) {
    return false;
  }
  return fetch(url).then(
    response => response.ok,
    () => false,
  );
}

/** An iframe reports no load errors, so the page is requested once before it is shown. */
export default function ArticleFrame({
  url,
  onProgress,
  onError,
}: ArticleWebViewProps): ReactElement | null {
  const [isReachable, setIsReachable] = useState(false);
  const loadPage = useEffectEvent(async (pageUrl: string) => {
    onProgress(0.3);
    if (await isPageReachable(pageUrl)) {
      setIsReachable(true);
    } else {
      onError();
    }
  });

  useEffect(() => {
    void loadPage(url);
  }, [url]);

  return isReachable ? (
    <iframe className="article-frame" title="Article" src={url} onLoad={() => onProgress(1)} />
  ) : null;
}
