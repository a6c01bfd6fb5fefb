import dayjs from 'dayjs';
import type { SetlistCandidate } from '../../api/generated';
import { normalizeName } from '../names';
import type { Show, ShowEvent } from '../show';
import { getShowDate } from './formatQuery';
import type { ShowQuery } from './types';
import { isConnector } from './vocabulary';

const MAX_ACRONYM_LENGTH = 4;

function capitalizeWord(word: string, index: number): string {
  const isMinorWord =
    index > 0 &&
    (isConnector(word) || ['the', 'at', 'in', 'on'].includes(word));
  return isMinorWord
    ? word
    : word.replace(/^\p{L}/u, letter => letter.toUpperCase());
}

/** Capitalizes a name typed in lower case or printed in capitals. Mixed case is the user's choice. */
export function capitalizeName(name: string): string {
  const isPrintedInCapitals =
    name === name.toUpperCase() &&
    name.replace(/[^\p{L}]/gu, '').length > MAX_ACRONYM_LENGTH;
  return name === name.toLowerCase() || isPrintedInCapitals
    ? name.toLowerCase().split(' ').map(capitalizeWord).join(' ')
    : name;
}

function spellName(name?: string, providerName = ''): string | undefined {
  return (
    name &&
    (normalizeName(name) === normalizeName(providerName)
      ? providerName
      : capitalizeName(name))
  );
}

/** Returns query with its names as users read them, in the provider's spelling where candidate has the same name. */
export function spellQuery(
  query: ShowQuery,
  candidate?: SetlistCandidate,
): ShowQuery {
  return {
    ...query,
    artistName: spellName(query.artistName, candidate?.artistName),
    venueName: spellName(query.venueName, candidate?.venueName),
    cityName: spellName(query.cityName, candidate?.city),
  };
}

/** Returns what query says about a show, for manual entry. */
export function getQueryEvent(query: ShowQuery): Partial<ShowEvent> {
  const { artistName = '', venueName = '', cityName = '' } = query;
  return { artistName, venueName, city: cityName, ...getShowDate(query) };
}

/** Returns the query that looks for a show that is already logged. */
export function getEventQuery({
  artistName,
  venueName,
  city,
  date,
  datePrecision,
}: ShowEvent): ShowQuery {
  const names = {
    artistName,
    venueName: venueName || undefined,
    cityName: city || undefined,
  };
  const month = datePrecision === 'month' ? dayjs(date).month() + 1 : undefined;
  return datePrecision === 'day'
    ? { ...names, date }
    : { ...names, year: dayjs(date).year(), month };
}

export function getCandidateEvent(candidate: SetlistCandidate): ShowEvent {
  const {
    artistName,
    artistMbid,
    venueName,
    city,
    date,
    setlistId,
    setlistUrl,
  } = candidate;
  return {
    artistName,
    artistMbid,
    venueName,
    city,
    date,
    datePrecision: 'day',
    setlistId,
    setlistUrl,
  };
}

/** Returns the event of show once it is matched. A circled set keeps the place and the date of its schedule. */
export function getMatchedEvent(
  show: Show,
  candidate: SetlistCandidate,
): ShowEvent {
  const event = getCandidateEvent(candidate);
  const { venueName, city, date } = show;
  return show.festivalSetId === null
    ? event
    : { ...event, venueName, city, date };
}
