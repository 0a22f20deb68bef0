import { isDeepStrictEqual } from 'node:util';
import { EXCHANGE_IDS, type ExchangeId } from '@goldwick/market-data';
import type { MemoryStorage } from '../../dev/device/MemoryStorage';
import type { AlertDraft } from '../../mobile/src/domain/alerts/priceAlert';
import type { Holding } from '../../mobile/src/domain/portfolio/holding';
import { DEFAULT_SETTINGS } from '../../mobile/src/domain/settings';
import type { WidgetConfig } from '../../mobile/src/domain/widgetConfig';
import { readStoredState } from '../../mobile/src/store/persistence/readStoredState';
import type { SoakReport } from './SoakReport';

/** Everything whose save the app confirmed, kept outside the app. */
export class UserData {
  readonly alerts = new Map<string, AlertDraft>();
  readonly holdings = new Map<string, Holding>();
  readonly widgetConfigs: WidgetConfig[] = [];
  readonly watchedExchanges = new Set<ExchangeId>();
  readonly settings = { ...DEFAULT_SETTINGS };
  private snapshotCount = 0;

  /** Compares with what a new process would read. */
  async checkStoredData(storage: MemoryStorage, report: SoakReport) {
    const state = await readStoredState(storage);
    const storedData = {
      alerts: new Map(
        state.alerts?.map(({ id, pair, condition, target, notify }) => [
          id,
          { id, pair, condition, target, notify },
        ]),
      ),
      holdings: new Map(state.holdings?.map(holding => [holding.id, holding])),
      widgetConfigs: state.widgets?.configs,
      watchedExchanges: new Set(
        EXCHANGE_IDS.filter(exchange => state.listings?.watches[exchange].enabledAt),
      ),
      settings: state.settings,
    };
    for (const [name, storedValue] of Object.entries(storedData)) {
      if (!isDeepStrictEqual(storedValue, this[name])) {
        report.addViolation('lost_data', `stored ${name} differ from the confirmed saves`);
      }
    }
    if (state.storageReport?.length) {
      report.addViolation('lost_data', `corrupt values: ${JSON.stringify(state.storageReport)}`);
    }
    const snapshotCount = state.snapshots?.rows.length ?? 0;
    if (snapshotCount < this.snapshotCount) {
      report.addViolation(
        'lost_data',
        `${snapshotCount} of ${this.snapshotCount} snapshots remain`,
      );
    }
    this.snapshotCount = snapshotCount;
  }
}
