import { EXCHANGE_NAMES, TIMEFRAMES } from '@goldwick/market-data';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BASE_CURRENCIES } from '../../../domain/baseCurrency';
import { widgetConfigSchema, type WidgetConfig } from '../../../domain/widgetConfig';
import { listUnlistedCoins } from '../../../domain/widgets/resolveWidgetPairs';
import {
  hasRequiredPairs,
  isPortfolioStyle,
  PAIR_COUNT_LIMITS,
} from '../../../domain/widgets/widgetStyles';
import NoticeBanner from '../../common/NoticeBanner';
import SkeletonRows from '../../common/SkeletonRows';
import { useAppSelector } from '../../hooks/storeHooks';
import ConfiguratorHoldings from '../../portfolio/ConfiguratorHoldings';
import { EXCHANGE_OPTIONS } from '../../prices/exchangeOptions';
import type { SymbolState } from '../preview/useExchangeSymbols';
import ChipField from './ChipField';
import PairListField from './PairListField';
import SinglePairField from './SinglePairField';
import type { DraftEditor } from './useWidgetDraft';

const CHART_TYPES = widgetConfigSchema.shape.chartType.options;

type Props = { editor: DraftEditor; symbolState: SymbolState; config: WidgetConfig };

export default function DataTab({ editor, symbolState, config }: Props): ReactElement {
  const { t } = useTranslation();
  const portfolioCurrency = useAppSelector(state => state.settings.baseCurrency);
  const { draft, updateDraft } = editor;
  const { style, exchange, pairs } = config;
  const [firstPair] = pairs;
  const unlistedCoins = listUnlistedCoins(style, draft.pairs, symbolState);
  const isLoadingPairs = !hasRequiredPairs(config) && symbolState.errorKind === null;
  return (
    <>
      {isPortfolioStyle(style) && <ConfiguratorHoldings currency={draft.baseCurrency} />}
      {!isPortfolioStyle(style) && (
        <ChipField
          label={t('configurator.data.exchange')}
          hint={style === 'topVolume' ? t('configurator.style.topVolume.description') : undefined}
          options={EXCHANGE_OPTIONS}
          selectedValue={exchange}
          onSelect={value => updateDraft({ exchange: value })}
          columnCount={3}
        />
      )}
      {unlistedCoins.length > 0 && (
        <NoticeBanner
          icon={Info}
          message={t('configurator.data.unlistedCoins', {
            exchange: EXCHANGE_NAMES[exchange],
            coins: unlistedCoins.join(', '),
          })}
        />
      )}
      {style === 'multiCoin' && firstPair && (
        <PairListField
          exchange={exchange}
          pairs={pairs}
          onChange={newPairs => updateDraft({ exchange, pairs: newPairs })}
        />
      )}
      {style !== 'multiCoin' && firstPair && (
        <SinglePairField
          pair={firstPair}
          onChange={pair =>
            updateDraft({ exchange: pair.exchange, pairs: [pair, ...draft.pairs.slice(1)] })
          }
        />
      )}
      {isLoadingPairs && <SkeletonRows rowCount={PAIR_COUNT_LIMITS[style].defaultCount} />}
      {style === 'large' && (
        <>
          <ChipField
            label={t('configurator.data.chartType')}
            options={CHART_TYPES.map(value => ({ value, label: t(`configurator.data.${value}`) }))}
            selectedValue={draft.chartType}
            onSelect={chartType => updateDraft({ chartType })}
          />
          <ChipField
            label={t('configurator.data.timeframe')}
            hint={t('configurator.data.timeframeHint')}
            options={TIMEFRAMES.map(value => ({
              value,
              label: t(`charts.timeframe.short.${value}`),
              accessibilityLabel: t(`charts.timeframe.long.${value}`),
            }))}
            selectedValue={draft.timeframe}
            onSelect={timeframe => updateDraft({ timeframe })}
            columnCount={4}
          />
        </>
      )}
      <ChipField
        label={t('configurator.data.currency')}
        hint={
          isPortfolioStyle(style)
            ? t('configurator.data.portfolioCurrencyHint', { currency: portfolioCurrency })
            : t('configurator.data.pairCurrencyHint')
        }
        options={[
          { value: null, label: t('configurator.data.automaticCurrency') },
          ...BASE_CURRENCIES.map(value => ({ value, label: value })),
        ]}
        selectedValue={draft.baseCurrency}
        onSelect={baseCurrency => updateDraft({ baseCurrency })}
        columnCount={4}
      />
    </>
  );
}
