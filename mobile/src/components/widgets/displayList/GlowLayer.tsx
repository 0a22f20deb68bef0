import type { ReactElement } from 'react';
import { Defs, FeGaussianBlur, Filter, G } from 'react-native-svg';
import type { DrawCommand, Fill, Glow, SizeDp } from '../../../domain/displayList';
import CommandShape from './CommandShape';
import CommandText from './CommandText';
import { useSvgId } from './useSvgId';

type Props = { glow: Glow; commands: DrawCommand[]; size: SizeDp };

export default function GlowLayer({ glow, commands, size }: Props): ReactElement {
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
          <FeGaussianBlur stdDeviation={sigma} />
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
