import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { applyOpacity } from '../../theme';
import { getLetterBadge } from '../../theme/letterBadge';

const CIRCLE_RADII = [24, 38, 52];
const LAYER_OPACITY = 0.08;

type Props = { source: string; iconSize: number };

/** Fills its parent with concentric circles in the colour of `source`. */
export default function ThumbnailFallback({ source, iconSize }: Props): ReactElement {
  const { color } = getLetterBadge(source);
  const layerColor = applyOpacity(color, LAYER_OPACITY);
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: layerColor }]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">
        {CIRCLE_RADII.map(radius => (
          <Circle key={radius} cx={50} cy={50} r={radius} fill={layerColor} />
        ))}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.center]}>
        <Newspaper color={color} size={iconSize} strokeWidth={1.5} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
});
