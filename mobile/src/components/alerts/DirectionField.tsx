import { EXCHANGE_NAMES, type PairRef } from '@goldwick/market-data';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { ALERT_CONDITIONS } from '../../domain/alerts/priceAlert';
import { palette, space } from '../../theme';
import Card from '../common/Card';
import ChipGroup from '../common/ChipGroup';
import ThemedText from '../common/ThemedText';
import { useLocalization } from '../hooks/storeHooks';
import { usePriceState } from '../hooks/usePriceState';
import type { AlertFormInput, AlertFormOutput } from './alertFormSchema';

type Props = { control: Control<AlertFormInput, unknown, AlertFormOutput>; pair: PairRef };

/** Asks for the condition when there is no live price to derive it from. */
export default function DirectionField({ control, pair }: Props): ReactElement {
  const { t, formatter } = useLocalization();
  const { ticker, isUnavailable } = usePriceState(pair);
  const { field, fieldState } = useController({ control, name: 'direction' });
  const { error } = fieldState;

  function describeReason(): string {
    if (isUnavailable) {
      return t('alerts.form.pairUnavailable', { exchange: EXCHANGE_NAMES[pair.exchange] });
    }
    if (!ticker) {
      return t('alerts.form.direction.noPrice');
    }
    return t('alerts.form.direction.stalePrice', {
      price: formatter.formatExact(ticker.lastPrice, pair.priceDecimals),
      time: formatter.formatTimestamp(ticker.updatedAt, Date.now()),
    });
  }

  return (
    <Card style={[styles.card, error && styles.invalid]}>
      <ThemedText role="heading" weight="bold">
        {t('alerts.form.direction.title')}
      </ThemedText>
      <ThemedText variant="labelMedium" weight="regular" color="textSecondary">
        {describeReason()}
      </ThemedText>
      <ChipGroup
        label={t('alerts.form.direction.title')}
        options={ALERT_CONDITIONS.map(value => ({
          value,
          label: t(`alerts.form.direction.${value}`),
        }))}
        selectedValue={field.value}
        onSelect={field.onChange}
      />
      {error && (
        <ThemedText role="alert" aria-live="polite" variant="bodySmall" color="negative">
          {error.message}
        </ThemedText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.x2 },
  invalid: { borderColor: palette.negative },
});
