import type { ReactElement } from 'react';
import { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import type { FillProps, StrokeProps } from 'react-native-svg';
import type { Fill, PathCommand, RectCommand, Stroke } from '../../../domain/displayList';
import { useSvgId } from './useSvgId';

type Props = { command: RectCommand | PathCommand };

function getFillProps(fill: Fill | undefined, gradientId: string): FillProps {
  if (!fill) {
    return { fill: 'none' };
  }
  return fill.kind === 'solid'
    ? { fill: fill.color, fillOpacity: fill.opacity }
    : { fill: `url(#${gradientId})` };
}

function getStrokeProps({ color, opacity, width }: Stroke): StrokeProps {
  return {
    stroke: color,
    strokeOpacity: opacity,
    strokeWidth: width,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };
}

export default function CommandShape({ command }: Props): ReactElement {
  const gradientId = useSvgId();
  const { fill, stroke } = command;
  const paintProps = { ...getFillProps(fill, gradientId), ...(stroke && getStrokeProps(stroke)) };
  return (
    <>
      {fill?.kind === 'linearGradient' && (
        <Defs>
          <LinearGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            x1={fill.x1}
            y1={fill.y1}
            x2={fill.x2}
            y2={fill.y2}
          >
            {fill.stops.map(({ offset, color, opacity }) => (
              <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
            ))}
          </LinearGradient>
        </Defs>
      )}
      {command.type === 'path' ? (
        <Path d={command.data} {...paintProps} />
      ) : (
        <Rect
          x={command.x}
          y={command.y}
          width={command.width}
          height={command.height}
          rx={command.cornerRadius}
          {...paintProps}
        />
      )}
      {/* Android draws an emoji with the alpha of the last stroke. An empty shape resets its Paint. */}
      {stroke && stroke.opacity < 1 && <Rect width={0} height={0} />}
    </>
  );
}
