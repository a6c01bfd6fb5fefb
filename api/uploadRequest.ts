import type { ApiRequest } from './sendRequest';

// A photo on a venue's network takes longer than an ordinary request may.
const UPLOAD_TIMEOUT_MS = 120_000;

/** body comes from Files.createUploadBody. The platform sets Content-Type with the boundary. */
export function getUploadRequest(url: string, body: FormData): ApiRequest {
  return { method: 'POST', url, body, timeout: UPLOAD_TIMEOUT_MS };
}
