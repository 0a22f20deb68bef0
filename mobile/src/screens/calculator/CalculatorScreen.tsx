import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import AmountCard from '../../components/calculator/AmountCard';
import AmountShortcuts from '../../components/calculator/AmountShortcuts';
import AssetPicker from '../../components/calculator/AssetPicker';
import { formatResult } from '../../components/calculator/formatResult';
import OtherAssetList from '../../components/calculator/OtherAssetList';
import { parseAmountInput } from '../../components/calculator/parseAmountInput';
import RateCard from '../../components/calculator/RateCard';
import ResultCard from '../../components/calculator/ResultCard';
import SwapButton from '../../components/calculator/SwapButton';
import { useRatePolling } from '../../components/calculator/useRatePolling';
import CircleButton from '../../components/common/CircleButton';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScreenLayout from '../../components/common/ScreenLayout';
import ScreenScrollView from '../../components/common/ScreenScrollView';
import { useAppDispatch, useAppSelector, useLocalization } from '../../components/hooks/storeHooks';
import { useHasTwoColumns } from '../../components/hooks/useHasTwoColumns';
import { usePullToRefresh } from '../../components/hooks/usePullToRefresh';
import DepegBanners from '../../components/prices/DepegBanners';
import PriceStatusBanner from '../../components/prices/PriceStatusBanner';
import StaleFxBanner from '../../components/prices/StaleFxBanner';
import type { StackScreenProps } from '../../config/routes';
import {
  replaceAsset,
  swapAssets,
  type CalculatorAsset,
  type ConversionSide,
} from '../../domain/calculator/selection';
import { getConversionRate } from '../../domain/prices/conversion';
import { useServices } from '../../platform/ServicesContext';
import { selectReferencePairs } from '../../store/calculator/selectors';
import { selectConversionData } from '../../store/core/selectors';
import { saveAssetSelection } from '../../tasks/calculator/saveAssetSelection';
import { space } from '../../theme';

export default function CalculatorScreen({
  navigation,
}: StackScreenProps<'Calculator'>): ReactElement {
  const dispatch = useAppDispatch();
  const localization = useLocalization();
  const { t, formatter } = localization;
  const { isTv } = useServices().device;
  const hasTwoColumns = useHasTwoColumns();
  const [amountText, setAmountText] = useState('1');
  const [pickerSide, setPickerSide] = useState<ConversionSide | null>(null);
  const selection = useAppSelector(state => state.calculator);
  const conversionData = useAppSelector(selectConversionData);
  const { assets, isLoading, hasRefreshed, refreshRates } = useRatePolling(selection);
  const pairs = useAppSelector(state => selectReferencePairs(state, assets), shallowEqual);
  const refreshControl = usePullToRefresh(refreshRates);

  const fromAsset = selection.from.asset;
  const toAsset = selection.to.asset;
  const input = parseAmountInput(amountText, localization);
  const rate = getConversionRate(fromAsset, toAsset, conversionData);
  const columnStyle = [styles.stack, hasTwoColumns && styles.column];

  function saveAsset(side: ConversionSide, asset: CalculatorAsset): void {
    void dispatch(saveAssetSelection(replaceAsset(selection, side, asset)));
  }

  return (
    <ScreenLayout isFullWidth={hasTwoColumns}>
      <ScreenHeader title={t('calculator.title')} onBack={navigation.goBack}>
        {isTv && (
          <CircleButton
            icon={RefreshCw}
            label={t('common.action.refresh')}
            onPress={refreshRates}
          />
        )}
      </ScreenHeader>
      <ScreenScrollView refreshControl={refreshControl}>
        {hasRefreshed && <PriceStatusBanner pairs={pairs} onRetry={refreshRates} />}
        <View style={hasTwoColumns ? styles.columns : styles.stack}>
          <View style={columnStyle}>
            <View>
              <AmountCard
                asset={fromAsset}
                input={input}
                onChangeText={setAmountText}
                onPressAsset={() => setPickerSide('from')}
              />
              <SwapButton onPress={() => dispatch(saveAssetSelection(swapAssets(selection)))} />
              <ResultCard
                asset={toAsset}
                resultText={rate && formatResult(formatter, input.amount, rate, toAsset)}
                isLoading={isLoading}
                onPressAsset={() => setPickerSide('to')}
              />
            </View>
            <AmountShortcuts asset={fromAsset} amount={input.amount} onSelect={setAmountText} />
          </View>
          <View style={columnStyle}>
            {hasRefreshed && <StaleFxBanner onRetry={refreshRates} />}
            <DepegBanners assets={[...assets, ...pairs.map(pair => pair.quote)]} />
            <RateCard
              fromAsset={fromAsset}
              toAsset={toAsset}
              isLoading={isLoading}
              onRetry={refreshRates}
            />
            <OtherAssetList
              selection={selection}
              amount={input.amount}
              isLoading={isLoading}
              onSelect={asset => saveAsset('to', asset)}
            />
          </View>
        </View>
      </ScreenScrollView>
      {pickerSide !== null && (
        <AssetPicker
          title={t(`calculator.picker.${pickerSide}Title`)}
          selectedAsset={selection[pickerSide]}
          onSelect={asset => saveAsset(pickerSide, asset)}
          onClose={() => setPickerSide(null)}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.x3 },
  columns: { flexDirection: 'row', gap: space.gutter },
  column: { flex: 1 },
});
