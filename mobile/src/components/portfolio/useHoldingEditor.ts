import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import uuid from 'react-native-uuid';
import type { Asset, Holding } from '../../domain/portfolio/holding';
import { requiresReferenceTicker } from '../../domain/prices/conversion';
import { useAppSelector, useLocalization } from '../hooks/storeHooks';
import {
  buildHoldingFormSchema,
  type HoldingFormInput,
  type HoldingFormOutput,
} from './holdingFormSchema';

/** The state of a `HoldingForm`. Its host owns it, because each host guards unsaved input itself. */
export type HoldingEditor = {
  /** Absent for a new holding. */
  savedHolding: Holding | undefined;
  holdingId: string;
  /** Null until the user has chosen one. */
  asset: Asset | null;
  selectAsset: (asset: Asset) => void;
  form: UseFormReturn<HoldingFormInput, unknown, HoldingFormOutput>;
  hasChanges: boolean;
};

export function useHoldingEditor(initialHolding: Holding | undefined): HoldingEditor {
  const localization = useLocalization();
  const baseCurrency = useAppSelector(state => state.settings.baseCurrency);
  // Read once, so that saving or deleting does not change the form while it slides out.
  const [savedHolding] = useState(initialHolding);
  // Generated once, so that a repeated submit cannot create a second holding.
  const [holdingId] = useState(() => savedHolding?.id ?? uuid.v4());
  const savedAsset = savedHolding?.asset ?? null;
  const [asset, setAsset] = useState(savedAsset);

  const defaultCurrency = requiresReferenceTicker(baseCurrency) ? 'USDT' : baseCurrency;
  const formatField = (value: string | undefined): string =>
    value === undefined ? '' : localization.formatter.formatInput(value);
  const form = useForm({
    resolver: zodResolver(buildHoldingFormSchema(localization, asset?.kind === 'custom')),
    defaultValues: {
      name: savedAsset?.kind === 'custom' ? savedAsset.coin : '',
      amount: formatField(savedHolding?.amount),
      buyPrice: formatField(savedHolding?.buyPrice?.price),
      buyCurrency: savedHolding?.buyPrice?.currency ?? defaultCurrency,
      manualPrice: formatField(savedHolding?.manualPrice?.price),
      manualCurrency: savedHolding?.manualPrice?.currency ?? defaultCurrency,
    },
  });

  function selectAsset(selectedAsset: Asset): void {
    if (selectedAsset.kind === 'custom') {
      form.setValue('name', selectedAsset.coin || (asset?.coin ?? ''));
    } else if (selectedAsset.coin !== asset?.coin) {
      form.setValue('manualPrice', '');
    }
    setAsset(selectedAsset);
  }

  const hasAssetChanged = savedAsset !== null && asset !== savedAsset;
  const hasChanges = form.formState.isDirty || hasAssetChanged;
  return { savedHolding, holdingId, asset, selectAsset, form, hasChanges };
}
