import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { textStyles } from '../../theme';
import { estimateNumberWidth } from '../charts/estimateNumberWidth';

/** The inner width of a card on a 320 dp phone, which applies until the first layout. */
const INITIAL_WIDTH = 254;

type FittedFontSize = { fontSize: number; onLayout: (event: LayoutChangeEvent) => void };

/** Returns the largest font size at which `numberText` fits the view that receives `onLayout`. */
export function useFittedFontSize(numberText: string): FittedFontSize {
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const fittedSize = Math.floor(width / estimateNumberWidth(numberText || '0', fontScale));
  const minSize = textStyles.bodySmall.fontSize / fontScale;
  return {
    fontSize: Math.min(textStyles.displayLarge.fontSize, Math.max(minSize, fittedSize)),
    onLayout: ({ nativeEvent }) => setWidth(nativeEvent.layout.width),
  };
}
