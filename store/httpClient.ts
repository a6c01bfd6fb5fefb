import axios, {
  isAxiosError,
  type AxiosInstance,
  type InternalAxiosRequestConfig,
} from 'axios';
import { toApiError, type ApiError } from '../api/errors';
import { getAuthorization } from './account';

const REQUEST_TIMEOUT_MS = 15_000;
const SESSION_ENDED: ApiError = { kind: 'unavailable', code: 'session_ended' };

interface HttpClientOptions {
  apiUrl: string;
  getToken(): string | null;
  getCurrentTime(): number;
  onUnauthorized(token: string, error: ApiError): Promise<void>;
}

export function createHttpClient({
  apiUrl,
  getToken,
  getCurrentTime,
  onUnauthorized,
}: HttpClientOptions): AxiosInstance {
  const client = axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });

  function addHeaders(
    config: InternalAxiosRequestConfig,
  ): InternalAxiosRequestConfig {
    const token = getToken();
    if (token !== null && !config.headers.has('Authorization')) {
      config.headers.set('Authorization', getAuthorization(token));
    }
    if (config.method !== 'get') {
      config.headers.set(
        'X-Client-Time',
        new Date(getCurrentTime()).toISOString(),
      );
    }
    return config;
  }

  function hasToken(
    config: InternalAxiosRequestConfig | undefined,
    token: string | null,
  ): token is string {
    return (
      token !== null &&
      config?.headers.get('Authorization') === getAuthorization(token)
    );
  }

  // Synchronous, so that the token is the one of the moment of the call.
  client.interceptors.request.use(addHeaders, null, { synchronous: true });
  client.interceptors.response.use(
    response => {
      const { config } = response;
      const isStale =
        config.headers.has('Authorization') && !hasToken(config, getToken());
      return isStale ? Promise.reject(SESSION_ENDED) : response;
    },
    async (error: unknown) => {
      const token = getToken();
      if (
        isAxiosError(error) &&
        error.response?.status === 401 &&
        hasToken(error.config, token)
      ) {
        await onUnauthorized(token, toApiError(error));
      }
      throw error;
    },
  );
  return client;
}
