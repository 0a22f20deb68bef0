import BellOff from 'lucide-react-native/icons/bell-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import type { PriceAlert } from '../../domain/alerts/priceAlert';
import CircleButton from '../common/CircleButton';
import ConfirmSheet from '../common/ConfirmSheet';
import { useLocalization } from '../hooks/storeHooks';
import { describeAlert } from './describeAlert';

type Props = { alert: PriceAlert; onTurnOff: () => void; onDelete: () => void };

/** The header buttons of the edit form. Only a triggered alert has no switch in the list. */
export default function SavedAlertActions({ alert, onTurnOff, onDelete }: Props): ReactElement {
  const localization = useLocalization();
  const [isConfirming, setIsConfirming] = useState(false);
  const { t } = localization;
  return (
    <>
      {alert.state === 'triggered' && (
        <CircleButton icon={BellOff} label={t('alerts.form.turnOff')} onPress={onTurnOff} />
      )}
      <CircleButton
        icon={Trash2}
        label={t('alerts.form.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('alerts.deleteConfirmation.title')}
          message={describeAlert(localization, alert)}
          confirmLabel={t('common.action.delete')}
          isDestructive
          onConfirm={() => {
            setIsConfirming(false);
            onDelete();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
