import CloudOff from 'lucide-react-native/icons/cloud-off';
import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../platform/ServicesContext';
import type { NewsView } from '../../store/news/selectors';
import StatusMessage from '../common/StatusMessage';
import NewsSkeleton from './NewsSkeleton';

type Props = { status: NewsView['status']; onRefresh: () => void };

/** Says why there are no articles. */
export default function EmptyNews({ status, onRefresh }: Props): ReactElement {
  const { t } = useTranslation();
  const { backendClient } = useServices();
  if (!backendClient) {
    return (
      <StatusMessage
        isError
        icon={Newspaper}
        title={t('news.unavailableTitle')}
        message={t('news.unavailableMessage')}
      />
    );
  }
  switch (status) {
    case 'pending':
      return <NewsSkeleton />;
    case 'failed':
      return (
        <StatusMessage
          isError
          icon={CloudOff}
          title={t('news.errorTitle')}
          message={t('news.errorMessage')}
          action={{ label: t('common.action.retry'), onPress: onRefresh }}
        />
      );
    case 'succeeded':
      return (
        <StatusMessage
          icon={Newspaper}
          title={t('news.emptyTitle')}
          message={t('news.emptyMessage')}
          action={{ label: t('common.action.refresh'), onPress: onRefresh }}
        />
      );
  }
}
