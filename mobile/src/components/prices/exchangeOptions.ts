import { EXCHANGE_IDS, EXCHANGE_NAMES, type ExchangeId } from '@goldwick/market-data';
import type { SelectOption } from '../common/SelectOption';

export const EXCHANGE_OPTIONS: SelectOption<ExchangeId>[] = EXCHANGE_IDS.map(exchange => ({
  value: exchange,
  label: EXCHANGE_NAMES[exchange],
}));
