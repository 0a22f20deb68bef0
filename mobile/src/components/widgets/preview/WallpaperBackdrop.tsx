import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '../../../platform/ServicesContext';
import { BACKDROP_GRADIENTS, type BackdropTone } from '../../../theme/widgetEditorColors';

const BASE_DIRECTION = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };
const HIGHLIGHT_DIRECTION = { start: { x: 1, y: 0 }, end: { x: 0, y: 1 } };

type Props = { tone?: BackdropTone; style?: StyleProp<ViewStyle>; children?: ReactNode };

export default function WallpaperBackdrop({ tone = 'dark', style, children }: Props): ReactElement {
  const { LinearGradient } = useServices();
  const { base, highlight } = BACKDROP_GRADIENTS[tone];
  return (
    <View style={[styles.backdrop, style]}>
      <LinearGradient {...BASE_DIRECTION} colors={base} style={StyleSheet.absoluteFill} />
      <LinearGradient {...HIGHLIGHT_DIRECTION} colors={highlight} style={StyleSheet.absoluteFill} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { overflow: 'hidden' },
});
