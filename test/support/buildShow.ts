import type { Show } from '../../api/generated';
import type { NewShow } from '../../model/newShow';
import { getMatchState, toDiaryShow, type DiaryShow } from '../../model/show';

export const TEST_USER_ID = '00000000-0000-4000-8000-000000000000';

let showCount = 0;

/** Returns the input of createShow. */
export function buildNewShow(overrides: Partial<NewShow> = {}): NewShow {
  return {
    artistName: 'Phoebe Bridgers',
    artistMbid: null,
    venueName: 'Red Rocks Amphitheatre',
    city: 'Morrison',
    date: '2022-09-14',
    datePrecision: 'day',
    setlistId: null,
    setlistUrl: null,
    supportingArtists: [],
    stars: null,
    review: null,
    kind: 'first',
    visibility: 'followers',
    taggedUserIds: [],
    designSeed: 1,
    ...overrides,
  };
}

/** Returns a show as the server sends it, with a new id. */
export function buildServerShow(overrides: Partial<Show> = {}): Show {
  showCount += 1;
  const fields = buildNewShow(overrides);
  return {
    id: `00000000-0000-4000-8000-${String(showCount).padStart(12, '0')}`,
    userId: TEST_USER_ID,
    matchState: getMatchState(fields),
    festivalEditionId: null,
    festivalSetId: null,
    festival: null,
    photoKey: null,
    publishedAt: null,
    createdAt: '2024-01-01T12:00:00.000Z',
    updatedAt: '2024-01-01T12:00:00.000Z',
    ...fields,
  };
}

/** Returns a show as the phone holds it, with a new id and its keys computed. */
export function buildShow(overrides: Partial<DiaryShow> = {}): DiaryShow {
  return toDiaryShow(buildServerShow(overrides), overrides.localPhotoName);
}
