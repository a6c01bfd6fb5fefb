import { baseApi as api } from "./baseApi";
export const addTagTypes = ["Health"] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ["Health"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as generatedApi };
export type GetHealthApiResponse = /** status 200 Success */ {
  isHealthy: boolean;
};
export type GetHealthApiArg = void;
export type ErrorResponse = {
  error: {
    /** Stable and snake_case. */
    code: string;
    /** Technical English, not for display. */
    message: string;
    details?: {
      [key: string]: any;
    };
  };
};
export const { useGetHealthQuery, useLazyGetHealthQuery } = injectedRtkApi;
