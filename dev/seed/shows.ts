import { crc32 } from 'node:zlib';
import dayjs from 'dayjs';
import type { Show } from '../../api/generated';
import type { Account } from '../client/accounts';
import {
  createShow,
  setFavorites,
  uploadPhoto,
  type ShowInput,
} from '../client/shows';
import { PERFORMANCES, type Performance } from '../setlistfm/catalog';
import { getArtistMbid, getSetlistId } from '../setlistfm/providerFormat';
import type { DiaryEntry, ManualEntry, MatchedEntry } from './diaryEntry';
import { drawConcertPhoto } from './drawConcertPhoto';
import { MANUAL_ENTRIES } from './manualEntries';
import { MATCHED_ENTRIES } from './matchedEntries';

type DatedEntry = DiaryEntry & { date: string };

const HOME_STATE_CODES = ['NY', 'PA', 'DC'];

/** Returns the fields of a show that is matched to a performance in the setlist.fm stand-in. */
export function getMatchedFields(
  performance: Performance,
): ShowInput & { date: string } {
  const setlistId = getSetlistId(performance);
  return {
    artistName: performance.artistName,
    artistMbid: getArtistMbid(performance.artistName),
    venueName: performance.venue.name,
    city: performance.venue.city,
    date: performance.date,
    setlistId,
    setlistUrl: `https://www.setlist.fm/setlist/sample-${setlistId}.html`,
    matchState: 'matched',
  };
}

function resolveMatchedEntry({
  datePrefix,
  ...entry
}: MatchedEntry): DatedEntry {
  const performances = PERFORMANCES.filter(
    ({ artistName, date }) =>
      artistName === entry.artistName && date.startsWith(datePrefix),
  );
  const performance =
    performances.find(({ venue }) =>
      HOME_STATE_CODES.includes(venue.stateCode),
    ) ?? performances[0];
  if (performance === undefined) {
    throw new Error(`The catalog has no ${entry.artistName} in ${datePrefix}`);
  }
  return { ...entry, ...getMatchedFields(performance) };
}

function resolveManualEntry({ age, ...entry }: ManualEntry): DatedEntry {
  return {
    ...entry,
    date: dayjs()
      .subtract(...age)
      .format('YYYY-MM-DD'),
  };
}

/** Logs the sample diary, with its photos and favorites, and resolves the shows oldest first. */
export async function seedShows(account: Account): Promise<Show[]> {
  const entries = [
    ...MATCHED_ENTRIES.map(resolveMatchedEntry),
    ...MANUAL_ENTRIES.map(resolveManualEntry),
  ].sort((left, right) => left.date.localeCompare(right.date));

  const shows: Show[] = [];
  const favoriteIds: string[] = [];
  for (const { photoHue, isFavorite, ...fields } of entries) {
    const seenCount = shows.filter(
      show => show.artistName === fields.artistName,
    ).length;
    // A fixed seed keeps screenshots comparable from one run to the next.
    const designSeed = crc32(`${fields.artistName} ${seenCount}`);
    const photo = photoHue && (await drawConcertPhoto(photoHue, designSeed));
    const show = await createShow(account, {
      kind: seenCount > 0 ? 'repeat' : 'first',
      designSeed,
      photoKey: photo ? await uploadPhoto(account, photo) : null,
      ...fields,
    });
    shows.push(show);
    if (isFavorite) {
      favoriteIds.push(show.id);
    }
  }
  await setFavorites(account, favoriteIds);
  return shows;
}
