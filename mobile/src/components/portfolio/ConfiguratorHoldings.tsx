import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BaseCurrency } from '../../domain/baseCurrency';
import type { Holding } from '../../domain/portfolio/holding';
import { selectValuation } from '../../store/portfolio/selectors';
import ActionButton from '../common/ActionButton';
import RowGroup from '../common/RowGroup';
import { useAppSelector } from '../hooks/storeHooks';
import FieldGroup from '../widgets/configurator/FieldGroup';
import HoldingFormModal from './HoldingFormModal';
import HoldingRow from './HoldingRow';

/** The configurator is one scroll view, which cannot contain a virtualized list. */
const PAGE_SIZE = 10;

/** A null `currency` is the base currency of the settings. */
type Props = { currency: BaseCurrency | null };

/** Lists, adds and edits holdings in the configurator of the portfolio widgets. */
export default function ConfiguratorHoldings(props: Props): ReactElement {
  const { t } = useTranslation();
  const { holdings, currency } = useAppSelector(state => selectValuation(state, props.currency));
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const [openForm, setOpenForm] = useState<{ holding?: Holding } | null>(null);
  return (
    <FieldGroup label={t('portfolio.holdings')} hint={t('portfolio.configurator.hint')}>
      {holdings.length > 0 && (
        <RowGroup>
          {holdings.slice(0, rowCount).map(valuation => (
            <HoldingRow
              key={valuation.holding.id}
              valuation={valuation}
              currency={currency}
              onPress={holding => setOpenForm({ holding })}
            />
          ))}
          {holdings.length > rowCount && (
            <ActionButton
              label={t('portfolio.configurator.showMore')}
              variant="text"
              onPress={() => setRowCount(rowCount + PAGE_SIZE)}
            />
          )}
        </RowGroup>
      )}
      <ActionButton
        icon={Plus}
        label={t('portfolio.addHolding')}
        variant="outlined"
        onPress={() => setOpenForm({})}
      />
      {openForm && <HoldingFormModal {...openForm} onClose={() => setOpenForm(null)} />}
    </FieldGroup>
  );
}
