import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MINUTES_PER_HOUR } from '../../domain/quietHours';
import { palette, radii } from '../../theme';
import CircleButton from '../common/CircleButton';
import ThemedText from '../common/ThemedText';

const STEP_MINUTES = { hour: MINUTES_PER_HOUR, minute: 5 };
const MIN_VALUE_WIDTH = 76;

type Props = {
  unit: keyof typeof STEP_MINUTES;
  valueText: string;
  onShift: (offsetMinutes: number) => void;
};

export default function TimeStepper({ unit, valueText, onShift }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={t(`refresh.time.${unit}.label`)} style={styles.stepper}>
      <CircleButton
        isBorderless
        icon={ChevronUp}
        color="accent"
        label={t(`refresh.time.${unit}.increase`)}
        onPress={() => onShift(STEP_MINUTES[unit])}
      />
      <ThemedText aria-live="polite" variant="displayLarge">
        {valueText}
      </ThemedText>
      <CircleButton
        isBorderless
        icon={ChevronDown}
        color="accent"
        label={t(`refresh.time.${unit}.decrease`)}
        onPress={() => onShift(-STEP_MINUTES[unit])}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    alignItems: 'center',
    backgroundColor: palette.surface,
    borderColor: palette.border,
    borderRadius: radii.card,
    borderWidth: 1,
    minWidth: MIN_VALUE_WIDTH,
  },
});
