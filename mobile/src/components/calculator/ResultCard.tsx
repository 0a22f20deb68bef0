import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, textStyles } from '../../theme';
import AccessibleView from '../common/AccessibleView';
import Card from '../common/Card';
import Skeleton from '../common/Skeleton';
import ThemedText from '../common/ThemedText';
import { useFittedFontSize } from '../hooks/useFittedFontSize';
import { findAssetName } from '../prices/findAssetName';
import AssetSelectorRow from './AssetSelectorRow';

type Props = {
  asset: string;
  /** Null when the rate is unknown. */
  resultText: string | null;
  isLoading: boolean;
  onPressAsset: () => void;
};

export default function ResultCard({
  asset,
  resultText,
  isLoading,
  onPressAsset,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { fontSize, onLayout } = useFittedFontSize(resultText ?? '');

  function renderResult(): ReactElement {
    if (resultText !== null) {
      return (
        <ThemedText
          aria-label={`${resultText} ${asset}`}
          variant="displayLarge"
          color="accent"
          style={{ fontSize }}
        >
          {resultText}
        </ThemedText>
      );
    }
    if (isLoading) {
      return (
        <AccessibleView role="progressbar" aria-label={t('common.loading')}>
          <Skeleton width="60%" height={textStyles.displayLarge.fontSize} />
        </AccessibleView>
      );
    }
    return (
      <ThemedText variant="titleLarge" color="textSecondary">
        {t('calculator.rate.unavailable')}
      </ThemedText>
    );
  }

  return (
    <Card variant="headline">
      <AssetSelectorRow
        title={t('calculator.result')}
        asset={asset}
        buttonLabel={t('calculator.toAsset', { asset })}
        onPress={onPressAsset}
      />
      <View onLayout={onLayout} style={styles.result}>
        {renderResult()}
      </View>
      <ThemedText variant="labelMedium" color="textSecondary">
        {findAssetName(t, asset) ?? asset}
      </ThemedText>
    </Card>
  );
}

const styles = StyleSheet.create({
  result: { justifyContent: 'center', minHeight: sizes.control },
});
