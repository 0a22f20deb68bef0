import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, radii, sizes, TINT_OPACITY } from '../../theme';
import { getLetterBadge } from '../../theme/letterBadge';
import ThemedText from './ThemedText';

type Props = { name: string; size?: number };

export default function LetterBadge({ name, size = sizes.coinLogo }: Props): ReactElement {
  const { letter, color } = getLetterBadge(name);
  const backgroundColor = applyOpacity(color, TINT_OPACITY);
  return (
    <View aria-hidden style={[styles.badge, { width: size, height: size, backgroundColor }]}>
      <ThemedText variant="labelMedium" weight="bold" allowFontScaling={false} style={{ color }}>
        {letter}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', borderRadius: radii.full, justifyContent: 'center' },
});
