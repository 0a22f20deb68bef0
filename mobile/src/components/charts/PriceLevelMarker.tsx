import Bell from 'lucide-react-native/icons/bell';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PriceLevel } from '../../domain/chart/priceLevels';
import { space } from '../../theme';
import ThemedIcon from '../common/ThemedIcon';
import { useFormatter } from '../hooks/storeHooks';
import AxisTag, { getPriceTagStyle } from './AxisTag';
import DashedLine from './DashedLine';

const BELL_SIZE = 12;
const ARROWS = { above: '↑ ', inside: '', below: '↓ ' };
const LINE_COLORS = {
  lastPrice: 'accent',
  stalePrice: 'textSecondary',
  alert: 'statusInfo',
} as const;

type Props = PriceLevel & { plotWidth: number; priceDecimals: number };

function PriceLevelMarker({
  kind,
  price,
  placement,
  lineY,
  tagY,
  plotWidth,
  priceDecimals,
}: Props): ReactElement {
  const formatter = useFormatter();
  const hasLine = placement === 'inside';
  const color = LINE_COLORS[kind];
  return (
    <>
      {hasLine && (
        <DashedLine orientation="horizontal" offset={lineY} length={plotWidth} color={color} />
      )}
      {hasLine && kind === 'alert' && tagY !== null && (
        <View style={[styles.bell, { top: lineY }]}>
          <ThemedIcon icon={Bell} color={color} size={BELL_SIZE} />
        </View>
      )}
      {tagY !== null && (
        <AxisTag
          kind={kind}
          text={ARROWS[placement] + formatter.formatExact(price, priceDecimals)}
          style={getPriceTagStyle(tagY)}
        />
      )}
    </>
  );
}

export default memo(PriceLevelMarker);

const styles = StyleSheet.create({
  bell: { left: 0, margin: space.x1, position: 'absolute' },
});
