import { DAY_MS, type ExchangeId } from '@goldwick/market-data';
import type { BackendClient } from '../../api/BackendClient';
import {
  buildFailureStatus,
  buildSuccessStatus,
  INITIAL_REQUEST_STATUS,
  isRequestDue,
} from '../../domain/listings/requestStatus';
import { clearRegistration, setRegistration } from '../../store/listings/pushRegistrationSlice';
import { selectWatchedExchanges } from '../../store/listings/selectors';
import { saveChange } from '../../store/persistence/saveChange';
import type { AppThunk } from '../../store/types';

/** Restores a registration that the backend has removed or lost. */
const RENEWAL_INTERVAL_MS = DAY_MS;

function sendRegistrationIfDue(
  backendClient: BackendClient,
  token: string,
  exchanges: ExchangeId[],
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const previous = getState().pushRegistration;
    const isUnchanged = token === previous.token && exchanges.join() === previous.exchanges.join();
    const status = isUnchanged ? previous.status : INITIAL_REQUEST_STATUS;
    const now = Date.now();
    if (!isRequestDue(status, RENEWAL_INTERVAL_MS, now)) {
      return;
    }

    // Saved as a failure first, so that a request interrupted by process death is repeated.
    const attempt = { token, exchanges, status: buildFailureStatus(status, now) };
    await dispatch(saveChange(setRegistration(attempt)));
    if (previous.token !== null && previous.token !== token) {
      // Needs no retry: the backend also removes a token that the push gateway rejects.
      await backendClient.unregisterDevice(previous.token).catch(() => undefined);
    }
    const isRegistering = exchanges.length > 0;
    try {
      await (isRegistering
        ? backendClient.registerDevice(token, exchanges)
        : backendClient.unregisterDevice(token));
    } catch {
      return;
    }
    const action = isRegistering
      ? setRegistration({ ...attempt, status: buildSuccessStatus(now) })
      : clearRegistration();
    await dispatch(saveChange(action));
  };
}

/** Makes the backend's registration match the toggles and the current push token. */
export function syncPushRegistration(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { backendClient, pushReceiver, taskCoordinator }) => {
    if (!backendClient || !pushReceiver) {
      return;
    }
    await taskCoordinator.runExclusive('pushRegistration', async () => {
      const exchanges = selectWatchedExchanges(getState());
      const token =
        exchanges.length > 0 ? await pushReceiver.getToken() : getState().pushRegistration.token;
      if (token !== null) {
        await dispatch(sendRegistrationIfDue(backendClient, token, exchanges));
      }
    });
  };
}
