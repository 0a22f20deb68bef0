import type { ExchangeId, PairRef } from '@goldwick/market-data';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPairName } from '../../../domain/pairs/formatPairName';
import { MAX_MULTI_COIN_PAIR_COUNT, MIN_MULTI_COIN_PAIR_COUNT } from '../../../domain/widgetConfig';
import ActionButton from '../../common/ActionButton';
import CircleButton from '../../common/CircleButton';
import RowGroup from '../../common/RowGroup';
import { useSnackbar } from '../../hooks/useSnackbar';
import PairPicker from '../../pairPicker/PairPicker';
import FieldGroup from './FieldGroup';
import PairRow from './PairRow';

type Props = { exchange: ExchangeId; pairs: PairRef[]; onChange: (pairs: PairRef[]) => void };

export default function PairListField({ exchange, pairs, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  // `pairs.length` appends a pair.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  function setPair(index: number, newPair: PairRef): void {
    const existingIndex = pairs.findIndex(pair => pair.symbol === newPair.symbol);
    if (existingIndex === -1) {
      onChange([...pairs.slice(0, index), newPair, ...pairs.slice(index + 1)]);
    } else if (existingIndex !== index) {
      showSnackbar({
        text: t('configurator.data.duplicatePair', { pair: formatPairName(newPair) }),
      });
    }
  }

  function movePairUp(index: number): void {
    const reorderedPairs = [...pairs];
    reorderedPairs.splice(index - 1, 0, ...reorderedPairs.splice(index, 1));
    onChange(reorderedPairs);
  }

  return (
    <FieldGroup
      label={t('configurator.data.pairs', {
        current: pairs.length,
        max: MAX_MULTI_COIN_PAIR_COUNT,
      })}
    >
      <RowGroup>
        {pairs.map((pair, index) => (
          <PairRow key={pair.symbol} pair={pair} onPress={() => setEditedIndex(index)}>
            {index > 0 && (
              <CircleButton
                icon={ArrowUp}
                label={t('configurator.data.movePairUp', { pair: formatPairName(pair) })}
                color="textSecondary"
                isBorderless
                onPress={() => movePairUp(index)}
              />
            )}
            <CircleButton
              icon={X}
              label={t('configurator.data.removePair', { pair: formatPairName(pair) })}
              color="textSecondary"
              isBorderless
              isDisabled={pairs.length <= MIN_MULTI_COIN_PAIR_COUNT}
              onPress={() => onChange(pairs.filter(otherPair => otherPair !== pair))}
            />
          </PairRow>
        ))}
        {pairs.length < MAX_MULTI_COIN_PAIR_COUNT && (
          <ActionButton
            label={t('configurator.data.addPair')}
            variant="text"
            icon={Plus}
            onPress={() => setEditedIndex(pairs.length)}
          />
        )}
      </RowGroup>
      {editedIndex !== null && (
        <PairPicker
          initialExchange={exchange}
          isExchangeLocked
          onSelect={pair => setPair(editedIndex, pair)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </FieldGroup>
  );
}
