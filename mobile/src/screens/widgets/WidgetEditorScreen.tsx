import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../../components/hooks/useDiscardGuard';
import { useSnackbar } from '../../components/hooks/useSnackbar';
import WidgetConfigurator from '../../components/widgets/configurator/WidgetConfigurator';
import type { StackScreenProps } from '../../config/routes';

export default function WidgetEditorScreen({
  navigation,
  route,
}: StackScreenProps<'WidgetEditor'>): ReactElement {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [isDirty, setIsDirty] = useState(false);
  const { discardSheet, closeForm } = useDiscardGuard(isDirty);
  const { widgetId } = route.params;

  function handleSaved(): void {
    showSnackbar({ text: t('configurator.saved') });
    closeForm();
  }

  return (
    <>
      <WidgetConfigurator
        key={widgetId}
        widgetId={widgetId}
        onDirtyChange={setIsDirty}
        onClose={navigation.goBack}
        onSaved={handleSaved}
      />
      {discardSheet}
    </>
  );
}
