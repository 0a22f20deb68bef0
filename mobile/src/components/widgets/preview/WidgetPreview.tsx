import { lruMemoize } from '@reduxjs/toolkit';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SizeDp } from '../../../domain/displayList';
import type { WidgetConfig } from '../../../domain/widgetConfig';
import { useServices } from '../../../platform/ServicesContext';
import type { RootState } from '../../../store/types';
import { selectWidgetData } from '../../../store/widgets/selectWidgetData';
import { buildWidgetDisplayList } from '../../../widgets/buildWidgetDisplayList';
import { useAppSelector } from '../../hooks/storeHooks';
import { useIsVisible } from '../../hooks/useIsVisible';
import { useNow } from '../../hooks/useNow';
import DisplayListView from '../DisplayListView';

type Props = { config: WidgetConfig; size: SizeDp };

function getFitScale(content: SizeDp, bounds: SizeDp): number {
  return Math.min(bounds.width / content.width, bounds.height / content.height);
}

/** Draws `config` from the cache, centred in its parent and scaled down to fit. */
export default function WidgetPreview({ config, size }: Props): ReactElement {
  const { photoPicker } = useServices();
  const now = useNow();
  const [frame, setFrame] = useState<SizeDp | null>(null);
  const isVisible = useIsVisible();
  const data = useAppSelector(
    // `useSelector` requires the same result for the same state.
    lruMemoize((state: RootState) => selectWidgetData(state, config, now)),
    // The gallery stays mounted behind the editor, and must not be rebuilt for each new price.
    (previousData, nextData) => previousData === nextData || !isVisible,
  );
  const displayList = buildWidgetDisplayList(config, data, size);
  // A list is larger than `size` below its style's minimum; the launcher also scales it to fit.
  const scale = Math.min(getFitScale(displayList, size), getFitScale(displayList, frame ?? size));
  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      <View style={[StyleSheet.absoluteFill, styles.content, !frame && styles.unmeasured]}>
        <DisplayListView
          displayList={displayList}
          now={now}
          scale={scale}
          getPhotoUri={fileName => photoPicker.getPhotoUri(fileName)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, pointerEvents: 'none' },
  content: { alignItems: 'center', justifyContent: 'center' },
  unmeasured: { opacity: 0 },
});
