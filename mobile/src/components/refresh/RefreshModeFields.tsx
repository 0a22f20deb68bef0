import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MINUTES_PER_HOUR } from '../../domain/quietHours';
import { CLASSIC_INTERVALS_MIN, settingsSchema, type RefreshSettings } from '../../domain/settings';
import { space } from '../../theme';
import ChipGroup from '../common/ChipGroup';
import NoticeBanner from '../common/NoticeBanner';
import ThemedText from '../common/ThemedText';
import RefreshModeCard from './RefreshModeCard';

type Props = { value: RefreshSettings; onChange: (value: RefreshSettings) => void };

export default function RefreshModeFields({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { refreshMode, classicIntervalMin } = value;
  const intervalOptions = CLASSIC_INTERVALS_MIN.map(minutes => ({
    value: minutes,
    label:
      minutes < MINUTES_PER_HOUR
        ? t('refresh.interval.minutes', { value: minutes })
        : t('refresh.interval.hours', { value: minutes / MINUTES_PER_HOUR }),
  }));
  return (
    <View style={styles.fields}>
      <View role="radiogroup" aria-label={t('refresh.mode.label')} style={styles.group}>
        {settingsSchema.shape.refreshMode.options.map(mode => (
          <RefreshModeCard
            key={mode}
            mode={mode}
            isSelected={mode === refreshMode}
            onPress={() => onChange({ refreshMode: mode, classicIntervalMin })}
          />
        ))}
      </View>
      {refreshMode === 'classic' ? (
        <View style={styles.group}>
          <ThemedText variant="labelMedium" color="textSecondary">
            {t('refresh.interval.label')}
          </ThemedText>
          <ChipGroup
            label={t('refresh.interval.label')}
            options={intervalOptions}
            selectedValue={classicIntervalMin}
            onSelect={minutes => onChange({ refreshMode, classicIntervalMin: minutes })}
            columnCount={3}
          />
        </View>
      ) : (
        <NoticeBanner icon={Info} tone="neutral" message={t('refresh.mode.screenOffNote')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.x3 },
  group: { gap: space.x2 },
});
