import { SECOND_MS } from '@goldwick/market-data';
import axios from 'axios';

const DOWNLOAD_TIMEOUT_MS = 10 * SECOND_MS;
const MAX_DOWNLOAD_BYTES = 5 * 1024 * 1024;
// Some publishers answer 403 to a generic User-Agent.
const USER_AGENT = 'Goldwick/1.0 (crypto price and headline reader)';

/** Rejects after `DOWNLOAD_TIMEOUT_MS` in total, or above `MAX_DOWNLOAD_BYTES` after decompression. */
export async function downloadBytes(url: string): Promise<Buffer> {
  // The `timeout` option of axios does not end a body that keeps arriving slowly.
  const signal = AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS);
  try {
    const response = await axios.get<Buffer>(url, {
      responseType: 'arraybuffer',
      maxContentLength: MAX_DOWNLOAD_BYTES,
      headers: { 'User-Agent': USER_AGENT, Accept: '*/*' },
      signal,
    });
    return response.data;
  } catch (error) {
    throw signal.aborted ? new Error(`Download exceeded ${DOWNLOAD_TIMEOUT_MS} ms`) : error;
  }
}
