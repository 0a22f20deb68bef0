import type { PairRef } from '@goldwick/market-data';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue } from 'react-native-reanimated';
import { formatPairName } from '../../domain/pairs/formatPairName';
import { useServices } from '../../platform/ServicesContext';
import { sizes, space } from '../../theme';
import Card from '../common/Card';
import CircleButton from '../common/CircleButton';
import ThemedIcon from '../common/ThemedIcon';
import { useWatchlistToggle } from '../hooks/useWatchlistToggle';
import PairLabel from '../prices/PairLabel';
import { DRAGGABLE_ROW_HEIGHT, useRowDrag, type RowDrag } from './useRowDrag';

type Props = {
  pair: PairRef;
  index: number;
  rowCount: number;
  drag: SharedValue<RowDrag | null>;
  onMove: (toIndex: number) => void;
};

export default function WatchlistEditorRow({
  pair,
  index,
  rowCount,
  drag,
  onMove,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { isTv } = useServices().device;
  const { label: removeLabel, togglePair } = useWatchlistToggle(pair);
  const { gesture, rowStyle } = useRowDrag({ index, rowCount, drag, onDrop: onMove });
  const textValues = { pair: formatPairName(pair) };
  return (
    <Animated.View style={[styles.slot, rowStyle]}>
      <Card variant="rows" style={styles.row}>
        <CircleButton
          icon={CircleMinus}
          label={removeLabel}
          color="negative"
          isBorderless
          onPress={togglePair}
        />
        <PairLabel pair={pair} />
        <CircleButton
          icon={ArrowUpToLine}
          label={t('market.watchlist.moveToTop', textValues)}
          color="textSecondary"
          isBorderless
          isDisabled={index === 0}
          onPress={() => onMove(0)}
        />
        {!isTv && (
          <GestureDetector gesture={gesture}>
            <View
              accessible
              role="img"
              aria-label={t('market.watchlist.reorder', textValues)}
              accessibilityActions={[
                { name: 'moveUp', label: t('market.watchlist.moveUp') },
                { name: 'moveDown', label: t('market.watchlist.moveDown') },
              ]}
              onAccessibilityAction={({ nativeEvent }) =>
                onMove(nativeEvent.actionName === 'moveUp' ? Math.max(0, index - 1) : index + 1)
              }
              collapsable={false}
              style={styles.handle}
            >
              <ThemedIcon icon={GripVertical} />
            </View>
          </GestureDetector>
        )}
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  slot: { height: DRAGGABLE_ROW_HEIGHT, paddingBottom: space.x2 },
  row: { alignItems: 'center', flex: 1, flexDirection: 'row' },
  handle: {
    alignItems: 'center',
    alignSelf: 'stretch',
    justifyContent: 'center',
    width: sizes.control,
  },
});
