import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { palette, sizes, space, tints } from '../../theme';
import FocusPressable from '../common/FocusPressable';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';
import { useAppSelector, useLocalization } from '../hooks/storeHooks';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { describeFrequency } from './describeRefresh';
import { useBackgroundStatus } from './useBackgroundStatus';

/** One line about background checks. It becomes a prompt only after checks were missed. */
export default function BackgroundStatusRow(): ReactElement {
  const { t, formatter } = useLocalization();
  const navigation = useAppNavigation();
  const frequency = useAppSelector(state => describeFrequency(t, state.settings));
  const { status, icon, color, now } = useBackgroundStatus();
  const isPrompt = status.kind === 'missed';

  function describeStatus(): string {
    switch (status.kind) {
      case 'idle':
      case 'pending':
        return t('refresh.checked', { frequency });
      case 'checked':
        return t('refresh.status.checked', {
          time: formatter.formatTimestamp(status.checkedAt, now),
          frequency,
        });
      case 'paused':
        return t('refresh.status.paused', { time: formatter.formatClockTime(status.pausedUntil) });
      case 'failing':
        return t('refresh.status.failing', { exchanges: status.exchangeNames });
      case 'missed':
        return t('refresh.status.missed');
    }
  }

  return (
    <FocusPressable
      accessibilityHint={t('refresh.status.hint')}
      onPress={() => navigation.navigate('BackgroundHealth')}
      style={[styles.row, isPrompt && styles.prompt]}
    >
      <ThemedIcon icon={icon} color={color} />
      <ThemedText variant="labelMedium" style={styles.text}>
        {describeStatus()}
      </ThemedText>
      {isPrompt && (
        <ThemedText variant="labelMedium" weight="bold" color="accent">
          {t('refresh.status.fix')}
        </ThemedText>
      )}
      <ThemedIcon icon={ChevronRight} color="textTertiary" />
    </FocusPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    backgroundColor: palette.surface,
    borderColor: palette.border,
    borderWidth: 1,
    flexDirection: 'row',
    gap: space.x2,
    minHeight: sizes.control,
    paddingHorizontal: space.x3,
    paddingVertical: space.x2,
  },
  prompt: { backgroundColor: tints.warning, borderColor: tints.warning },
  text: { flex: 1 },
});
