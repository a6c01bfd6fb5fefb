import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { AxiosInstance } from 'axios';
import { toApiError, type ApiError } from './errors';
import { sendRequest, type ApiRequest } from './sendRequest';

/** The part of the store's thunk argument that the API client needs. */
export interface ApiDependencies {
  httpClient: AxiosInstance;
}

const axiosBaseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  request,
  { extra, signal },
) => {
  const { httpClient } = extra as ApiDependencies;
  try {
    return { data: await sendRequest(httpClient, { ...request, signal }) };
  } catch (error) {
    return { error: toApiError(error) };
  }
};

/** generated.ts and uploads.ts inject the endpoints. */
export const baseApi = createApi({
  baseQuery: axiosBaseQuery,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
