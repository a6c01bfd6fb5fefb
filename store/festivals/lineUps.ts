import { generatedApi, type FestivalPreview } from '../../api/generated';
import { sendRequest } from '../../api/sendRequest';
import { getUploadRequest } from '../../api/uploadRequest';
import type { FestivalDraft } from '../../model/festivals/festivalDraft';
import type { AppThunk } from '../types';

/** Keeps a request below the server's limit for a JSON body. */
const SET_BATCH_SIZE = 1000;
/** setlist.fm answers a page at a time, two pages a second. */
const SETLIST_SEARCH_TIMEOUT_MS = 90_000;

export function getPhoneTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Has the server read the draft's line-up. Nothing is stored. */
export function previewLineUp(
  draft: FestivalDraft,
): AppThunk<Promise<FestivalPreview>> {
  return async (_dispatch, _getState, { httpClient, platform }) => {
    const { name, city, venueName, startDate, endDate, source, file, text } =
      draft;
    const timeZone = draft.timeZone ?? getPhoneTimeZone();
    const options = {
      timeZone: draft.timeZone ?? undefined,
      fallbackTimeZone: timeZone,
      startDate: startDate || undefined,
      endDate: endDate || undefined,
      dateKind: draft.dateKind,
      dateOrder: draft.dateOrder,
    };

    if (source === 'setlists') {
      return sendRequest(httpClient, {
        method: 'POST',
        url: '/festival-previews/setlists',
        body: { name, city, venueName, startDate, endDate, timeZone },
        timeout: SETLIST_SEARCH_TIMEOUT_MS,
      });
    }
    if (source === 'file' && file) {
      const body = await platform.files.createUploadBody(file);
      for (const [field, value] of Object.entries(options)) {
        if (value) {
          body.append(field, value);
        }
      }
      return sendRequest(
        httpClient,
        getUploadRequest('/festival-previews/file', body),
      );
    }
    if (text.trim() === '') {
      return {
        name,
        timeZone,
        startDate,
        endDate,
        sets: [],
        undatedSetCount: 0,
        skippedRows: [],
      };
    }
    return sendRequest(httpClient, {
      method: 'POST',
      url: '/festival-previews/text',
      body: { ...options, text },
    });
  };
}

export function createEdition(
  id: string,
  draft: FestivalDraft,
  preview: FestivalPreview,
): AppThunk {
  return async dispatch => {
    const { name, city, venueName } = draft;
    const { timeZone, startDate, endDate } = preview;
    const body = { name, city, venueName, timeZone, startDate, endDate };
    await dispatch(
      generatedApi.endpoints.saveFestival.initiate({ id, body }),
    ).unwrap();
  };
}

/** Resolves the number of new sets. The server skips those that it has, so a failure can be retried. */
export function addSets(
  id: string,
  { sets }: FestivalPreview,
): AppThunk<Promise<number>> {
  return async dispatch => {
    let addedCount = 0;
    for (let index = 0; index < sets.length; index += SET_BATCH_SIZE) {
      const body = { sets: sets.slice(index, index + SET_BATCH_SIZE) };
      const result = await dispatch(
        generatedApi.endpoints.addFestivalSets.initiate({ id, body }),
      ).unwrap();
      addedCount += result.addedCount;
    }
    return addedCount;
  };
}
