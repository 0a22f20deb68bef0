import type { BigSource } from 'big.js';
import type { BaseCurrency } from '../../domain/baseCurrency';
import { getCurrencyDecimals } from '../../domain/numbers/numberFormatter';
import { getChangeColor, type ColorToken } from '../../theme';
import { PRIVACY_MASK } from '../../widgets/parts/portfolioSummary';
import { useAppSelector, useFormatter } from '../hooks/storeHooks';

type AmountFormatter = {
  formatValue: (value: BigSource) => string;
  formatChange: (change: BigSource) => string;
  formatQuantity: (quantity: BigSource) => string;
  getColor: (change: BigSource) => ColorToken;
};

/** `currency` defaults to the base currency. In privacy mode, every amount gives the same mask. */
export function useAmountFormatter(currency?: BaseCurrency): AmountFormatter {
  const formatter = useFormatter();
  const decimals = useAppSelector(state =>
    getCurrencyDecimals(currency ?? state.settings.baseCurrency),
  );
  const isPrivacyModeOn = useAppSelector(state => state.settings.privacyMode);
  if (isPrivacyModeOn) {
    return {
      formatValue: () => PRIVACY_MASK,
      formatChange: () => PRIVACY_MASK,
      formatQuantity: () => PRIVACY_MASK,
      getColor: () => 'textSecondary',
    };
  }
  return {
    formatValue: value => formatter.formatFixed(value, decimals),
    formatChange: change => formatter.formatSigned(change, decimals),
    formatQuantity: quantity => formatter.formatExact(quantity),
    getColor(change) {
      const roundedChange = Number(Number(change).toFixed(decimals));
      return roundedChange === 0 ? 'textSecondary' : getChangeColor(roundedChange);
    },
  };
}
