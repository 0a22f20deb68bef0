import { EXCHANGE_NAMES, type PairRef } from '@goldwick/market-data';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPairName } from '../../domain/pairs/formatPairName';
import { useServices } from '../../platform/ServicesContext';
import { updateSettings } from '../../store/core/settingsSlice';
import ConfirmSheet from '../common/ConfirmSheet';
import LinkRow from '../common/LinkRow';
import NoticeBanner from '../common/NoticeBanner';
import RowGroup from '../common/RowGroup';
import ToggleRow from '../common/ToggleRow';
import { useAppSelector } from '../hooks/storeHooks';
import { useSaveChange } from '../hooks/useSaveChange';
import PairPicker from '../pairPicker/PairPicker';
import CoinLogo from '../prices/CoinLogo';

/** What switching the bubble on is waiting for. */
type PendingStep = 'pair' | 'explanation' | 'systemSettings';

type Props = { pair: PairRef | null };

export default function BubbleToggleCard({ pair }: Props): ReactElement {
  const { t } = useTranslation();
  const { overlay } = useServices();
  const saveChange = useSaveChange();
  const isEnabled = useAppSelector(state => state.settings.bubbleEnabled);
  const isRevoked = useAppSelector(state => state.bubble.isPermissionRevoked);
  const [pendingStep, setPendingStep] = useState<PendingStep | null>(null);
  const [isDenied, setIsDenied] = useState(false);
  const [isChangingPair, setIsChangingPair] = useState(false);
  const isOn = isEnabled || pendingStep !== null;

  async function enableBubble(bubblePair: PairRef | null): Promise<void> {
    setIsDenied(false);
    if (!bubblePair) {
      return setPendingStep('pair');
    }
    const hasPermission = await overlay.hasPermission();
    const isSaved = await saveChange(updateSettings({ bubblePair, bubbleEnabled: hasPermission }));
    setPendingStep(isSaved && !hasPermission ? 'explanation' : null);
  }

  async function requestPermission(): Promise<void> {
    setPendingStep('systemSettings');
    // Android Go has no page for this permission.
    const isGranted = await overlay.requestPermission().catch(() => false);
    await saveChange(updateSettings({ bubbleEnabled: isGranted }));
    setIsDenied(!isGranted);
    setPendingStep(null);
  }

  return (
    <>
      {!isOn && (isDenied || isRevoked) && (
        <NoticeBanner
          icon={ShieldAlert}
          message={isDenied ? t('settings.bubble.denied') : t('settings.bubble.revoked')}
          action={{ label: t('common.action.openSettings'), onPress: requestPermission }}
        />
      )}
      <RowGroup>
        <ToggleRow
          title={t('settings.bubble.toggle')}
          subtitle={t('settings.bubble.description')}
          isOn={isOn}
          onChange={shouldEnable =>
            shouldEnable ? enableBubble(pair) : saveChange(updateSettings({ bubbleEnabled: false }))
          }
        />
        <LinkRow
          leading={pair && <CoinLogo coin={pair.base} />}
          title={pair ? formatPairName(pair) : t('settings.bubble.choosePair')}
          subtitle={pair ? EXCHANGE_NAMES[pair.exchange] : undefined}
          onPress={() => setIsChangingPair(true)}
        />
      </RowGroup>
      {isChangingPair && (
        <PairPicker
          initialExchange={pair?.exchange}
          onSelect={bubblePair => saveChange(updateSettings({ bubblePair }))}
          onClose={() => setIsChangingPair(false)}
        />
      )}
      {pendingStep === 'pair' && (
        <PairPicker onSelect={enableBubble} onClose={() => setPendingStep(null)} />
      )}
      {pendingStep === 'explanation' && (
        <ConfirmSheet
          title={t('settings.bubble.permissionTitle')}
          message={t('settings.bubble.permissionMessage')}
          confirmLabel={t('common.action.openSettings')}
          onConfirm={requestPermission}
          onCancel={() => setPendingStep(null)}
        />
      )}
    </>
  );
}
