import { ApiError, ValidationError } from '../../http/errors.ts';
import { listSetlistsAtVenue } from '../setlists/provider/client.ts';
import type { ProviderClient } from '../setlists/provider/request.ts';
import { getDayEnd, listDates } from './festivalDay.ts';
import type { Schedule } from './schedule/types.ts';
import type { EditionInput } from './schemas.ts';

/** Each day costs at least one of the provider's requests, which all users share. */
const MAX_LINE_UP_DAY_COUNT = 7;

/** setlist.fm has no festivals, so a line-up is every setlist at the grounds on those days. */
export async function findLineUp(
  client: ProviderClient,
  edition: EditionInput,
): Promise<Schedule> {
  const { venueName, city, timeZone, startDate, endDate } = edition;
  const dates = listDates(startDate, endDate);
  if (venueName === '') {
    throw new ValidationError('venueName', 'must not be empty');
  }
  if (getDayEnd(endDate, timeZone) > new Date()) {
    throw new ApiError(
      422,
      'festival_not_ended',
      `endDate must have passed, received ${endDate}`,
    );
  }
  if (dates.length > MAX_LINE_UP_DAY_COUNT) {
    throw new ApiError(
      422,
      'line_up_too_long',
      `a line-up covers at most ${MAX_LINE_UP_DAY_COUNT} days, received ${dates.length}`,
    );
  }

  const setlists = [];
  for (const date of dates) {
    setlists.push(
      ...(await listSetlistsAtVenue(client, {
        venueName,
        cityName: city,
        date,
      })),
    );
  }
  // Some festivals have one venue for each stage.
  const hasStages =
    new Set(setlists.map(setlist => setlist.venueName)).size > 1;
  const sets = setlists.map(setlist => ({
    artistName: setlist.artistName,
    artistMbid: setlist.artistMbid,
    stage: (hasStages && setlist.venueName) || null,
    date: setlist.date,
    startsAt: null,
    endsAt: null,
    setlistId: setlist.setlistId,
    setlistUrl: setlist.setlistUrl,
  }));
  return {
    name: null,
    timeZone,
    startDate,
    endDate,
    dateKind: null,
    sets,
    undatedSetCount: 0,
    skippedRows: [],
  };
}
