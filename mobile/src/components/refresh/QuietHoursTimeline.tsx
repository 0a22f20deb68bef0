import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HALF_DAY_MINUTES } from '../../domain/background/timeOfDay';
import { MINUTES_PER_DAY, type QuietHours } from '../../domain/quietHours';
import { palette, radii, space } from '../../theme';
import ThemedText from '../common/ThemedText';
import { useLocalization } from '../hooks/storeHooks';
import { formatMinuteOfDay } from './describeRefresh';

const AXIS_MINUTES = [0, HALF_DAY_MINUTES, MINUTES_PER_DAY];
const LEGEND_ENTRIES = ['updating', 'paused'] as const;

type Props = { quietHours: QuietHours };

/** One day as a bar. Hidden from TalkBack, because the rows above it state the same times. */
export default function QuietHoursTimeline({ quietHours }: Props): ReactElement {
  const { t, formatter } = useLocalization();
  const { startMinute, endMinute } = quietHours;
  const crossesMidnight = endMinute < startMinute;
  const outerStyle = crossesMidnight ? styles.paused : styles.updating;
  const innerStyle = crossesMidnight ? styles.updating : styles.paused;
  return (
    <View aria-hidden style={styles.timeline}>
      <View style={styles.legend}>
        {LEGEND_ENTRIES.map(entry => (
          <View key={entry} style={styles.legendEntry}>
            <View style={[styles.swatch, styles[entry]]} />
            <ThemedText variant="bodySmall" color="textSecondary">
              {t(`refresh.quietHours.${entry}`)}
            </ThemedText>
          </View>
        ))}
      </View>
      <View style={styles.bar}>
        <View style={[outerStyle, { flexGrow: Math.min(startMinute, endMinute) }]} />
        <View style={[innerStyle, { flexGrow: Math.abs(endMinute - startMinute) }]} />
        <View
          style={[outerStyle, { flexGrow: MINUTES_PER_DAY - Math.max(startMinute, endMinute) }]}
        />
      </View>
      <View style={styles.axis}>
        {AXIS_MINUTES.map(minuteOfDay => (
          <ThemedText key={minuteOfDay} variant="axisLabel" color="textTertiary">
            {formatMinuteOfDay(formatter, minuteOfDay)}
          </ThemedText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { gap: space.x2, padding: space.x3 },
  legend: { columnGap: space.x4, flexDirection: 'row', flexWrap: 'wrap' },
  legendEntry: { alignItems: 'center', flexDirection: 'row', gap: space.x2 },
  swatch: { borderRadius: radii.full, height: space.x2, width: space.x2 },
  bar: { borderRadius: radii.full, flexDirection: 'row', height: space.x2, overflow: 'hidden' },
  updating: { backgroundColor: palette.accent },
  paused: { backgroundColor: palette.textTertiary },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
