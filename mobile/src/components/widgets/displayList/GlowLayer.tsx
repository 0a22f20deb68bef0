import type { ReactElement } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Defs, FeGaussianBlur, Filter, G } from 'react-native-svg';
import type { DrawCommand, Fill, Glow, SizeDp } from '../../../domain/displayList';
import CommandShape from './CommandShape';
import CommandText from './CommandText';
import { useSvgId } from './useSvgId';

/** RenderScript's sigma is 0.4 times its radius, and react-native-svg passes twice `stdDeviation`. */
const ANDROID_SIGMA_PER_STD_DEVIATION = 0.8;

type Props = { glow: Glow; commands: DrawCommand[]; size: SizeDp; scale: number };

/** On Android, react-native-svg reads `stdDeviation` in bitmap pixels, not in user units. */
function getStdDeviation(sigma: number, scale: number): number {
  return Platform.OS === 'android'
    ? (sigma * scale * PixelRatio.get()) / ANDROID_SIGMA_PER_STD_DEVIATION
    : sigma;
}

export default function GlowLayer({ glow, commands, size, scale }: Props): ReactElement {
  const filterId = useSvgId();
  const { color, opacity, sigma } = glow;
  const fill: Fill = { kind: 'solid', color, opacity };
  return (
    <>
      <Defs>
        <Filter
          id={filterId}
          filterUnits="userSpaceOnUse"
          x={0}
          y={0}
          width={size.width}
          height={size.height}
        >
          <FeGaussianBlur stdDeviation={getStdDeviation(sigma, scale)} />
        </Filter>
      </Defs>
      <G filter={`url(#${filterId})`}>
        {commands.map((command, index) => {
          if (command.type === 'image') {
            return null;
          }
          if (command.type === 'text') {
            return <CommandText key={index} command={{ ...command, color, opacity }} />;
          }
          const paint = command.stroke
            ? { fill: undefined, stroke: { ...command.stroke, color, opacity } }
            : { fill };
          return <CommandShape key={index} command={{ ...command, ...paint }} />;
        })}
      </G>
    </>
  );
}
