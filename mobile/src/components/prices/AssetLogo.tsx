import { FIAT_CURRENCIES, isFiatCurrency, type FiatCurrency } from '@goldwick/market-data';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radii, seriesColors, sizes } from '../../theme';
import ThemedText from '../common/ThemedText';
import CoinLogo from '../prices/CoinLogo';

const BADGE_COLORS = [palette.positive, ...seriesColors];

// prettier-ignore
const FIAT_SIGNS: Record<FiatCurrency, string> = {
  USD: '$', EUR: '€', GBP: '£', JPY: '¥', CNY: '¥', KRW: '₩', CHF: 'Fr', CAD: 'C$', AUD: 'A$',
  BRL: 'R$', TRY: '₺', RUB: '₽', INR: '₹', MXN: '$', ARS: '$', AED: 'Dh', CLP: '$', COP: '$',
  CZK: 'Kč', DKK: 'kr', HKD: '$', HUF: 'Ft', IDR: 'Rp', ILS: '₪', NGN: '₦', NOK: 'kr', NZD: '$',
  PHP: '₱', PLN: 'zł', SEK: 'kr', SGD: 'S$', THB: '฿', TWD: '$', UAH: '₴', VND: '₫', ZAR: 'R',
};

type Props = { asset: string };

export default function AssetLogo({ asset }: Props): ReactElement {
  if (!isFiatCurrency(asset)) {
    return <CoinLogo coin={asset} />;
  }
  const sign = FIAT_SIGNS[asset];
  const backgroundColor = BADGE_COLORS[FIAT_CURRENCIES.indexOf(asset) % BADGE_COLORS.length];
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor }]}>
      <ThemedText
        variant={sign.length > 1 ? 'labelMedium' : 'titleMedium'}
        weight="bold"
        color="textOnFill"
        allowFontScaling={false}
      >
        {sign}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: radii.full,
    height: sizes.coinLogo,
    justifyContent: 'center',
    width: sizes.coinLogo,
  },
});
