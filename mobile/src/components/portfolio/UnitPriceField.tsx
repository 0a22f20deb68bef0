import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { parseDecimalInput } from '../../domain/numbers/parseDecimalInput';
import { PRICE_CURRENCIES } from '../../domain/portfolio/holding';
import TextField from '../common/TextField';
import { useLocalization } from '../hooks/storeHooks';
import CurrencyButton from './CurrencyButton';
import type { HoldingEditor } from './useHoldingEditor';

type Props = { control: HoldingEditor['form']['control']; kind: 'buy' | 'manual' };

export default function UnitPriceField({ control, kind }: Props): ReactElement {
  const { t, formatter } = useLocalization();
  const { field, fieldState } = useController({ control, name: `${kind}Price` });
  const { field: currencyField } = useController({ control, name: `${kind}Currency` });
  const price = parseDecimalInput(field.value, formatter.locale);
  const hint = price
    ? t('portfolio.form.unitPrice', {
        price: formatter.formatExact(price, 2),
        currency: currencyField.value,
      })
    : t(`portfolio.form.${kind}PriceHint`);
  return (
    <TextField
      ref={field.ref}
      label={t(`portfolio.form.${kind}Price`)}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      hint={hint}
      autoComplete="off"
      inputMode="decimal"
      trailing={
        <CurrencyButton
          label={t(`portfolio.form.${kind}Currency`)}
          currencies={PRICE_CURRENCIES}
          currency={currencyField.value}
          onSelect={currencyField.onChange}
        />
      }
    />
  );
}
