import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { PRICE_TAG_HEIGHT } from '../../domain/chart/priceLevels';
import { palette, radii, space, textStyles, type ColorToken } from '../../theme';
import AxisText from './AxisText';
import { estimateNumberWidth } from './estimateNumberWidth';

const BORDER_WIDTH = 1;

const TEXT_COLORS = {
  lastPrice: 'textOnFill',
  stalePrice: 'textOnFill',
  alert: 'statusInfo',
  crosshair: 'textOnFill',
} satisfies Record<string, ColorToken>;

type Props = { kind: keyof typeof TEXT_COLORS; text: string; style?: StyleProp<ViewStyle> };

/** The width of the tag of `priceText`, and its gap to the plot. */
export function estimatePriceAxisWidth(priceText: string): number {
  const textWidth = estimateNumberWidth(priceText, textStyles.axisLabel.fontSize);
  return Math.ceil(textWidth) + 2 * (space.x1 + BORDER_WIDTH) + space.x1;
}

/** Returns the style that centres a tag on `y` of the price axis. */
export function getPriceTagStyle(y: number): ViewStyle {
  return { position: 'absolute', right: 0, top: y - PRICE_TAG_HEIGHT / 2 };
}

export default function AxisTag({ kind, text, style }: Props): ReactElement {
  return (
    <View testID={`${kind}-tag`} style={[styles.tag, styles[kind], style]}>
      <AxisText color={TEXT_COLORS[kind]} weight="bold">
        {text}
      </AxisText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    borderRadius: radii.badge,
    borderWidth: BORDER_WIDTH,
    height: PRICE_TAG_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: space.x1,
  },
  lastPrice: { backgroundColor: palette.accent, borderColor: palette.accent },
  stalePrice: { backgroundColor: palette.textSecondary, borderColor: palette.textSecondary },
  alert: { backgroundColor: palette.background, borderColor: palette.statusInfo },
  crosshair: { backgroundColor: palette.textPrimary, borderColor: palette.textPrimary },
});
