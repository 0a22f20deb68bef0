// The production process with a gateway that forwards each call to the test at GATEWAY_URL.
import axios from 'axios';
import { runBackendProcess } from '../../../backend/src/runBackendProcess';

async function forwardCall(method: string, ...parameters: unknown[]) {
  const response = await axios.post(process.env.GATEWAY_URL, { method, parameters });
  if (response.data.error) {
    throw new Error(response.data.error);
  }
  return response.data.result;
}

runBackendProcess({
  pushGateway: {
    registerDevice: (token, exchanges) => forwardCall('registerDevice', token, exchanges),
    unregister: token => forwardCall('unregister', token),
    send: (token, payload) => forwardCall('send', token, payload),
  },
});
