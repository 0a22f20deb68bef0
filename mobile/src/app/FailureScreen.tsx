import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import ScreenLayout from '../components/common/ScreenLayout';
import StatusMessage from '../components/common/StatusMessage';
import { createLocalization } from '../i18n/localization';
import { useServices } from '../platform/ServicesContext';

export type FailureCause = 'crash' | 'readFailed' | 'newerVersion';

type Props = { cause: FailureCause; onRetry: () => void };

/** Uses the device language, because the store may not have loaded. */
export default function FailureScreen({ cause, onRetry }: Props): ReactElement {
  const { t } = createLocalization(null, useServices().device.getLocale());
  return (
    <ScreenLayout>
      <StatusMessage
        isError
        icon={TriangleAlert}
        title={t(`common.failure.${cause}.title`)}
        message={t(`common.failure.${cause}.message`)}
        action={{ label: t('common.action.retry'), onPress: onRetry }}
      />
    </ScreenLayout>
  );
}
