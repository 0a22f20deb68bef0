import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import type { WidgetConfig } from '../../../domain/widgetConfig';
import { hasRequiredPairs } from '../../../domain/widgets/widgetStyles';
import { describeExchangeError } from '../../../i18n/describeExchangeError';
import { selectWidgetPairs } from '../../../store/widgets/selectors';
import NoticeBanner from '../../common/NoticeBanner';
import { useAppSelector } from '../../hooks/storeHooks';
import PriceStatusBanner from '../../prices/PriceStatusBanner';
import type { SymbolState } from './useExchangeSymbols';

type Props = { configs: WidgetConfig[]; symbolState: SymbolState; onRetry: () => void };

/** Says why the previews of `configs` have no pairs or no live prices. */
export default function PreviewStatusBanner({
  configs,
  symbolState,
  onRetry,
}: Props): ReactElement {
  const { t } = useTranslation();
  const pairs = useAppSelector(
    state => configs.flatMap(config => selectWidgetPairs(state, config)),
    shallowEqual,
  );
  const { exchange, errorKind, reloadSymbols } = symbolState;
  if (errorKind && !configs.every(hasRequiredPairs)) {
    return (
      <NoticeBanner
        icon={CloudOff}
        message={describeExchangeError(t, exchange, errorKind)}
        action={{ label: t('common.action.retry'), onPress: reloadSymbols }}
      />
    );
  }
  return <PriceStatusBanner pairs={pairs} onRetry={onRetry} />;
}
