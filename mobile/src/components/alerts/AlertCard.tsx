import { EXCHANGE_NAMES } from '@goldwick/market-data';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PriceAlert } from '../../domain/alerts/priceAlert';
import { palette, sizes, space } from '../../theme';
import ActionButton from '../common/ActionButton';
import Card from '../common/Card';
import FocusPressable from '../common/FocusPressable';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';
import ToggleSwitch from '../common/ToggleSwitch';
import { useLocalization } from '../hooks/storeHooks';
import CoinLogo from '../prices/CoinLogo';
import AlertStatus from './AlertStatus';
import ConditionIcon from './ConditionIcon';
import { describeAlert, describeCondition } from './describeAlert';
import { useAlertActions } from './useAlertActions';

const NOTIFY_ICONS = { sound: Volume2, vibrate: Vibrate, both: BellRing };

type Props = { alert: PriceAlert };

function AlertCard({ alert }: Props): ReactElement {
  const localization = useLocalization();
  const { openForm, rearmAlert, turnOffAlert } = useAlertActions(alert);
  const { t } = localization;
  const { pair, state } = alert;
  const alertName = describeAlert(localization, alert);
  const isOff = state === 'disabled';
  return (
    <Card style={styles.card}>
      {/* A sibling behind the content, because TalkBack cannot reach a control inside a button. */}
      <FocusPressable
        aria-label={t('alerts.card.editLabel', { alert: alertName })}
        onPress={openForm}
        style={[StyleSheet.absoluteFill, styles.editTarget]}
      />
      <View style={styles.header}>
        <View style={styles.summary}>
          <CoinLogo coin={pair.base} />
          <View style={styles.texts}>
            <ThemedText weight="bold" numberOfLines={2}>
              {pair.base}
              <ThemedText variant="bodySmall" color="textTertiary">
                {` /${pair.quote} · ${EXCHANGE_NAMES[pair.exchange]}`}
              </ThemedText>
            </ThemedText>
            <View style={styles.condition}>
              <ConditionIcon condition={alert.condition} isMuted={isOff} />
              <ThemedText
                variant="titleMedium"
                color={isOff ? 'textSecondary' : 'textPrimary'}
                style={styles.texts}
              >
                {describeCondition(localization, alert)}
              </ThemedText>
            </View>
          </View>
          {state === 'active' && (
            <ThemedIcon icon={NOTIFY_ICONS[alert.notify]} size={sizes.iconSmall} />
          )}
        </View>
        {state === 'triggered' ? (
          <ActionButton
            variant="outlined"
            label={t('alerts.card.rearm')}
            accessibilityLabel={t('alerts.card.rearmLabel', { alert: alertName })}
            onPress={rearmAlert}
            style={styles.rearm}
          />
        ) : (
          <ToggleSwitch
            label={alertName}
            isOn={!isOff}
            onChange={isOff ? rearmAlert : turnOffAlert}
          />
        )}
      </View>
      <AlertStatus alert={alert} />
    </Card>
  );
}

export default memo(AlertCard);

const styles = StyleSheet.create({
  // This colour shows through the edit target while it is pressed.
  card: { backgroundColor: palette.border, gap: space.x2, paddingTop: space.x2 },
  editTarget: { backgroundColor: palette.surface },
  header: { alignItems: 'center', flexDirection: 'row', gap: space.x2, pointerEvents: 'box-none' },
  summary: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: space.x2,
    pointerEvents: 'none',
  },
  texts: { flex: 1 },
  condition: { alignItems: 'center', flexDirection: 'row', gap: space.x1 },
  rearm: { maxWidth: '40%', paddingHorizontal: space.x3 },
});
