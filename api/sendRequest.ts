import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import { toApiError } from './errors';

export interface ApiRequest extends Pick<
  AxiosRequestConfig,
  'headers' | 'method' | 'params' | 'responseType' | 'signal' | 'timeout'
> {
  url: string;
  body?: unknown;
}

/** Resolves the response body, or rejects with an ApiError. */
export async function sendRequest<ResponseBody>(
  httpClient: AxiosInstance,
  { body, ...config }: ApiRequest,
): Promise<ResponseBody> {
  try {
    const response = await httpClient.request<ResponseBody>({
      ...config,
      data: body,
    });
    return response.data;
  } catch (error) {
    throw toApiError(error);
  }
}
