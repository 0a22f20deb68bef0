import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_TITLE_CODE_POINTS } from '../../../domain/widgetConfig';
import { hasRequiredPairs } from '../../../domain/widgets/widgetStyles';
import type { PlacedWidget } from '../../../platform/WidgetHost';
import { saveWidget } from '../../../tasks/widgets/widgetLifecycle';
import { buildDraftConfig } from '../../../widgets/widgetDrafts';
import ActionButton from '../../common/ActionButton';
import UnderlineTabs from '../../common/UnderlineTabs';
import { useSaveChange } from '../../hooks/useSaveChange';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useSaveRefreshSettings } from '../../refresh/useSaveRefreshSettings';
import PreviewStatusBanner from '../preview/PreviewStatusBanner';
import { useExchangeSymbols } from '../preview/useExchangeSymbols';
import { usePreviewPolling } from '../preview/usePreviewPolling';
import WidgetPreview from '../preview/WidgetPreview';
import ConfiguratorLayout from './ConfiguratorLayout';
import DataTab from './DataTab';
import LookTab from './LookTab';
import RefreshTab from './RefreshTab';
import StyleTab from './StyleTab';
import { useWidgetDraft } from './useWidgetDraft';

const TABS = ['style', 'data', 'look', 'refresh'] as const;

export type ConfiguratorCallbacks = {
  /** The host asks for confirmation before it closes a dirty form. */
  onDirtyChange: (isDirty: boolean) => void;
  onClose: () => void;
  /** Runs once the config is stored and the widget is drawn. */
  onSaved: () => void;
};

type Props = ConfiguratorCallbacks & { widget: PlacedWidget };

export default function ConfiguratorForm({
  widget,
  onDirtyChange,
  onClose,
  onSaved,
}: Props): ReactElement {
  const { t } = useTranslation();
  const saveChange = useSaveChange();
  const showSnackbar = useSnackbar();
  const { saveRefreshSettings, exactAlarmSheet } = useSaveRefreshSettings();
  // The launcher's picker has just asked for the style.
  const [tab, setTab] = useState<(typeof TABS)[number]>('data');
  const [isSaving, setIsSaving] = useState(false);
  const editor = useWidgetDraft(widget);
  const { draft, isDirty } = editor;
  const symbolState = useExchangeSymbols(draft.exchange);
  const config = buildDraftConfig(draft, symbolState);
  const isComplete = hasRequiredPairs(config);
  const refreshPreview = usePreviewPolling([config]);

  useEffect(() => {
    onDirtyChange(isDirty);
    return () => onDirtyChange(false);
  }, [isDirty, onDirtyChange]);

  /** The widget is saved last, so that a failure leaves no config for a cancelled placement. */
  async function saveDraft(): Promise<boolean> {
    if (draft.refreshSettings && !(await saveRefreshSettings(draft.refreshSettings))) {
      return false;
    }
    return saveChange(saveWidget(config));
  }

  async function handleSubmit(): Promise<void> {
    if (editor.isTitleInvalid) {
      const text = t('configurator.look.titleTooLong', { max: MAX_TITLE_CODE_POINTS });
      showSnackbar({ text, isError: true });
      setTab('look');
      return;
    }
    setIsSaving(true);
    if (await saveDraft()) {
      onSaved();
    } else {
      setIsSaving(false);
    }
  }

  return (
    <ConfiguratorLayout
      title={t(`configurator.style.${draft.style}.title`)}
      onClose={onClose}
      preview={<WidgetPreview config={config} size={widget.portraitSize} />}
      tabBar={
        <UnderlineTabs
          isStretched
          options={TABS.map(value => ({ value, label: t(`configurator.tab.${value}`) }))}
          selectedValue={tab}
          onSelect={setTab}
        />
      }
      submitButton={
        <ActionButton
          label={t('configurator.save')}
          isBusy={isSaving}
          isDisabled={!isComplete}
          onPress={handleSubmit}
        />
      }
      scrollKey={tab}
    >
      {(tab === 'data' || !isComplete) && (
        <PreviewStatusBanner
          configs={[config]}
          symbolState={symbolState}
          onRetry={refreshPreview}
        />
      )}
      {tab === 'style' && <StyleTab editor={editor} symbolState={symbolState} widget={widget} />}
      {tab === 'data' && <DataTab editor={editor} symbolState={symbolState} config={config} />}
      {tab === 'look' && <LookTab editor={editor} widget={widget} />}
      {tab === 'refresh' && <RefreshTab editor={editor} />}
      {exactAlarmSheet}
    </ConfiguratorLayout>
  );
}
