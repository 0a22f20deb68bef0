import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { textStyles } from '../../theme';
import { estimateNumberWidth } from '../charts/estimateNumberWidth';
import ThemedText from '../common/ThemedText';

type Props = { text: string; isMuted: boolean };

/** A headline figure that shrinks to fit the width. */
export default function TotalValue({ text, isMuted }: Props): ReactElement {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(windowWidth);
  const fittingSize = Math.floor(width / estimateNumberWidth(text, fontScale));
  const fontSize = Math.max(
    textStyles.bodyMedium.fontSize,
    Math.min(textStyles.displayLarge.fontSize, fittingSize),
  );
  return (
    <View onLayout={event => setWidth(event.nativeEvent.layout.width)}>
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
