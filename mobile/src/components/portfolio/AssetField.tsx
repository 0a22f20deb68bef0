import { useState, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import type { Asset } from '../../domain/portfolio/holding';
import { selectPriceState } from '../../store/core/selectors';
import Card from '../common/Card';
import ModalWindow from '../common/ModalWindow';
import { useAppSelector, useLocalization } from '../hooks/storeHooks';
import AssetRow from './AssetRow';
import CoinPicker from './CoinPicker';
import { describePriceSource } from './describePriceSource';

type Props = {
  asset: Asset;
  /** The name being typed, for a custom asset. */
  coin: string;
  onSelect: (asset: Asset) => void;
};

export default function AssetField({ asset, coin, onSelect }: Props): ReactElement {
  const { t, formatter } = useLocalization();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const priceState = useAppSelector(
    state => (asset.kind === 'market' ? selectPriceState(state, asset.pair) : null),
    shallowEqual,
  );
  const closePicker = (): void => setIsPickerOpen(false);

  const details = [describePriceSource(t, asset)];
  if (priceState?.isUnavailable) {
    details.push(t('common.pairUnavailable'));
  } else if (priceState?.ticker) {
    const { lastPrice, priceDecimals, quote } = priceState.ticker;
    details.push(`${formatter.formatExact(lastPrice, priceDecimals)} ${quote}`);
  }

  return (
    <Card variant="rows">
      <AssetRow
        coin={coin || t('portfolio.form.name')}
        subtitle={details.join(' · ')}
        accessibilityHint={t('portfolio.form.changeAsset', { coin })}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <ModalWindow animation="slide" onClose={closePicker}>
          <CoinPicker
            onSelect={selectedAsset => {
              closePicker();
              onSelect(selectedAsset);
            }}
            onClose={closePicker}
          />
        </ModalWindow>
      )}
    </Card>
  );
}
