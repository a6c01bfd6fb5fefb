import { toApiError, type ApiError } from '../api/errors';
import type {
  ImportOptions,
  ImportPreview,
  ImportUndoResult,
} from '../api/generated';
import { importsApi } from '../api/imports';
import { formatCalendarDate } from '../formatters/dates';
import type { PickedDocument } from '../platform/documentPicker';
import { getAuthorization, requireAccount } from './account';
import { syncNow } from './sync/syncNow';
import type { AppThunk } from './types';

const MAX_FILE_BYTES = 10 * 2 ** 20;
const MAX_ZIP_BYTES = 2 * 2 ** 30;

interface UploadControls {
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

/** Uploads document as a draft, caches its preview and resolves the import's id. */
export function uploadImportFile(
  document: PickedDocument,
  { signal, onProgress }: UploadControls,
): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { httpClient, platform }) => {
    assertWithinSizeLimit(document);
    const body = await platform.files.createUploadBody(document);
    const { data: preview } = await httpClient
      .post<ImportPreview>('/imports/preview', body, {
        signal,
        // A zip can take an hour. The user sees its progress and can cancel.
        timeout: 0,
        onUploadProgress: event => onProgress(event.progress ?? 0),
      })
      .catch(error => Promise.reject(toApiError(error)));
    dispatch(
      importsApi.util.upsertQueryEntries([
        {
          endpointName: 'getImportPreview',
          arg: { id: preview.importId, options: {} },
          value: preview,
        },
      ]),
    );
    return preview.importId;
  };
}

/** Syncs first, so that shows logged offline count as duplicates, and caches the import's new state. */
export function confirmImport(
  id: string,
  importOptions: ImportOptions,
): AppThunk {
  return async dispatch => {
    await dispatch(syncNow());
    const record = await dispatch(
      importsApi.endpoints.confirmImport.initiate(
        { id, importOptions },
        { track: false },
      ),
    ).unwrap();
    dispatch(
      importsApi.util.updateQueryData('getImport', { id }, () => record),
    );
  };
}

/** Gives the server's refusal without sending the file first. */
function assertWithinSizeLimit({
  name,
  mimeType,
  byteCount,
}: PickedDocument): void {
  const isZip = /\.zip$/i.test(name) || mimeType === 'application/zip';
  const maxBytes = isZip ? MAX_ZIP_BYTES : MAX_FILE_BYTES;
  if (byteCount !== null && byteCount > maxBytes) {
    const error: ApiError = {
      kind: 'refused',
      code: 'file_too_large',
      details: { maxBytes },
    };
    throw error;
  }
}

/** Syncs first, because the server keeps only the shows that it knows were edited. */
export function undoImport(id: string): AppThunk<Promise<ImportUndoResult>> {
  return async dispatch => {
    if (!(await dispatch(syncNow()))) {
      const error: ApiError = { kind: 'offline' };
      throw error;
    }
    return dispatch(
      importsApi.endpoints.undoImport.initiate({ id }, { track: false }),
    ).unwrap();
  };
}

/** Syncs, so that the export has the latest changes, then downloads it and opens the share sheet. */
export function shareExport(signal: AbortSignal): AppThunk {
  return async (dispatch, getState, { config, platform, getCurrentTime }) => {
    const { token } = requireAccount(getState());
    await dispatch(syncNow());
    const cacheName = `export-${getCurrentTime()}.zip`;
    const uri = await platform.files.getCachedFileUri({
      url: `${config.apiUrl}/account/export`,
      headers: { Authorization: getAuthorization(token) },
      cacheName,
    });
    try {
      if (!signal.aborted) {
        await platform.shareSheet.shareFile({
          uri,
          name: `houselights-${formatCalendarDate(new Date(getCurrentTime()))}.zip`,
          mimeType: 'application/zip',
        });
      }
    } finally {
      // The share sheet has made its own copy.
      await platform.files.deleteCachedFile(cacheName);
    }
  };
}
