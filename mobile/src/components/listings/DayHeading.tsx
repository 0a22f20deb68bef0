import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import ThemedText from '../common/ThemedText';
import { useLocalization } from '../hooks/storeHooks';
import { useClockValue } from '../hooks/useNow';

type Props = { time: number };

export default function DayHeading({ time }: Props): ReactElement {
  const { t, formatter } = useLocalization();
  const title = useClockValue(now => {
    switch (differenceInCalendarDays(now, time)) {
      case 0:
        return t('listings.feed.today');
      case 1:
        return t('listings.feed.yesterday');
      default:
        return formatter.formatWeekdayDate(time);
    }
  });
  return (
    <ThemedText role="heading" variant="labelMedium" color="textSecondary" style={styles.heading}>
      {title}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: space.x2, paddingTop: space.x4 },
});
