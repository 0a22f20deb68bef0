import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  fontWeights,
  palette,
  textStyles,
  type ColorToken,
  type FontWeightToken,
  type TextVariant,
} from '../../theme';

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorToken;
  weight?: FontWeightToken;
  align?: 'left' | 'center' | 'right';
  'aria-live'?: 'polite';
};

export default function ThemedText({
  variant = 'bodyMedium',
  color = 'textPrimary',
  weight,
  align,
  style,
  ...textProps
}: Props): ReactElement {
  const fontWeight = weight ? fontWeights[weight] : textStyles[variant].fontWeight;
  return (
    <Text
      {...textProps}
      // Unlike View, Text does not map `aria-live` to Android's live region.
      accessibilityLiveRegion={textProps['aria-live']}
      style={[
        styles.text,
        textStyles[variant],
        { color: palette[color], fontWeight, textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
});
