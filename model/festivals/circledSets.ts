import type {
  FestivalDay,
  FestivalSchedule,
  FestivalSet,
} from '../../api/generated';
import type { NewShow } from '../newShow';
import { createDesignSeed, type DiaryShow, type ShowKind } from '../show';
import { getClockTimeOnDay, getInstantOnDay } from './festivalClock';

export type EditionCalendar = Pick<FestivalSchedule, 'edition' | 'days'>;

export type UnlistedSet = Pick<
  FestivalSet,
  'id' | 'artistName' | 'date' | 'stage' | 'startTime'
>;

/** The ticket of a circled set, complete enough to show and group offline. */
export function buildCircledShow(
  { edition, days }: EditionCalendar,
  set: FestivalSet,
  kind: ShowKind,
): NewShow {
  const { name, year, city, startDate, endDate } = edition;
  const upcomingUntil =
    set.startsAt ?? findDay(days, set.date)?.endsAt ?? edition.endsAt;
  return {
    artistName: set.artistName,
    artistMbid: set.artistMbid,
    venueName: edition.venueName || name,
    city,
    date: set.date,
    datePrecision: 'day',
    setlistId: set.setlistId,
    setlistUrl: set.setlistUrl,
    supportingArtists: [],
    stars: null,
    review: null,
    kind,
    visibility: 'followers',
    taggedUserIds: [],
    designSeed: createDesignSeed(),
    festivalEditionId: edition.id,
    festivalSetId: set.id,
    festival: {
      name,
      year,
      city,
      startDate,
      endDate,
      stage: set.stage,
      upcomingUntil,
    },
  };
}

export function buildUnlistedSet(
  { edition, days }: EditionCalendar,
  set: UnlistedSet,
): FestivalSet {
  const day = findDay(days, set.date);
  return {
    ...set,
    editionId: edition.id,
    day: days.findIndex(({ date }) => date === set.date) + 1,
    startsAt: day && set.startTime ? getInstantOnDay(day, set.startTime) : null,
    artistMbid: null,
    endsAt: null,
    endTime: null,
    setlistId: null,
    setlistUrl: null,
    isCancelled: false,
  };
}

/** The set of a ticket that the saved schedule lacks, such as one that was added offline. */
export function getTicketSet(
  calendar: EditionCalendar,
  ticket: DiaryShow,
): FestivalSet {
  const day = findDay(calendar.days, ticket.date);
  const startsAt = ticket.festival?.upcomingUntil;
  const hasTime =
    day && startsAt && Date.parse(startsAt) < Date.parse(day.endsAt);
  return buildUnlistedSet(calendar, {
    id: ticket.festivalSetId ?? ticket.id,
    artistName: ticket.artistName,
    date: ticket.date,
    stage: ticket.festival?.stage ?? null,
    startTime: hasTime ? getClockTimeOnDay(day, startsAt) : null,
  });
}

function findDay(days: FestivalDay[], date: string): FestivalDay | undefined {
  return days.find(day => day.date === date);
}
