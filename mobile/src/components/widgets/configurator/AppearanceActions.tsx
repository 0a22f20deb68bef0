import Copy from 'lucide-react-native/icons/copy';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { selectDisplayedConfig } from '../../../store/widgets/selectors';
import { getDefaultAppearance } from '../../../widgets/appearancePresets';
import ActionButton from '../../common/ActionButton';
import BottomSheet from '../../common/BottomSheet';
import RowGroup from '../../common/RowGroup';
import { useAppSelector } from '../../hooks/storeHooks';
import { useSnackbar } from '../../hooks/useSnackbar';
import PlacedWidgetRow from '../PlacedWidgetRow';
import type { DraftEditor } from './useWidgetDraft';

type Props = { editor: DraftEditor };

/** The buttons that replace the whole appearance: copy and reset. Both keep the title. */
export default function AppearanceActions({ editor }: Props): ReactElement {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [isCopying, setIsCopying] = useState(false);
  const { draft, updateAppearance } = editor;
  const placedWidgets = useAppSelector(state => state.widgetSession.placedWidgets);
  const configs = useAppSelector(
    state => placedWidgets.map(widget => selectDisplayedConfig(state, widget.widgetId)),
    shallowEqual,
  );
  const sources = placedWidgets.flatMap((widget, index) => {
    const config = configs[index];
    return config && widget.widgetId !== draft.widgetId ? { widget, config } : [];
  });

  function resetAppearance(): void {
    const previousAppearance = draft.appearance;
    updateAppearance(getDefaultAppearance(draft.style));
    showSnackbar({
      text: t('configurator.look.resetDone'),
      action: {
        label: t('common.action.undo'),
        onPress: () => updateAppearance(previousAppearance),
      },
    });
  }

  return (
    <>
      {sources.length > 0 && (
        <ActionButton
          label={t('configurator.look.copy')}
          variant="neutral"
          icon={Copy}
          onPress={() => setIsCopying(true)}
        />
      )}
      <ActionButton
        label={t('configurator.look.reset')}
        variant="neutral"
        icon={RotateCcw}
        onPress={resetAppearance}
      />
      {isCopying && (
        <BottomSheet title={t('configurator.look.copy')} onClose={() => setIsCopying(false)}>
          <RowGroup>
            {sources.map(({ widget, config }) => (
              <PlacedWidgetRow
                key={widget.widgetId}
                widget={widget}
                onPress={() => {
                  updateAppearance(config.appearance);
                  setIsCopying(false);
                }}
              />
            ))}
          </RowGroup>
        </BottomSheet>
      )}
    </>
  );
}
