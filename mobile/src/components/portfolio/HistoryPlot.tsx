import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import type { HistoryPoint } from '../../domain/portfolio/history';
import type { HistoryLayout } from '../../domain/portfolio/historyLayout';
import { palette, space, textStyles } from '../../theme';
import AxisText from '../charts/AxisText';
import { estimateNumberWidth } from '../charts/estimateNumberWidth';
import { useSvgId } from '../widgets/displayList/useSvgId';
import { useAmountFormatter } from './useAmountFormatter';

const DASH_PATTERN = '3 4';

type Props = { points: HistoryPoint[]; layout: HistoryLayout; crosshairIndex: number | null };

/** The line with its highest and lowest amount, the zero line and the crosshair. */
export default function HistoryPlot({ points, layout, crosshairIndex }: Props): ReactElement {
  const { width, height, line, area, zeroY, minIndex, maxIndex, getX, getY } = layout;
  const { formatValue } = useAmountFormatter();
  const gradientId = useSvgId();
  const getAmount = (index: number): number => points[index]?.amount ?? 0;
  const markerIndex = crosshairIndex ?? points.length - 1;

  function renderAmountLabel(index: number, offsetY: number): ReactElement {
    const text = formatValue(getAmount(index));
    const halfWidth = estimateNumberWidth(text, textStyles.axisLabel.fontSize) / 2;
    const x = getX(index);
    const position =
      x < width / 2
        ? { left: Math.max(0, x - halfWidth) }
        : { right: Math.max(0, width - x - halfWidth) };
    return (
      <AxisText style={[styles.label, position, { top: getY(getAmount(index)) + offsetY }]}>
        {text}
      </AxisText>
    );
  }

  return (
    <>
      <Svg width={width} height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={palette.accent} stopOpacity={0.28} />
            <Stop offset={1} stopColor={palette.accent} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d={area} fill={`url(#${gradientId})`} />
        {zeroY !== null && (
          <Line
            x2={width}
            y1={zeroY}
            y2={zeroY}
            stroke={palette.textTertiary}
            strokeDasharray={DASH_PATTERN}
            strokeOpacity={0.5}
          />
        )}
        <Path
          d={line}
          fill="none"
          stroke={palette.accent}
          strokeLinejoin="round"
          strokeWidth={1.75}
        />
        {crosshairIndex !== null && (
          <Line
            x1={getX(crosshairIndex)}
            x2={getX(crosshairIndex)}
            y1={textStyles.axisLabel.lineHeight}
            y2={height - textStyles.axisLabel.lineHeight}
            stroke={palette.textSecondary}
            strokeDasharray={DASH_PATTERN}
          />
        )}
        <Circle
          cx={getX(markerIndex)}
          cy={getY(getAmount(markerIndex))}
          r={4}
          fill={crosshairIndex === null ? palette.accent : palette.textPrimary}
          stroke={palette.surface}
          strokeWidth={1.5}
        />
      </Svg>
      {renderAmountLabel(maxIndex, -textStyles.axisLabel.lineHeight - space.x1)}
      {minIndex !== maxIndex && renderAmountLabel(minIndex, space.x1)}
    </>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute' },
});
