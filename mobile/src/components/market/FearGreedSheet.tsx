import type { SentimentResponse } from '@goldwick/market-data';
import Activity from 'lucide-react-native/icons/activity';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../common/ActionButton';
import BottomSheet from '../common/BottomSheet';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import ThemedText from '../common/ThemedText';
import { useFormatter } from '../hooks/storeHooks';

const INDEX_COMPONENTS = [
  { name: 'momentum', weightPct: 40, icon: Activity },
  { name: 'trend', weightPct: 30, icon: TrendingUp },
  { name: 'drawdown', weightPct: 30, icon: TrendingDown },
] as const;

type Props = { sentiment: SentimentResponse | null; onClose: () => void };

export default function FearGreedSheet({ sentiment, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <BottomSheet title={t('market.fearGreed.title')} onClose={onClose}>
      <ThemedText color="textSecondary">{t('market.fearGreed.explanation')}</ThemedText>
      <RowGroup>
        {INDEX_COMPONENTS.map(({ name, weightPct, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`market.fearGreed.${name}.title`)}
            subtitle={t(`market.fearGreed.${name}.description`)}
          >
            <ThemedText color="accent" weight="bold">{`${weightPct}%`}</ThemedText>
          </ListRow>
        ))}
      </RowGroup>
      {sentiment && (
        <ThemedText variant="bodySmall" color="textSecondary">
          {t('market.fearGreed.updatedAt', {
            time: formatter.formatDateTime(Date.parse(sentiment.updatedAt)),
          })}
        </ThemedText>
      )}
      <ActionButton label={t('common.action.close')} variant="neutral" onPress={onClose} />
    </BottomSheet>
  );
}
