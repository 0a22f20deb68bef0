import {
  EXCHANGE_IDS,
  extractPairRef,
  findDollarSymbol,
  type ExchangeId,
  type PairRef,
} from '@goldwick/market-data';
import { NOTIFY_MODES, type AlertDraft } from '../../mobile/src/domain/alerts/priceAlert';
import type { Holding } from '../../mobile/src/domain/portfolio/holding';
import type { Settings } from '../../mobile/src/domain/settings';
import { WIDGET_STYLES } from '../../mobile/src/domain/widgetConfig';
import { deleteAlerts, disableAlert } from '../../mobile/src/store/alerts/alertsSlice';
import { updateSettings } from '../../mobile/src/store/core/settingsSlice';
import { saveChange } from '../../mobile/src/store/persistence/saveChange';
import { upsertHolding } from '../../mobile/src/store/portfolio/holdingsSlice';
import type { AppThunk } from '../../mobile/src/store/types';
import { upsertWidgetConfig } from '../../mobile/src/store/widgets/widgetsSlice';
import { armAlert } from '../../mobile/src/tasks/alerts/armAlerts';
import { setListingWatch } from '../../mobile/src/tasks/listings/listingCommands';
import { runRefreshCycle } from '../../mobile/src/tasks/refresh/runRefreshCycle';
import { loadSymbols } from '../../mobile/src/tasks/refresh/symbolLists';
import { buildDraftConfig, createWidgetDraft } from '../../mobile/src/widgets/widgetDrafts';
import type { AlertOracle } from './AlertOracle';
import type { Sampler } from './Sampler';
import { QUIET_HOURS, type SoakClock } from './SoakClock';
import type { SoakMarket } from './SoakMarket';
import { isSimulatedWriteFailure, type SoakPhone } from './SoakPhone';
import { UserData } from './UserData';

const COINS = ['BTC', 'ETH', 'SOL', 'XRP', 'DOGE', 'PEPE', 'LINK'];
const WIDGET_COUNT = 20;
const ALERT_IDS = Array.from({ length: 100 }, (_, index) => `alert-${index}`);
const HOLDING_IDS = Array.from({ length: 50 }, (_, index) => `holding-${index}`);

/** Their listing toggles stay on for the whole run. */
export const WATCHED_EXCHANGES: ExchangeId[] = ['binance', 'kraken'];

/** Dispatches what the screens dispatch, and records each confirmed save in `savedData`. */
export class SoakUser {
  readonly savedData = new UserData();
  readonly pairs: PairRef[] = [];

  constructor(
    private readonly phone: SoakPhone,
    private readonly market: SoakMarket,
    private readonly clock: SoakClock,
    private readonly alertOracle: AlertOracle,
    private readonly sampler: Sampler,
  ) {}

  async setUpApp() {
    await this.saveSettings({ defaultExchange: 'binance', quietHours: QUIET_HOURS });
    for (const exchange of EXCHANGE_IDS) {
      const symbols = await this.dispatchThunk(loadSymbols(exchange));
      const coinSymbols = COINS.map(coin => findDollarSymbol(exchange, symbols, coin));
      this.pairs.push(...coinSymbols.map(symbol => extractPairRef({ ...symbol, exchange })));
    }
    for (let widgetIndex = 0; widgetIndex < WIDGET_COUNT; widgetIndex += 1) {
      await this.placeWidget(widgetIndex);
    }
    for (const holdingId of HOLDING_IDS) {
      await this.saveHolding(holdingId);
    }
    for (const exchange of WATCHED_EXCHANGES) {
      await this.toggleListingWatch(exchange);
    }
    await this.armIdleAlerts();
  }

  /** Arms every alert that has fired, is disabled or was deleted. */
  armIdleAlerts() {
    return this.armAlerts(ALERT_IDS.filter(id => !this.alertOracle.isWaiting(id)));
  }

  /** Disables one alert, deletes another and gives ten a new target. */
  async changeAlerts() {
    const [disabledId, deletedId, ...otherIds] = this.sampler.shuffleItems(ALERT_IDS);
    await this.armAlerts(otherIds.slice(0, 10));
    if (await this.trySave(saveChange(disableAlert(disabledId)))) {
      this.alertOracle.recordDisarming(disabledId);
    }
    if (await this.trySave(saveChange(deleteAlerts([deletedId])))) {
      this.alertOracle.recordDisarming(deletedId);
      this.savedData.alerts.delete(deletedId);
    }
  }

  async saveHolding(id = this.sampler.sampleItem(HOLDING_IDS)) {
    const pair = this.sampler.sampleItem(this.pairs);
    const holding: Holding = {
      id,
      asset: { kind: 'market', coin: pair.base, pair },
      amount: (this.sampler.sampleInteger(100, 900) / this.getTruePrice(pair)).toFixed(6),
      buyPrice: { price: this.getTruePrice(pair).toFixed(pair.priceDecimals), currency: 'USDT' },
      manualPrice: null,
      createdAt: Date.now(),
      updatedAt: Date.now(),
    };
    if (await this.trySave(saveChange(upsertHolding(holding)))) {
      this.savedData.holdings.set(id, holding);
    }
  }

  async saveSettings(settings: Partial<Settings>) {
    if (await this.trySave(saveChange(updateSettings(settings)))) {
      Object.assign(this.savedData.settings, settings);
    }
  }

  async toggleListingWatch(exchange: ExchangeId) {
    const { watchedExchanges } = this.savedData;
    const isEnabled = !watchedExchanges.has(exchange);
    if (!(await this.trySave(setListingWatch(exchange, isEnabled)))) {
      return;
    }
    if (isEnabled) {
      watchedExchanges.add(exchange);
    } else {
      watchedExchanges.delete(exchange);
    }
  }

  /** Requests the prices first, as the form does, and saves whether or not they arrive. */
  private async armAlerts(alertIds: string[]) {
    const drafts = alertIds.map(id => this.sampleAlert(id));
    await this.dispatchThunk(runRefreshCycle({ priceOnlyPairs: drafts.map(draft => draft.pair) }));
    for (const draft of drafts) {
      if (await this.trySave(armAlert(draft))) {
        this.alertOracle.recordArming(draft);
        this.savedData.alerts.set(draft.id, draft);
      }
    }
  }

  /** The target is 0.05% to 2.5% from the price. */
  private sampleAlert(id: string): AlertDraft {
    const pair = this.sampler.sampleItem(this.pairs);
    const sign = this.sampler.sampleItem([1, -1]);
    const target =
      this.getTruePrice(pair) * (1 + (sign * this.sampler.sampleInteger(5, 250)) / 10_000);
    return {
      id,
      pair,
      condition: sign > 0 ? 'above' : 'below',
      target: target.toFixed(pair.priceDecimals),
      notify: this.sampler.sampleItem(NOTIFY_MODES),
    };
  }

  private async placeWidget(widgetIndex: number) {
    const style = WIDGET_STYLES[widgetIndex % WIDGET_STYLES.length];
    const exchange = EXCHANGE_IDS[widgetIndex % EXCHANGE_IDS.length];
    const pairs = this.sampler.shuffleItems(this.pairs.filter(pair => pair.exchange === exchange));
    const draft = createWidgetDraft(style, this.phone.device.widgetHost.addWidget(style));
    const config = buildDraftConfig({ ...draft, pairs }, { exchange, symbols: pairs });
    await this.dispatchThunk(saveChange(upsertWidgetConfig(config)));
    this.savedData.widgetConfigs.push(config);
  }

  private getTruePrice(pair: PairRef) {
    return this.market.summarizePrices(pair, this.clock.trueTime, this.clock.trueTime).close;
  }

  private async dispatchThunk<Result>(thunk: AppThunk<Promise<Result>>) {
    return (await this.phone.getStore()).dispatch(thunk);
  }

  /** Resolves to false when the app reports a failed write. */
  private async trySave(thunk: AppThunk<Promise<void>>) {
    try {
      await this.dispatchThunk(thunk);
      return true;
    } catch (error) {
      if (isSimulatedWriteFailure(error)) {
        return false;
      }
      throw error;
    }
  }
}
