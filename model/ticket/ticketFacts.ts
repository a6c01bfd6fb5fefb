import { formatCount } from '../../formatters/counts';
import {
  formatDateRange,
  formatLongShowDate,
  formatShowDate,
} from '../../formatters/dates';
import { joinParts } from '../../formatters/names';
import { MAX_STARS, type DatePrecision, type ShowKind } from '../show';
import type { TicketContent } from './lettering';

export interface TicketFacts {
  designSeed: number;
  artistName: string;
  venueName: string;
  city: string;
  date: string;
  datePrecision: DatePrecision;
  /** Null is an unrated show. A preview of a friend's show has no such field. */
  stars?: number | null;
  kind?: ShowKind;
  supportingArtists?: readonly string[];
}

export interface FestivalFacts {
  editionId: string;
  name: string;
  year: number;
  city: string;
  startDate: string;
  endDate: string;
  setCount: number;
}

const KIND_CAPTIONS = {
  first: 'first time',
  repeat: 'repeat',
  surprise: 'surprise',
};

function getStatus(show: TicketFacts, isUpcoming: boolean): string | undefined {
  if (isUpcoming) {
    return 'upcoming';
  }
  return show.stars === null ? 'unrated' : undefined;
}

export function getTicketContent(
  show: TicketFacts,
  isUpcoming = false,
): TicketContent {
  return {
    title: show.artistName,
    supportingArtists: show.supportingArtists,
    venue: show.venueName,
    city: show.city,
    // A one-digit day is padded, so that dates align across a grid.
    date: formatShowDate(show.date, show.datePrecision).replace(/^\d /, '0$&'),
    stars: isUpcoming ? undefined : (show.stars ?? undefined),
    status: getStatus(show, isUpcoming),
    caption: show.kind ? KIND_CAPTIONS[show.kind] : 'admit one',
  };
}

/** The sentence that a screen reader speaks for a ticket. */
export function describeTicket(show: TicketFacts, isUpcoming = false): string {
  const support = show.supportingArtists?.join(', ');
  const rating = show.stars ? `${show.stars} of ${MAX_STARS} stars` : undefined;
  return joinParts(
    [
      joinParts([show.artistName, show.venueName], ' at '),
      show.city,
      formatLongShowDate(show.date, show.datePrecision),
      support && `with ${support}`,
      getStatus(show, isUpcoming) ?? rating,
      show.kind && KIND_CAPTIONS[show.kind],
    ],
    ', ',
  );
}

/** The name with its year, unless the name already has it. */
export function formatFestivalTitle({
  name,
  year,
}: Pick<FestivalFacts, 'name' | 'year'>): string {
  return name.includes(String(year)) ? name : `${name} ${year}`;
}

export function getFestivalContent(festival: FestivalFacts): TicketContent {
  return {
    title: formatFestivalTitle(festival),
    venue:
      festival.startDate === festival.endDate ? 'day pass' : 'festival pass',
    city: festival.city,
    date: formatDateRange(festival.startDate, festival.endDate),
    status: formatCount(festival.setCount, 'set'),
    caption: 'festival',
  };
}

export function describeFestivalTicket(festival: FestivalFacts): string {
  const { title, city, date, status } = getFestivalContent(festival);
  return joinParts([title, 'festival', city, date, status], ', ');
}
