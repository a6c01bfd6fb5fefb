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

function findNameIndex(table: string[][], name: string): number {
  const key = normalizeName(name);
  return table.findIndex(names =>
    names.some(entry => normalizeName(entry) === key),
  );
}

/** Returns a number from 1 to 12. */
export function parseMonthName(name: string): number {
  return findNameIndex(MONTH_NAMES, name) + 1;
}

/** Returns a number from 0 (Sunday) to 6. */
export function parseWeekdayName(name: string): number {
  return findNameIndex(WEEKDAY_NAMES, name);
}
