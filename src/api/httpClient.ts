import axios, { type AxiosError, type AxiosInstance } from 'axios';

import { ApiError } from './ApiError';
import type { Schemas } from './types';

export const REQUEST_TIMEOUT_MS = 20_000;

/** The app's one axios instance. Every failure rejects with an `ApiError`. */
export function createHttpClient(baseURL: string): AxiosInstance {
  const httpClient = axios.create({ baseURL, timeout: REQUEST_TIMEOUT_MS });
  httpClient.interceptors.response.use(undefined, ({ response }: AxiosError<Schemas['ErrorResponse']>) => {
    throw new ApiError(response?.status ?? null, response?.data || undefined);
  });
  return httpClient;
}
