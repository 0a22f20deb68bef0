import { SECOND_MS } from '@goldwick/market-data';
import axios from 'axios';
import type { PushReceiver } from '../../mobile/src/platform/PushReceiver';
import { LONG_POLL_DURATION_MS, PUSH_MESSAGES_PATH } from './longPoll';

const REQUEST_TIMEOUT_MS = LONG_POLL_DURATION_MS + 10 * SECOND_MS;
const RETRY_DELAY_MS = 3 * SECOND_MS;

/**
 * Long-polls the dev backend for the messages of its `FakePushGateway`. Create one receiver per
 * page or process: each has its own token, and a later handler replaces the earlier one.
 */
export function createDevPushReceiver(backendUrl: string): PushReceiver {
  const token = `dev-${Math.random().toString(36).slice(2)}`;
  let messageHandler: ((payload: unknown) => Promise<void>) | null = null;

  async function pollMessages(): Promise<void> {
    try {
      const response = await axios.post<unknown[]>(
        backendUrl + PUSH_MESSAGES_PATH,
        { token },
        { timeout: REQUEST_TIMEOUT_MS },
      );
      for (const payload of response.data) {
        await messageHandler?.(payload);
      }
      void pollMessages();
    } catch {
      setTimeout(pollMessages, RETRY_DELAY_MS);
    }
  }

  return {
    getToken: async () => token,
    setMessageHandler(handler) {
      const isPolling = messageHandler !== null;
      messageHandler = handler;
      if (!isPolling) {
        void pollMessages();
      }
    },
  };
}
