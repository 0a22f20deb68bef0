import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AlertSection } from '../../domain/alerts/alertListRows';
import { deleteAlerts } from '../../store/alerts/alertsSlice';
import { sizes, space } from '../../theme';
import ActionButton from '../common/ActionButton';
import ConfirmSheet from '../common/ConfirmSheet';
import SectionHeading from '../common/SectionHeading';
import { useSaveChange } from '../hooks/useSaveChange';
import { useSnackbar } from '../hooks/useSnackbar';

type Props = { section: AlertSection };

export default function AlertSectionHeading({ section: { state, alerts } }: Props): ReactElement {
  const { t } = useTranslation();
  const saveChange = useSaveChange();
  const showSnackbar = useSnackbar();
  // Fixed when the sheet opens, so that an alert that triggers meanwhile is not deleted unseen.
  const [idsToClear, setIdsToClear] = useState<string[] | null>(null);

  async function clearAlerts(alertIds: string[]): Promise<void> {
    setIdsToClear(null);
    if (await saveChange(deleteAlerts(alertIds))) {
      showSnackbar({ text: t('alerts.confirmation.cleared') });
    }
  }

  return (
    <View style={styles.heading}>
      <SectionHeading title={t(`alerts.section.${state}`)}>
        {state === 'triggered' && (
          <ActionButton
            variant="text"
            label={t('common.action.clear')}
            accessibilityLabel={t('alerts.clearTriggered.label')}
            onPress={() => setIdsToClear(alerts.map(alert => alert.id))}
          />
        )}
      </SectionHeading>
      {idsToClear && (
        <ConfirmSheet
          title={t('alerts.clearTriggered.title')}
          message={t('alerts.clearTriggered.message', { count: idsToClear.length })}
          confirmLabel={t('common.action.delete')}
          isDestructive
          onConfirm={() => clearAlerts(idsToClear)}
          onCancel={() => setIdsToClear(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'center', marginBottom: -space.x2, minHeight: sizes.control },
});
