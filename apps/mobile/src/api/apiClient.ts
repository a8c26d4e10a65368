import { onlineManager } from '@tanstack/react-query';
import axios, { type AxiosRequestConfig } from 'axios';

import { convertToRequestError, OFFLINE_MESSAGE, RequestError } from './RequestError';

const REQUEST_TIMEOUT_MS = 15_000;

interface RequestOptions extends AxiosRequestConfig {
  idempotencyKey?: string;
  /** Replaces the current session's token. */
  token?: string;
}

/** Each method resolves to the response body, or rejects with a RequestError. */
export interface ApiClient {
  get<Result>(path: string, query?: object): Promise<Result>;
  post<Result = void>(path: string, body?: object, options?: RequestOptions): Promise<Result>;
  put<Result = void>(path: string, body?: object): Promise<Result>;
  patch<Result = void>(path: string, body: object): Promise<Result>;
  delete<Result = void>(path: string, options?: RequestOptions): Promise<Result>;
}

/** The variables of a mutation that creates a record. */
export interface CreateRequest<Input> {
  input: Input;
  idempotencyKey: string;
}

interface ApiClientOptions {
  apiUrl: string;
  getToken: () => string | undefined;
  onTokenRejected: (token: string) => void;
}

export function createApiClient({
  apiUrl,
  getToken,
  onTokenRejected,
}: ApiClientOptions): ApiClient {
  const http = axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });

  async function sendRequest<Result>(options: RequestOptions): Promise<Result> {
    const { idempotencyKey, token = getToken(), ...config } = options;
    if (!onlineManager.isOnline()) throw new RequestError(OFFLINE_MESSAGE);

    try {
      const headers = {
        ...config.headers,
        Authorization: token && `Bearer ${token}`,
        'Idempotency-Key': idempotencyKey,
      };
      const response = await http.request<Result>({ ...config, headers });
      return response.data;
    } catch (cause) {
      const error = convertToRequestError(cause);
      if (error.status === 401 && token) onTokenRejected(token);
      throw error;
    }
  }

  return {
    get: (url, params) => sendRequest({ method: 'get', url, params }),
    post: (url, data, options) => sendRequest({ ...options, method: 'post', url, data }),
    put: (url, data) => sendRequest({ method: 'put', url, data }),
    patch: (url, data) => sendRequest({ method: 'patch', url, data }),
    delete: (url, options) => sendRequest({ ...options, method: 'delete', url }),
  };
}
