import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';
import { useFormatter } from '../hooks/storeHooks';
import { useIsStaleNoticeDue } from '../hooks/useIsStaleNoticeDue';
import { useClockValue } from '../hooks/useNow';

type Props = { updatedAt: number; hasFailed: boolean };

export default function StaleNote({ updatedAt, hasFailed }: Props): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const time = useClockValue(now => formatter.formatTimestamp(updatedAt, now));
  const isNoticeDue = useIsStaleNoticeDue({ isStale: true, hasFailed });
  if (!isNoticeDue) {
    return null;
  }
  return (
    <View style={styles.note}>
      <ThemedIcon icon={CloudOff} color="statusWarning" size={12} />
      <ThemedText variant="bodySmall" color="statusWarning" style={styles.text}>
        {t('market.staleSince', { time })}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { alignItems: 'center', flexDirection: 'row', gap: space.x1, marginTop: space.x1 },
  text: { flexShrink: 1 },
});
