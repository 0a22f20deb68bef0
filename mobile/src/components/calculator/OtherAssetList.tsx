import type Big from 'big.js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  listOtherAssets,
  type AssetSelection,
  type CalculatorAsset,
} from '../../domain/calculator/selection';
import { getConversionRate } from '../../domain/prices/conversion';
import { selectConversionData } from '../../store/core/selectors';
import FocusPressable from '../common/FocusPressable';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import SectionHeading from '../common/SectionHeading';
import SkeletonRows from '../common/SkeletonRows';
import ThemedText from '../common/ThemedText';
import { useAppSelector, useFormatter } from '../hooks/storeHooks';
import AssetLogo from '../prices/AssetLogo';
import { findAssetName } from '../prices/findAssetName';
import { formatResult } from './formatResult';

const LONG_RESULT_LENGTH = 18;

type Props = {
  selection: AssetSelection;
  amount: Big | null;
  isLoading: boolean;
  onSelect: (asset: CalculatorAsset) => void;
};

/** The amount in common assets. An asset without a rate is omitted. */
export default function OtherAssetList({
  selection,
  amount,
  isLoading,
  onSelect,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const data = useAppSelector(selectConversionData);
  const assets = listOtherAssets(selection);
  const rows = assets.flatMap(asset => {
    const rate = getConversionRate(selection.from.asset, asset, data);
    return rate ? { asset, resultText: formatResult(formatter, amount, rate, asset) } : [];
  });

  if (rows.length === 0 && !isLoading) {
    return null;
  }
  // A long result does not fit beside the name, so it takes the name's line.
  const hasLongResult = rows.some(row => row.resultText.length > LONG_RESULT_LENGTH);
  return (
    <>
      <SectionHeading title={t('calculator.otherAssets')} />
      {rows.length === 0 ? (
        <SkeletonRows rowCount={assets.length} />
      ) : (
        <RowGroup>
          {rows.map(({ asset, resultText }) => (
            <FocusPressable
              key={asset}
              aria-label={`${resultText} ${asset}`}
              accessibilityHint={t('calculator.toAsset', { asset })}
              onPress={() => onSelect({ asset })}
            >
              <ListRow
                title={asset}
                subtitle={hasLongResult ? resultText : findAssetName(t, asset)}
                leading={<AssetLogo asset={asset} />}
              >
                {!hasLongResult && (
                  <ThemedText weight="medium" align="right" style={styles.result}>
                    {resultText}
                  </ThemedText>
                )}
              </ListRow>
            </FocusPressable>
          ))}
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  result: { maxWidth: '60%' },
});
