import {
  extractPairRef,
  findDollarSymbol,
  getCandleCloseTime,
  type ExchangeId,
} from '@goldwick/market-data';
import type { Holding } from '../../mobile/src/domain/portfolio/holding';
import { formatSnapshotDate, type Snapshot } from '../../mobile/src/domain/portfolio/snapshot';
import { encodeSnapshot } from '../../mobile/src/domain/portfolio/snapshotRows';
import type { AppStore, AppThunk } from '../../mobile/src/store/types';
import { importBackup } from '../../mobile/src/tasks/backup/transferBackup';
import { callExchange } from '../../mobile/src/tasks/refresh/callExchange';
import { refreshFxRates } from '../../mobile/src/tasks/refresh/refreshFxRates';
import { loadSymbolsOrCached } from '../../mobile/src/tasks/refresh/symbolLists';

const HISTORY_DAY_COUNT = 366;

type Sample = { exchange: ExchangeId; coin: string; amount: number; buyPrice: number };
type LoadedSample = Sample & { holding: Holding; closesByDate: Map<string, number> };

const SAMPLES: Sample[] = [
  { exchange: 'binance', coin: 'BTC', amount: 0.5, buyPrice: 60_000 },
  { exchange: 'coinbase', coin: 'ETH', amount: 4.2, buyPrice: 3000 },
  { exchange: 'okx', coin: 'SOL', amount: 30, buyPrice: 180 },
  { exchange: 'bybit', coin: 'DOGE', amount: 12_000, buyPrice: 0.14 },
];

function loadSample(sample: Sample): AppThunk<Promise<LoadedSample | null>> {
  return async dispatch => {
    const { exchange, coin, amount, buyPrice } = sample;
    const symbols = await dispatch(loadSymbolsOrCached(exchange));
    const symbolInfo = findDollarSymbol(exchange, symbols, coin);
    if (!symbolInfo) {
      return null;
    }
    const candles = await dispatch(
      callExchange(exchange, source =>
        source.fetchCandles(symbolInfo.symbol, '1d', { limit: HISTORY_DAY_COUNT }),
      ),
    );
    const holding: Holding = {
      id: `sample-${coin}`,
      asset: { kind: 'market', coin, pair: extractPairRef({ ...symbolInfo, exchange }) },
      amount: String(amount),
      buyPrice: { price: String(buyPrice), currency: 'USDT' },
      manualPrice: null,
      createdAt: candles[0]?.openTime ?? Date.now(),
      updatedAt: Date.now(),
    };
    const closesByDate = new Map(
      candles.map(({ openTime, close }) => [
        formatSnapshotDate(getCandleCloseTime(openTime, '1d') - 1),
        close,
      ]),
    );
    return { ...sample, holding, closesByDate };
  };
}

function buildPastSnapshot(date: string, samples: LoadedSample[], eurPerUsd?: number): Snapshot {
  const findClose = (coin: string): number | undefined =>
    samples.find(sample => sample.coin === coin)?.closesByDate.get(date);
  const valueUsd = samples.reduce(
    (sum, item) => sum + item.amount * (findClose(item.coin) ?? 0),
    0,
  );
  const costUsd = samples.reduce((sum, item) => sum + item.amount * item.buyPrice, 0);
  return {
    date,
    valueUsd,
    pnlUsd: valueUsd - costUsd,
    missingPriceCount: 0,
    usdRates: {
      USD: 1,
      USDT: 1,
      USDC: 1,
      BTC: findClose('BTC'),
      ETH: findClose('ETH'),
      EUR: eurPerUsd && 1 / eurPerUsd,
    },
  };
}

/** Adds four holdings, and the snapshots that the past year's daily closes give them. */
export default async function seedPortfolio({ dispatch, getState }: AppStore): Promise<void> {
  await dispatch(refreshFxRates({}));
  const results = await Promise.all(SAMPLES.map(sample => dispatch(loadSample(sample))));
  const samples = results.filter(sample => sample !== null);
  const { conversion, settings } = getState();
  const snapshots = [...(samples[0]?.closesByDate.keys() ?? [])]
    .filter(date => date < formatSnapshotDate(Date.now()))
    .map(date => encodeSnapshot(buildPastSnapshot(date, samples, conversion.fx?.rates.EUR)));
  const holdings = samples.map(sample => sample.holding);
  await dispatch(
    importBackup({
      holdings,
      snapshots,
      settings,
      alerts: [],
      watchlist: [],
      listingExchanges: [],
    }),
  );
}
