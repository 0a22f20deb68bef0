import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Holding } from '../../domain/portfolio/holding';
import { mergeHoldings } from '../../domain/portfolio/mergeHoldings';
import { space, type ColorToken } from '../../theme';
import ActionButton from '../common/ActionButton';
import BottomSheet from '../common/BottomSheet';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import ThemedText from '../common/ThemedText';
import { useLocalization } from '../hooks/storeHooks';
import { describePriceSource } from './describePriceSource';
import { useAmountFormatter } from './useAmountFormatter';

export type MergeOffer = { target: Holding; addition: Holding };

type Props = MergeOffer & {
  isLimitReached: boolean;
  /** Receives the merged holding, or `addition` to keep it separate. */
  onSave: (holding: Holding) => void;
  onClose: () => void;
};

type SummaryProps = { title: string; holding: Holding; color?: ColorToken };

function HoldingSummary({ title, holding, color }: SummaryProps): ReactElement {
  const { asset, amount, buyPrice } = holding;
  const { t } = useLocalization();
  const { formatQuantity } = useAmountFormatter();
  return (
    <ListRow title={title} subtitle={describePriceSource(t, asset)}>
      <View style={styles.figures}>
        <ThemedText weight="bold" color={color} align="right">
          {`${formatQuantity(amount)} ${asset.coin}`}
        </ThemedText>
        <ThemedText variant="bodySmall" color="textSecondary" align="right">
          {buyPrice
            ? t('portfolio.merge.boughtAt', { ...buyPrice, price: formatQuantity(buyPrice.price) })
            : t('portfolio.merge.noBuyPrice')}
        </ThemedText>
      </View>
    </ListRow>
  );
}

export default function MergeSheet({
  target,
  addition,
  isLimitReached,
  onSave,
  onClose,
}: Props): ReactElement {
  const { t } = useLocalization();
  const { outcome, holding } = mergeHoldings(target, addition);
  const losesBuyPrice = outcome === 'missingPrice' || outcome === 'differentCurrencies';
  return (
    <BottomSheet title={t('portfolio.merge.title', { coin: target.asset.coin })} onClose={onClose}>
      <ThemedText color="textSecondary">{t(`portfolio.merge.message.${outcome}`)}</ThemedText>
      <RowGroup>
        <HoldingSummary title={t('portfolio.merge.held')} holding={target} />
        <HoldingSummary title={t('portfolio.merge.added')} holding={addition} />
        <HoldingSummary title={t('portfolio.merge.result')} holding={holding} color="accent" />
      </RowGroup>
      <ActionButton
        label={t(`portfolio.merge.${losesBuyPrice ? 'confirmWithoutPrice' : 'confirm'}`)}
        variant={losesBuyPrice ? 'neutral' : 'filled'}
        onPress={() => onSave(holding)}
      />
      <ActionButton
        label={t('portfolio.merge.keepSeparate')}
        variant={losesBuyPrice ? 'filled' : 'neutral'}
        isDisabled={isLimitReached}
        onPress={() => onSave(addition)}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  figures: { gap: 2, maxWidth: '62%', paddingVertical: space.x2 },
});
