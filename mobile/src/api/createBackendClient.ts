import {
  fxResponseSchema,
  listingsResponseSchema,
  newsResponseSchema,
  SECOND_MS,
  sentimentResponseSchema,
} from '@goldwick/market-data';
import axios, { HttpStatusCode } from 'axios';
import type { BackendClient } from './BackendClient';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

export function createBackendClient(baseUrl: string): BackendClient {
  const httpClient = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    withCredentials: false,
  });

  return {
    async fetchSentiment() {
      const response = await httpClient.get('/sentiment');
      return sentimentResponseSchema.parse(response.data);
    },

    async fetchFxRates() {
      const response = await httpClient.get('/fx', { params: { base: 'USD' } });
      return fxResponseSchema.parse(response.data);
    },

    async fetchNews(language) {
      const response = await httpClient.get('/news', { params: { lang: language } });
      return newsResponseSchema.parse(response.data);
    },

    async fetchListings(etag) {
      const response = await httpClient.get('/listings', {
        headers: etag === null ? {} : { 'If-None-Match': etag },
        validateStatus: status =>
          status === HttpStatusCode.Ok || status === HttpStatusCode.NotModified,
      });
      if (response.status === HttpStatusCode.NotModified) {
        return { status: 'notModified' };
      }
      return {
        status: 'modified',
        feed: listingsResponseSchema.parse(response.data),
        etag: typeof response.headers.etag === 'string' ? response.headers.etag : null,
      };
    },

    async registerDevice(token, exchanges) {
      await httpClient.post('/devices/register', { token, exchanges });
    },

    async unregisterDevice(token) {
      await httpClient.post('/devices/unregister', { token });
    },
  };
}
