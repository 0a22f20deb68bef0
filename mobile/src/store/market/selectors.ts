import type { ExchangeId } from '@goldwick/market-data';
import { selectDefaultExchange } from '../core/selectors';
import type { RootState } from '../types';

export function selectDashboardExchange(state: RootState): ExchangeId {
  return state.dashboard.selectedExchange ?? selectDefaultExchange(state);
}
