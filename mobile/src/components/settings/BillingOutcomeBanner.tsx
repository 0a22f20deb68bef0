import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BillingOutcome } from '../../tasks/billing/billingTasks';
import NoticeBanner from '../common/NoticeBanner';

const OUTCOME_APPEARANCES = {
  purchased: { icon: CircleCheck, tone: 'neutral' },
  restored: { icon: CircleCheck, tone: 'neutral' },
  cancelled: { icon: Info, tone: 'neutral' },
  nothingToRestore: { icon: Info, tone: 'neutral' },
  refused: { icon: TriangleAlert, tone: 'warning' },
  unreachable: { icon: CloudOff, tone: 'warning' },
} as const;

type Props = { outcome: BillingOutcome; onRetry: () => void };

export default function BillingOutcomeBanner({ outcome, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const retryAction = { label: t('common.action.retry'), onPress: onRetry };
  return (
    <NoticeBanner
      {...OUTCOME_APPEARANCES[outcome]}
      message={t(`settings.removeAds.outcome.${outcome}`)}
      action={outcome === 'unreachable' ? retryAction : undefined}
    />
  );
}
