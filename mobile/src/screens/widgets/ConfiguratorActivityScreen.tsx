import { useState, type ReactElement } from 'react';
import DiscardSheet from '../../components/common/DiscardSheet';
import { useBackButton } from '../../components/hooks/useBackButton';
import WidgetConfigurator from '../../components/widgets/configurator/WidgetConfigurator';
import { useServices } from '../../platform/ServicesContext';

type Props = { widgetId: number };

/** The configurator as the launcher opens it, without a navigator. */
export default function ConfiguratorActivityScreen({ widgetId }: Props): ReactElement {
  const { widgetHost } = useServices();
  const [isDirty, setIsDirty] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const cancelConfiguration = (): void => widgetHost.finishConfiguration(false);
  const requestClose = (): void => (isDirty ? setIsConfirmingDiscard(true) : cancelConfiguration());

  // An unconsumed press would reach the navigator of the main activity.
  useBackButton(() => {
    requestClose();
    return true;
  });

  return (
    <>
      <WidgetConfigurator
        widgetId={widgetId}
        onDirtyChange={setIsDirty}
        onClose={requestClose}
        onSaved={() => widgetHost.finishConfiguration(true)}
      />
      {isConfirmingDiscard && (
        <DiscardSheet
          onDiscard={cancelConfiguration}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
