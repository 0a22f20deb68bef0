import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import type { HistoryPoint } from '../../domain/portfolio/history';
import { buildHistoryLayout } from '../../domain/portfolio/historyLayout';
import { useServices } from '../../platform/ServicesContext';
import { space } from '../../theme';
import CircleButton from '../common/CircleButton';
import HistoryPlot from './HistoryPlot';

export const HISTORY_CHART_HEIGHT = 124;
const PAN_THRESHOLD = 8;
const LONG_PRESS_MS = 280;

type Props = {
  /** Two or more. */
  points: HistoryPoint[];
  crosshairPoint: HistoryPoint | undefined;
  onCrosshairChange: (time: number | null) => void;
};

/** A horizontal drag or a long press moves the crosshair, and a tap shows or hides it. */
export default function HistoryChart({
  points,
  crosshairPoint,
  onCrosshairChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { isTv } = useServices().device;
  const [width, setWidth] = useState(0);
  const layout = useMemo(
    () => buildHistoryLayout(points, width, HISTORY_CHART_HEIGHT),
    [points, width],
  );
  const crosshairIndex = crosshairPoint ? points.indexOf(crosshairPoint) : null;

  const moveCrosshair = (x: number): void =>
    onCrosshairChange(points[layout.findNearestIndex(x)]?.time ?? null);
  const toggleCrosshair = (x: number): void =>
    crosshairPoint ? onCrosshairChange(null) : moveCrosshair(x);

  function stepCrosshair(step: number): void {
    const point = crosshairIndex === null ? points.at(-1) : points[crosshairIndex + step];
    if (point) {
      onCrosshairChange(point.time);
    }
  }

  const handleDrag = ({ x }: { x: number }): void => {
    'worklet';
    scheduleOnRN(moveCrosshair, x);
  };
  const gesture = useCompetingGestures(
    usePanGesture({
      onActivate: handleDrag,
      onUpdate: handleDrag,
      activeOffsetX: [-PAN_THRESHOLD, PAN_THRESHOLD],
      failOffsetY: [-PAN_THRESHOLD, PAN_THRESHOLD],
    }),
    usePanGesture({
      onActivate: handleDrag,
      onUpdate: handleDrag,
      activateAfterLongPress: LONG_PRESS_MS,
    }),
    useTapGesture({
      onActivate: ({ x }) => {
        'worklet';
        scheduleOnRN(toggleCrosshair, x);
      },
    }),
  );

  return (
    <>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={t('portfolio.history.label')}
          accessibilityActions={[
            { name: 'previousDay', label: t('portfolio.history.previousDay') },
            { name: 'nextDay', label: t('portfolio.history.nextDay') },
          ]}
          onAccessibilityAction={({ nativeEvent }) =>
            stepCrosshair(nativeEvent.actionName === 'nextDay' ? 1 : -1)
          }
          collapsable={false}
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
          style={styles.plot}
        >
          {width > 0 && (
            <HistoryPlot points={points} layout={layout} crosshairIndex={crosshairIndex} />
          )}
        </View>
      </GestureDetector>
      {isTv && (
        <View style={styles.remoteControls}>
          <CircleButton
            icon={ChevronLeft}
            label={t('portfolio.history.previousDay')}
            onPress={() => stepCrosshair(-1)}
          />
          <CircleButton
            icon={ChevronRight}
            label={t('portfolio.history.nextDay')}
            onPress={() => stepCrosshair(1)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  plot: { height: HISTORY_CHART_HEIGHT },
  remoteControls: {
    flexDirection: 'row',
    gap: space.x3,
    justifyContent: 'center',
    marginTop: space.x2,
  },
});
