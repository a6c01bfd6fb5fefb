import {
  generatedApi,
  type ImportOptions,
  type ImportPreview,
} from './generated';

export interface ImportPreviewArg {
  id: string;
  options: ImportOptions;
}

/** The preview is a POST that changes nothing, so it is cached like a query. */
export const importsApi = generatedApi.injectEndpoints({
  endpoints: build => ({
    getImportPreview: build.query<ImportPreview, ImportPreviewArg>({
      query: ({ id, options }) => ({
        method: 'POST',
        url: `/imports/${encodeURIComponent(id)}/preview`,
        body: options,
      }),
      // A preview can hold 20,000 shows.
      keepUnusedDataFor: 5,
    }),
  }),
});

export const { useGetImportPreviewQuery } = importsApi;
