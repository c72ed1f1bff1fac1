import { Refusal, type RefusalBody } from '@hansojeol/study';
import axios, { isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import axiosRetry, { isNetworkError } from 'axios-retry';
import { Unreachable } from './backend';

const TIMEOUT_MS = 12_000;
const RETRY_DELAY_MS = 400;

function translate(error: unknown) {
  // A search that a newer one replaced is no sign of being offline.
  if (isCancel(error) || !isAxiosError<Partial<RefusalBody> | undefined>(error)) return error;
  if (!error.response) return new Unreachable({ cause: error });
  const refusal = error.response.data?.error;
  return refusal?.code
    ? new Refusal(refusal.code, refusal.message)
    : new Refusal('unavailable', '서버가 응답하지 않아요. 잠시 뒤에 다시 시도해 주세요.');
}

export function httpClient(baseURL: string) {
  const client = axios.create({ baseURL, timeout: TIMEOUT_MS });
  axiosRetry(client, {
    retries: 2,
    retryDelay: attempt => attempt * RETRY_DELAY_MS,
    retryCondition: error => error.config?.method === 'get' && isNetworkError(error),
  });

  return async <Body = void>(
    method: 'get' | 'post' | 'put' | 'delete',
    url: string,
    { token, ...config }: AxiosRequestConfig & { token?: string } = {},
  ): Promise<Body> => {
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    const response = await client
      .request<Body>({ method, url, headers, ...config })
      .catch(error => {
        throw translate(error);
      });
    // A Wi-Fi sign-in page answers 200 to everything, in HTML.
    if (response.status !== 204 && typeof response.data !== 'object') throw new Unreachable();
    return response.data;
  };
}
