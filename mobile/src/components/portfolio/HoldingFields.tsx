import type Big from 'big.js';
import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { parseDecimalInput } from '../../domain/numbers/parseDecimalInput';
import type { Asset } from '../../domain/portfolio/holding';
import { useServices } from '../../platform/ServicesContext';
import { selectAssetStatus } from '../../store/portfolio/selectors';
import TextField from '../common/TextField';
import ThemedText from '../common/ThemedText';
import { useAppSelector, useLocalization } from '../hooks/storeHooks';
import AssetField from './AssetField';
import { buildUnitPrice } from './holdingFormSchema';
import UnitPriceField from './UnitPriceField';
import type { HoldingEditor } from './useHoldingEditor';
import ValuePreview from './ValuePreview';

type Props = { editor: HoldingEditor; asset: Asset };

export default function HoldingFields({ editor, asset }: Props): ReactElement {
  const { control, setFocus } = editor.form;
  const { t, formatter } = useLocalization();
  const { isTv } = useServices().device;
  const fields = useWatch({ control, compute: values => values });
  const status = useAppSelector(state => selectAssetStatus(state, asset));

  const parseField = (text: string): Big | null => parseDecimalInput(text, formatter.locale);
  const amount = parseField(fields.amount);
  const isCustom = asset.kind === 'custom';
  const coin = isCustom ? fields.name.trim() : asset.coin;
  const lacksMarketPrice = status === 'unavailable' || status === 'unpriced';
  const hasManualPrice = Boolean(editor.savedHolding?.manualPrice) || fields.manualPrice !== '';
  const showsManualPrice = lacksMarketPrice || hasManualPrice;
  const hasInitialFocus = !isTv && !editor.savedHolding;
  return (
    <>
      <AssetField asset={asset} coin={coin} onSelect={editor.selectAsset} />
      {isCustom && (
        <Controller
          control={control}
          name="name"
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              label={t('portfolio.form.name')}
              value={field.value}
              onChangeText={field.onChange}
              onBlur={field.onBlur}
              error={fieldState.error?.message}
              autoCorrect={false}
              autoFocus={hasInitialFocus && asset.coin === ''}
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() => setFocus('amount')}
            />
          )}
        />
      )}
      <Controller
        control={control}
        name="amount"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('portfolio.form.amount')}
            value={field.value}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            error={fieldState.error?.message}
            // Ungrouped, so that it cannot repeat an ambiguous input such as 1,000.
            hint={amount ? `= ${formatter.formatInput(amount)} ${coin}` : undefined}
            autoComplete="off"
            autoFocus={hasInitialFocus && asset.coin !== ''}
            inputMode="decimal"
            placeholder="0"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus(showsManualPrice ? 'manualPrice' : 'buyPrice')}
            trailing={!isCustom && <ThemedText color="textSecondary">{coin}</ThemedText>}
          />
        )}
      />
      {showsManualPrice && <UnitPriceField control={control} kind="manual" />}
      <UnitPriceField control={control} kind="buy" />
      <ValuePreview
        draft={{
          asset,
          amount: amount?.toFixed() ?? '0',
          buyPrice: buildUnitPrice(parseField(fields.buyPrice), fields.buyCurrency),
          manualPrice: buildUnitPrice(parseField(fields.manualPrice), fields.manualCurrency),
        }}
      />
    </>
  );
}
