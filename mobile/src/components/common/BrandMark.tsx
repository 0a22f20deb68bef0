import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { palette } from '../../theme';
import { BRAND_MARK_PATHS, BRAND_MARK_SIZE } from '../../theme/brandMark';

type Props = { size: number };

export default function BrandMark({ size }: Props): ReactElement {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${BRAND_MARK_SIZE} ${BRAND_MARK_SIZE}`}>
      <Path d={BRAND_MARK_PATHS.join('')} fill={palette.accent} />
    </Svg>
  );
}
