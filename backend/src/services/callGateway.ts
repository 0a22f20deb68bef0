import { SECOND_MS } from '@goldwick/market-data';
import { describeError } from '../describeError';
import { enforceTimeout } from '../enforceTimeout';

const GATEWAY_TIMEOUT_MS = 10 * SECOND_MS;

/** Limits the duration of `call`, and removes `token` from its error so that no log holds it. */
export async function callGateway<Result>(
  token: string,
  call: () => Promise<Result>,
): Promise<Result> {
  try {
    return await enforceTimeout(call(), GATEWAY_TIMEOUT_MS, 'The push gateway call');
  } catch (error) {
    const message = describeError(error)
      .replaceAll(token, '[token]')
      .replaceAll(encodeURIComponent(token), '[token]');
    throw new Error(message);
  }
}
