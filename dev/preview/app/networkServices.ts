import { buildExchangeRecord, createMarketSource, MarketSourceError } from '@goldwick/market-data';
import { createBackendClient } from '../../../mobile/src/api/createBackendClient';
import type { AppServices } from '../../../mobile/src/platform/AppServices';
import { getExchangeBaseUrl } from '../../simulator/SimulatorControls';
import type { PreviewHost } from '../host/PreviewHost';

/** The real clients, pointed at loopback, with every request failing in airplane mode. */
export function createNetworkServices(
  host: PreviewHost,
): Pick<AppServices, 'marketSources' | 'backendClient'> {
  function requireNetwork<Values extends unknown[], Result>(
    sendRequest: (...values: Values) => Promise<Result>,
  ): typeof sendRequest {
    return (...values) =>
      host.device.isOnline
        ? sendRequest(...values)
        : Promise.reject(new MarketSourceError('network', 'The simulated device is offline'));
  }

  const client = createBackendClient(host.backendUrl);
  return {
    marketSources: buildExchangeRecord(exchange => {
      const source = createMarketSource(exchange, {
        baseUrl: getExchangeBaseUrl(host.simulatorUrl, exchange),
      });
      return {
        fetchSymbols: requireNetwork(source.fetchSymbols.bind(source)),
        fetchTickers: requireNetwork(source.fetchTickers.bind(source)),
        fetchCandles: requireNetwork(source.fetchCandles.bind(source)),
        requiresFullList: source.requiresFullList.bind(source),
      };
    }),
    backendClient: {
      fetchSentiment: requireNetwork(client.fetchSentiment),
      fetchFxRates: requireNetwork(client.fetchFxRates),
      fetchNews: requireNetwork(client.fetchNews),
      fetchListings: requireNetwork(client.fetchListings),
      registerDevice: requireNetwork(client.registerDevice),
      unregisterDevice: requireNetwork(client.unregisterDevice),
    },
  };
}
