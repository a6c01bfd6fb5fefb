import { generatedApi, type UploadedPhoto } from './generated';
import { getUploadRequest } from './uploadRequest';

/** The generator mistypes multipart bodies, so these endpoints are written by hand. */
export const uploadsApi = generatedApi.injectEndpoints({
  endpoints: build => ({
    uploadPhotoFile: build.mutation<UploadedPhoto, FormData>({
      query: body => getUploadRequest('/media', body),
    }),
  }),
});

export const { useUploadPhotoFileMutation } = uploadsApi;
