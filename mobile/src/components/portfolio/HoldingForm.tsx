import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Eye from 'lucide-react-native/icons/eye';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { shallowEqual } from 'react-redux';
import { MAX_HOLDING_COUNT, type Holding } from '../../domain/portfolio/holding';
import { findMergeTarget } from '../../domain/portfolio/mergeHoldings';
import { deleteHolding, upsertHolding } from '../../store/portfolio/holdingsSlice';
import { selectMergeCandidates } from '../../store/portfolio/selectMergeCandidates';
import { selectHoldings } from '../../store/portfolio/selectors';
import ActionButton from '../common/ActionButton';
import CircleButton from '../common/CircleButton';
import ConfirmSheet from '../common/ConfirmSheet';
import NoticeBanner from '../common/NoticeBanner';
import ScreenHeader from '../common/ScreenHeader';
import ScreenLayout from '../common/ScreenLayout';
import ScreenScrollView from '../common/ScreenScrollView';
import { useAppSelector } from '../hooks/storeHooks';
import { useSaveChange } from '../hooks/useSaveChange';
import { useSnackbar } from '../hooks/useSnackbar';
import CoinPicker from './CoinPicker';
import HoldingFields from './HoldingFields';
import MaskedHoldingFields from './MaskedHoldingFields';
import MergeSheet, { type MergeOffer } from './MergeSheet';
import type { HoldingEditor } from './useHoldingEditor';

type Props = {
  editor: HoldingEditor;
  /** The user asks to leave; the host confirms when `editor.hasChanges`. */
  onCancel: () => void;
  /** Called after a save or delete. */
  onDone: () => void;
};

/** Uses no navigator, so that the widget configurator can show it in a modal. */
export default function HoldingForm({ editor, onCancel, onDone }: Props): ReactElement {
  const { savedHolding, holdingId, asset, form } = editor;
  const { t } = useTranslation();
  const saveChange = useSaveChange();
  const showSnackbar = useSnackbar();
  const isOtherHolding = ({ id }: Holding): boolean => id !== holdingId;
  const otherHoldings = useAppSelector(selectHoldings).filter(isOtherHolding);
  const candidates = useAppSelector(state => selectMergeCandidates(state, asset), shallowEqual);
  const isPrivacyModeOn = useAppSelector(state => state.settings.privacyMode);
  const [isRevealed, setIsRevealed] = useState(!savedHolding);
  const [mergeOffer, setMergeOffer] = useState<MergeOffer | null>(null);
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const isLimitReached = otherHoldings.length >= MAX_HOLDING_COUNT;
  const isMasked = isPrivacyModeOn && !isRevealed;
  const limitMessage = t('portfolio.form.limit', { max: MAX_HOLDING_COUNT });

  if (!asset) {
    return <CoinPicker onSelect={editor.selectAsset} onClose={onCancel} />;
  }

  async function saveAndClose(
    change: Parameters<typeof saveChange>[0],
    text: string,
  ): Promise<void> {
    if (await saveChange(change)) {
      onDone();
      showSnackbar({ text });
    }
  }

  const addHolding = (holding: Holding): Promise<void> =>
    saveAndClose(upsertHolding(holding), t('portfolio.form.added', { coin: holding.asset.coin }));

  const submitForm = form.handleSubmit(async ({ name, ...fields }) => {
    const now = Date.now();
    const holding: Holding = {
      ...fields,
      id: holdingId,
      asset: asset.kind === 'custom' ? { ...asset, coin: name } : asset,
      createdAt: savedHolding?.createdAt ?? now,
      updatedAt: now,
    };
    const target = findMergeTarget(candidates.filter(isOtherHolding), holding.asset);
    if (savedHolding) {
      await saveAndClose(upsertHolding(holding), t('portfolio.form.saved'));
    } else if (target) {
      Keyboard.dismiss();
      setMergeOffer({ target, addition: holding });
    } else if (isLimitReached) {
      showSnackbar({ text: limitMessage, isError: true });
    } else {
      await addHolding(holding);
    }
  });

  return (
    <ScreenLayout
      footer={
        isMasked ? (
          <ActionButton
            icon={Eye}
            label={t('portfolio.form.showAmounts')}
            onPress={() => setIsRevealed(true)}
          />
        ) : (
          <ActionButton
            label={t(savedHolding ? 'common.action.save' : 'portfolio.addHolding')}
            isBusy={form.formState.isSubmitting}
            onPress={submitForm}
          />
        )
      }
    >
      <ScreenHeader
        title={t(savedHolding ? 'portfolio.form.editTitle' : 'portfolio.addHolding')}
        onClose={onCancel}
      >
        {savedHolding && (
          <CircleButton
            icon={Trash2}
            label={t('portfolio.delete.action')}
            color="negative"
            onPress={() => setIsDeleteSheetOpen(true)}
          />
        )}
      </ScreenHeader>
      <ScreenScrollView>
        {isLimitReached && <NoticeBanner icon={CircleAlert} message={limitMessage} />}
        {isMasked ? (
          <MaskedHoldingFields asset={asset} />
        ) : (
          <HoldingFields editor={editor} asset={asset} />
        )}
      </ScreenScrollView>
      {mergeOffer && (
        <MergeSheet
          {...mergeOffer}
          isLimitReached={isLimitReached}
          onSave={addHolding}
          onClose={() => setMergeOffer(null)}
        />
      )}
      {savedHolding && isDeleteSheetOpen && (
        <ConfirmSheet
          title={t('portfolio.delete.title', { coin: savedHolding.asset.coin })}
          message={t('portfolio.delete.message')}
          confirmLabel={t('common.action.delete')}
          isDestructive
          onConfirm={() =>
            saveAndClose(
              deleteHolding(holdingId),
              t('portfolio.delete.done', { coin: savedHolding.asset.coin }),
            )
          }
          onCancel={() => setIsDeleteSheetOpen(false)}
        />
      )}
    </ScreenLayout>
  );
}
