import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { LinearGradientProps } from '../../../mobile/src/platform/nativeViews';

export default function CssGradient({
  colors,
  start,
  end,
  style,
  children,
}: LinearGradientProps): ReactElement {
  const angle = Math.atan2(end.x - start.x, start.y - end.y);
  return (
    <View style={style}>
      <div
        className="gradient"
        style={{ background: `linear-gradient(${angle}rad, ${colors.join()})` }}
      />
      {children}
    </View>
  );
}
