import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes, space } from '../../theme';
import BottomSheet from '../common/BottomSheet';
import FocusPressable from '../common/FocusPressable';
import RadioRow from '../common/RadioRow';
import RowGroup from '../common/RowGroup';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';
import AssetLogo from '../prices/AssetLogo';
import { findAssetName } from '../prices/findAssetName';

type Props<Currency> = {
  label: string;
  currencies: readonly Currency[];
  currency: Currency;
  onSelect: (currency: Currency) => void;
};

export default function CurrencyButton<Currency extends string>({
  label,
  currencies,
  currency,
  onSelect,
}: Props<Currency>): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectCurrency(option: Currency): void {
    onSelect(option);
    setIsSheetOpen(false);
  }

  return (
    <>
      <FocusPressable
        aria-label={t('portfolio.currencyLabel', { name: label, currency: String(currency) })}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <ThemedText variant="labelMedium" color="accent" weight="bold">
          {currency}
        </ThemedText>
        <ThemedIcon icon={ChevronDown} color="accent" size={sizes.iconSmall} />
      </FocusPressable>
      {isSheetOpen && (
        <BottomSheet title={label} onClose={() => setIsSheetOpen(false)}>
          <RowGroup>
            {currencies.map(option => (
              <RadioRow
                key={option}
                title={option}
                subtitle={findAssetName(t, option)}
                leading={<AssetLogo asset={option} />}
                isSelected={option === currency}
                onPress={() => selectCurrency(option)}
              />
            ))}
          </RowGroup>
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: space.x1,
    marginRight: -space.x2,
    minHeight: sizes.control,
    paddingHorizontal: space.x2,
  },
});
