import { normalizeName } from '../names';

// English, German, French, Spanish, Portuguese and Dutch. Abbreviations that
// are common words in names ("out", "set", "ago") are omitted.
const MONTH_NAMES = [
  'january jan januar jänner janvier janv enero janeiro januari',
  'february feb februar février fevrier févr febrero fevereiro februari',
  'march mar märz marz mär mrz mars marzo março maart',
  'april apr avril avr abril',
  'may mai mayo maio mei',
  'june jun juni juin junio junho',
  'july jul juli juillet juil julio julho',
  'august aug août aout agosto augustus',
  'september sept sep septembre septiembre setembro',
  'october oct oktober okt octobre octubre outubro',
  'november nov novembre noviembre novembro',
  'december dec dezember dez décembre decembre déc diciembre dezembro',
].map(names => names.split(' '));

const WEEKDAY_NAMES = [
  'sunday sun sonntag so dimanche domingo',
  'monday mon montag mo lundi lunes',
  'tuesday tues tue dienstag di mardi martes',
  'wednesday weds wed mittwoch mi mercredi miércoles',
  'thursday thurs thur thu donnerstag do jeudi jueves',
  'friday fri freitag fr vendredi viernes',
  'saturday sat samstag sonnabend sa samedi sábado',
].map(names => names.split(' '));

export const MONTH_PATTERN = MONTH_NAMES.flat().join('|');
export const WEEKDAY_PATTERN = WEEKDAY_NAMES.flat().join('|');
export const ENGLISH_WEEKDAY_PATTERN = WEEKDAY_NAMES.map(([name]) => name).join(
  '|',
);

function indexNames(table: string[][]): Map<string, number> {
  return new Map(
    table.flatMap((names, index) =>
      names.map(name => [normalizeName(name), index] as const),
    ),
  );
}

const MONTH_INDEXES = indexNames(MONTH_NAMES);
const WEEKDAY_INDEXES = indexNames(WEEKDAY_NAMES);

/** Returns a number from 1 to 12, for a name that MONTH_PATTERN matches. */
export function parseMonthName(name: string): number {
  return (MONTH_INDEXES.get(normalizeName(name)) ?? 0) + 1;
}

/** Returns a number from 0 (Sunday) to 6, for a name that WEEKDAY_PATTERN matches. */
export function parseWeekdayName(name: string): number {
  return WEEKDAY_INDEXES.get(normalizeName(name)) ?? 0;
}
