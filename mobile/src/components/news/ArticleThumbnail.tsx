import type { NewsItem } from '@goldwick/market-data';
import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { radii } from '../../theme';
import { useAppSelector } from '../hooks/storeHooks';
import ThumbnailFallback from './ThumbnailFallback';

export const ROW_THUMBNAIL_SIZE = { width: 92, height: 72 };
export const LEAD_THUMBNAIL_ASPECT_RATIO = 16 / 9;
const FALLBACK_ICON_SIZES = { lead: 64, row: 24 };

type Props = { item: NewsItem; variant: 'lead' | 'row' };

/** Shows the fallback until the image has loaded, and so also when it is missing or fails. */
export default function ArticleThumbnail({ item, variant }: Props): ReactElement {
  const refreshedAt = useAppSelector(state => state.news.lastRequest?.endedAt ?? 0);
  const [isLoaded, setIsLoaded] = useState(false);
  // An image that failed is requested again after the next refresh.
  const [failedRefreshTime, setFailedRefreshTime] = useState<number | null>(null);

  function handleError(): void {
    setIsLoaded(false);
    setFailedRefreshTime(refreshedAt);
  }

  return (
    <View aria-hidden style={[styles.frame, styles[variant]]}>
      {!isLoaded && (
        <ThumbnailFallback source={item.source} iconSize={FALLBACK_ICON_SIZES[variant]} />
      )}
      {item.imageUrl !== undefined && failedRefreshTime !== refreshedAt && (
        <Image
          source={{ uri: item.imageUrl }}
          // Feeds link full-size photos, which Android would otherwise decode at full size.
          resizeMethod="resize"
          resizeMode="cover"
          onLoad={() => setIsLoaded(true)}
          onError={handleError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.badge, overflow: 'hidden' },
  lead: { aspectRatio: LEAD_THUMBNAIL_ASPECT_RATIO },
  row: ROW_THUMBNAIL_SIZE,
});
