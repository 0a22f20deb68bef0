import { exchangeIdSchema } from '@goldwick/market-data';
import { z } from 'zod';

const COMMON_ASSETS = ['USD', 'EUR', 'BTC', 'ETH', 'GBP', 'JPY'];
const OTHER_ASSET_COUNT = 4;

const calculatorAssetSchema = z.object({
  asset: z.string().min(1),
  /** The exchange on which a coin was chosen. */
  exchange: exchangeIdSchema.optional(),
});
export type CalculatorAsset = z.infer<typeof calculatorAssetSchema>;

export const assetSelectionSchema = z.object({
  from: calculatorAssetSchema,
  to: calculatorAssetSchema,
});
export type AssetSelection = z.infer<typeof assetSelectionSchema>;
export type ConversionSide = keyof AssetSelection;

export const DEFAULT_SELECTION: AssetSelection = { from: { asset: 'BTC' }, to: { asset: 'USD' } };

export function swapAssets({ from, to }: AssetSelection): AssetSelection {
  return { from: to, to: from };
}

/** Choosing the asset of the opposite side swaps the sides, so that they always differ. */
export function replaceAsset(
  selection: AssetSelection,
  side: ConversionSide,
  newAsset: CalculatorAsset,
): AssetSelection {
  const oppositeSide = side === 'from' ? 'to' : 'from';
  const isSwap = selection[oppositeSide].asset === newAsset.asset;
  return { ...(isSwap ? swapAssets(selection) : selection), [side]: newAsset };
}

/** Returns the assets in which the amount is shown besides the selected one. */
export function listOtherAssets({ from, to }: AssetSelection): string[] {
  return COMMON_ASSETS.filter(asset => asset !== from.asset && asset !== to.asset).slice(
    0,
    OTHER_ASSET_COUNT,
  );
}
