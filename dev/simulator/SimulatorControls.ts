import type { ExchangeId } from '@goldwick/market-data';

export const SIMULATED_FAILURES = [
  'server',
  'timeout',
  'rateLimited',
  'regionBlocked',
  'htmlBody',
  'truncatedBody',
] as const;
export type SimulatedFailure = (typeof SIMULATED_FAILURES)[number];

/** What tests, benchmarks and the launcher can change in the simulated market. */
export interface SimulatorControls {
  /** Holds `coin` at `usdPrice` on every exchange from now on; null lets it move again. */
  setPrice(coin: string, usdPrice: number | null): void;
  /** The exchanges' clock is `Date.now() + offsetMs`. */
  setClockOffset(offsetMs: number): void;
  setFailure(exchange: ExchangeId, failure: SimulatedFailure | null): void;
  /** Starts or resumes trading `coin` against the exchange's main dollar quote, `ageMs` ago. */
  listToken(exchange: ExchangeId, coin: string, ageMs?: number): void;
  delistToken(exchange: ExchangeId, coin: string): void;
}

export function getExchangeBaseUrl(simulatorUrl: string, exchange: ExchangeId): string {
  return `${simulatorUrl}/${exchange}`;
}

/** Calls a control of the simulator at `simulatorUrl` from another process. */
export async function callSimulatorControl<Name extends keyof SimulatorControls>(
  simulatorUrl: string,
  name: Name,
  ...parameters: Parameters<SimulatorControls[Name]>
): Promise<void> {
  const response = await fetch(`${simulatorUrl}/control/${name}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(parameters),
  });
  if (!response.ok) {
    throw new Error(`Simulator control ${name} returned HTTP ${response.status}`);
  }
}
