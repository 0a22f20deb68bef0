import type { PairRef } from '@goldwick/market-data';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../common/Card';
import PairPicker from '../../pairPicker/PairPicker';
import FieldGroup from './FieldGroup';
import PairRow from './PairRow';

type Props = { pair: PairRef; onChange: (pair: PairRef) => void };

export default function SinglePairField({ pair, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <FieldGroup label={t('configurator.data.pair')}>
      <Card variant="rows">
        <PairRow pair={pair} onPress={() => setIsPicking(true)} />
      </Card>
      {isPicking && (
        <PairPicker
          initialExchange={pair.exchange}
          onSelect={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </FieldGroup>
  );
}
