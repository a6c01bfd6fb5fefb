import type {
  FestivalEdition,
  FestivalSchedule,
  FestivalSet,
} from '../../api/generated';
import { getInstantOnDay } from '../../model/festivals/festivalClock';

const EDITION_ID = 'edition-1';

/** Friday and Saturday in Tokyo, where 06:00 is 21:00 UTC. */
const FRIDAY = { date: '2026-07-17', endsAt: '2026-07-17T21:00:00.000Z' };
const SATURDAY = { date: '2026-07-18', endsAt: '2026-07-18T21:00:00.000Z' };

export function buildEdition(
  overrides: Partial<FestivalEdition> = {},
): FestivalEdition {
  return {
    id: EDITION_ID,
    name: 'Harbor Lights',
    year: 2026,
    city: 'Yokohama',
    venueName: 'Harbor Point Park',
    timeZone: 'Asia/Tokyo',
    startDate: FRIDAY.date,
    endDate: SATURDAY.date,
    startsAt: '2026-07-16T21:00:00.000Z',
    endsAt: SATURDAY.endsAt,
    setCount: 0,
    isOwn: false,
    isShared: false,
    ...overrides,
  };
}

/** The id is the artist's name, and the instants follow from the clock times. */
export function buildSet(
  artistName: string,
  overrides: Partial<FestivalSet> = {},
): FestivalSet {
  const { date = FRIDAY.date, startTime = null, endTime = null } = overrides;
  const day = date === FRIDAY.date ? FRIDAY : SATURDAY;
  return {
    id: artistName,
    editionId: EDITION_ID,
    artistName,
    artistMbid: null,
    stage: 'Pier',
    date,
    day: day === FRIDAY ? 1 : 2,
    startTime,
    endTime,
    startsAt: startTime && getInstantOnDay(day, startTime),
    endsAt: endTime && getInstantOnDay(day, endTime),
    setlistId: null,
    setlistUrl: null,
    isCancelled: false,
    ...overrides,
  };
}

export function buildSchedule(sets: FestivalSet[] = []): FestivalSchedule {
  return {
    edition: buildEdition({ setCount: sets.length }),
    days: [FRIDAY, SATURDAY],
    sets,
  };
}
