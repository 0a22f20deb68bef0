import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../platform/ServicesContext';
import { loadPlacedWidgets } from '../../../tasks/widgets/drawWidgets';
import ScreenHeader from '../../common/ScreenHeader';
import ScreenLayout from '../../common/ScreenLayout';
import StatusMessage from '../../common/StatusMessage';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import ConfiguratorForm, { type ConfiguratorCallbacks } from './ConfiguratorForm';

type Props = ConfiguratorCallbacks & { widgetId: number };

/** Asks the launcher for the style and size of `widgetId`, and then shows its form. */
export default function WidgetConfigurator({ widgetId, ...callbacks }: Props): ReactElement {
  const { t } = useTranslation();
  const { logger } = useServices();
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const widget = useAppSelector(state =>
    state.widgetSession.placedWidgets.find(placedWidget => placedWidget.widgetId === widgetId),
  );

  const loadWidget = useCallback(() => {
    dispatch(loadPlacedWidgets()).then(
      () => setStatus('loaded'),
      error => {
        logger.logError('loadPlacedWidgets failed', error);
        setStatus('failed');
      },
    );
  }, [dispatch, logger]);

  useEffect(loadWidget, [loadWidget]);

  if (status === 'loaded' && widget) {
    return <ConfiguratorForm widget={widget} {...callbacks} />;
  }
  return (
    <ScreenLayout>
      <ScreenHeader title="" onClose={callbacks.onClose} />
      {status === 'loaded' && (
        <StatusMessage
          isError
          icon={LayoutGrid}
          title={t('configurator.removed.title')}
          message={t('configurator.removed.message')}
          action={{ label: t('common.action.ok'), onPress: callbacks.onClose }}
        />
      )}
      {status === 'failed' && (
        <StatusMessage
          isError
          icon={LayoutGrid}
          title={t('configurator.loadFailed')}
          action={{ label: t('common.action.retry'), onPress: loadWidget }}
        />
      )}
    </ScreenLayout>
  );
}
