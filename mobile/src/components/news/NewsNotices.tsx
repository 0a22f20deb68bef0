import CloudOff from 'lucide-react-native/icons/cloud-off';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectNewsView } from '../../store/news/selectors';
import NoticeBanner from '../common/NoticeBanner';
import { useAppSelector, useFormatter } from '../hooks/storeHooks';
import { useNow } from '../hooks/useNow';

type Props = { onRetry: () => void };

export default function NewsNotices({ onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const { staleSince, isEnglishFallback } = useAppSelector(selectNewsView);
  return (
    <>
      {staleSince !== null && (
        <NoticeBanner
          icon={CloudOff}
          message={t('news.stale', { time: formatter.formatTimestamp(staleSince, now) })}
          action={{ label: t('common.action.retry'), onPress: onRetry }}
        />
      )}
      {isEnglishFallback && (
        <NoticeBanner icon={Languages} tone="neutral" message={t('news.englishFallback')} />
      )}
    </>
  );
}
