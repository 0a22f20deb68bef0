import axios, { type AxiosResponse } from 'axios';
import type { z } from 'zod';
import { MarketSourceError, type MarketSourceErrorKind } from '../MarketSourceError';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../time';
import { RequestThrottle, type RequestLimit } from './RequestThrottle';
import { parseDecimal } from './wireValues';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
const DEFAULT_RETRY_DELAY_MS = MINUTE_MS;
/** The longest documented ban, which is Binance's. */
const MAX_RETRY_DELAY_MS = 3 * DAY_MS;

/** An array repeats its key; an undefined value omits it. */
export type Query = Record<string, string | number | string[] | undefined>;
export type ResponseTimes = { updatedAt: number; exchangeTime: number };
export type Failure = { kind: MarketSourceErrorKind; retryDelayMs?: number };

export type RawResponse = ResponseTimes & {
  status: number;
  text: string;
  /** Undefined when `text` is not JSON. */
  json: unknown;
  getHeader(name: string): string;
};

/** Returns null for a success, and for a failure that the HTTP status describes correctly. */
type FailureClassifier = (response: RawResponse) => Failure | null;

const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  responseType: 'text',
  // Android's HTTP cache would write each poll to disk, and could return an old price as a new one.
  headers: { 'Cache-Control': 'no-cache, no-store' },
  // React Native's default shares cookies with the article browser.
  withCredentials: false,
  paramsSerializer: serializeQuery,
  validateStatus: () => true,
  transitional: { clarifyTimeoutError: true },
});

// The default serializer appends `[]` to a repeated key, which Coinbase does not accept.
function serializeQuery(query: Query): string {
  return Object.entries(query)
    .flatMap(([key, value = []]) =>
      [value].flat().map(item => `${key}=${encodeURIComponent(item)}`),
    )
    .join('&');
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function readResponse({ status, data, headers }: AxiosResponse<string>): RawResponse {
  const getHeader = (name: string): string => String(headers[name] ?? '');
  const updatedAt = Date.now();
  const exchangeTime = Date.parse(getHeader('date')) || updatedAt;
  return { status, text: data, json: parseJson(data), getHeader, updatedAt, exchangeTime };
}

function classifyHttpStatus(status: number): Failure | null {
  if (status === 429 || status === 418) {
    return { kind: 'rateLimited' };
  }
  if (status === 451) {
    return { kind: 'regionBlocked' };
  }
  return status === 200 ? null : { kind: 'server' };
}

function getRetryTime(failure: Failure, response: RawResponse): number {
  const retryAfter = response.getHeader('retry-after');
  const delayMs = [
    Number(retryAfter) * SECOND_MS,
    Date.parse(retryAfter) - response.exchangeTime,
    failure.retryDelayMs ?? 0,
  ].find(candidateMs => candidateMs > 0);
  return response.updatedAt + Math.min(delayMs ?? DEFAULT_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS);
}

/** Prefers the `serverTime` of a response body, since the Date header has only whole seconds. */
export function applyServerTime(times: ResponseTimes, serverTime: unknown): ResponseTimes {
  return {
    updatedAt: times.updatedAt,
    exchangeTime: parseDecimal(serverTime) || times.exchangeTime,
  };
}

/** Sends one exchange's requests, converts its failures and tracks its clock. */
export class ExchangeClient {
  /** Exchange clock minus local clock at the last response. */
  clockOffsetMs = 0;
  private throttle: RequestThrottle | null = null;

  constructor(
    private readonly baseUrl: string,
    private readonly classifyFailure: FailureClassifier,
  ) {}

  setRequestLimit(limit: RequestLimit): void {
    this.throttle = new RequestThrottle(limit);
  }

  estimateExchangeTime(): number {
    return Date.now() + this.clockOffsetMs;
  }

  async fetchJson<Body>(
    path: string,
    query: Query,
    bodySchema: z.ZodType<Body>,
  ): Promise<ResponseTimes & { body: Body }> {
    const url = this.baseUrl.replace(/\/$/, '') + path;
    const response = await this.sendRequest(url, query);
    const { status, text, json, updatedAt, exchangeTime } = response;
    this.clockOffsetMs = exchangeTime - updatedAt;

    const description = `GET ${url} returned HTTP ${status}: ${text.slice(0, 200)}`;
    const failure = this.classifyFailure(response) ?? classifyHttpStatus(status);
    if (failure) {
      const retryAt = failure.kind === 'rateLimited' ? getRetryTime(failure, response) : null;
      throw new MarketSourceError(failure.kind, description, retryAt);
    }
    const result = bodySchema.safeParse(json);
    if (!result.success) {
      throw new MarketSourceError('invalidResponse', description);
    }
    return { body: result.data, updatedAt, exchangeTime };
  }

  private async sendRequest(url: string, query: Query): Promise<RawResponse> {
    await this.throttle?.acquireToken();
    const sentAt = Date.now();
    try {
      return readResponse(await httpClient.get<string>(url, { params: query }));
    } catch (error) {
      // React Native on Android reports its timeout as an ordinary network error.
      const isTimeout =
        Date.now() - sentAt >= REQUEST_TIMEOUT_MS ||
        (axios.isAxiosError(error) && error.code === 'ETIMEDOUT');
      throw new MarketSourceError(isTimeout ? 'timeout' : 'network', `GET ${url} failed: ${error}`);
    }
  }
}
