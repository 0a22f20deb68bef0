import type { ReactElement } from 'react';
import { View } from 'react-native';
import ThemedText from '../common/ThemedText';
import { useFittedFontSize } from '../hooks/useFittedFontSize';

type Props = { text: string; isMuted: boolean };

/** A headline figure that shrinks to fit the width. */
export default function TotalValue({ text, isMuted }: Props): ReactElement {
  const { fontSize, onLayout } = useFittedFontSize(text);
  return (
    <View onLayout={onLayout}>
      <ThemedText
        testID="total-value"
        variant="displayLarge"
        color={isMuted ? 'textSecondary' : 'textPrimary'}
        style={{ fontSize }}
      >
        {text}
      </ThemedText>
    </View>
  );
}
