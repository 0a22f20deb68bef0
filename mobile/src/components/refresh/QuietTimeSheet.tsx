import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  getClockParts,
  HALF_DAY_MINUTES,
  shiftMinuteOfDay,
} from '../../domain/background/timeOfDay';
import { quietHoursSchema, type QuietHours } from '../../domain/quietHours';
import { space } from '../../theme';
import ActionButton from '../common/ActionButton';
import BottomSheet from '../common/BottomSheet';
import Chip from '../common/Chip';
import ThemedText from '../common/ThemedText';
import { useAppSelector } from '../hooks/storeHooks';
import TimeStepper from './TimeStepper';

type Props = {
  quietHours: QuietHours;
  fieldName: keyof QuietHours;
  /** Resolves to false when saving failed, which keeps the sheet open. */
  onSave: (quietHours: QuietHours) => Promise<boolean>;
  onClose: () => void;
};

/** Edits the start or the end of quiet hours in the device's 12 or 24 hour format. */
export default function QuietTimeSheet({
  quietHours,
  fieldName,
  onSave,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const uses24HourClock = useAppSelector(state => state.session.deviceLocale.uses24HourClock);
  const { control, handleSubmit, clearErrors, formState } = useForm({
    defaultValues: quietHours,
    resolver: zodResolver(quietHoursSchema),
  });
  const { field } = useController({ control, name: fieldName });
  const { hourText, minuteText, isPm } = getClockParts(field.value, uses24HourClock);

  function shiftTime(offsetMinutes: number): void {
    clearErrors();
    field.onChange(shiftMinuteOfDay(field.value, offsetMinutes));
  }

  const submitForm = handleSubmit(async values => {
    if (await onSave(values)) {
      onClose();
    }
  });

  return (
    <BottomSheet title={t(`refresh.quietHours.${fieldName}.sheetTitle`)} onClose={onClose}>
      <View style={styles.clock}>
        <TimeStepper unit="hour" valueText={hourText} onShift={shiftTime} />
        <ThemedText aria-hidden variant="displayLarge" color="textSecondary">
          :
        </ThemedText>
        <TimeStepper unit="minute" valueText={minuteText} onShift={shiftTime} />
        {!uses24HourClock && (
          <View role="radiogroup" aria-label={t('refresh.time.dayPeriod')} style={styles.dayPeriod}>
            <Chip
              label={t('refresh.time.am')}
              isSelected={!isPm}
              onPress={() => shiftTime(isPm ? -HALF_DAY_MINUTES : 0)}
            />
            <Chip
              label={t('refresh.time.pm')}
              isSelected={isPm}
              onPress={() => shiftTime(isPm ? 0 : HALF_DAY_MINUTES)}
            />
          </View>
        )}
      </View>
      {formState.errors.endMinute && (
        <ThemedText
          role="alert"
          aria-live="polite"
          variant="labelMedium"
          color="negative"
          align="center"
        >
          {t('refresh.quietHours.equalTimes')}
        </ThemedText>
      )}
      <View style={styles.actions}>
        <ActionButton
          label={t('common.action.cancel')}
          variant="neutral"
          onPress={onClose}
          style={styles.action}
        />
        <ActionButton label={t('common.action.save')} onPress={submitForm} style={styles.action} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  clock: { alignItems: 'center', flexDirection: 'row', gap: space.x2, justifyContent: 'center' },
  dayPeriod: { gap: space.x2, marginLeft: space.x1 },
  actions: { flexDirection: 'row', gap: space.x2, marginTop: space.x1 },
  action: { flex: 1 },
});
