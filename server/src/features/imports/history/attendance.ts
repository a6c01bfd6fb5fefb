import { normalizeName } from '../../shows/names.ts';
import { readCheckbox } from './cells.ts';

const NOT_ATTENDED_PATTERN =
  /cancel|reschedul|postpon|missed|skipped|no.show|(?:not|n't) (?:attend|go)|annul|\breporte\b|abgesagt|verschoben|verpasst|aplazad|rinviat|adiad|afgelast|geannuleerd|installd/;
const ATTENDED_HEADER_PATTERN =
  /^(?:attended|went|seen|been|vu|besucht|gesehen|dabei|asisti|asistido|visto|geweest|gezien)\W*$/;

/** True for "Attended?" and "Cancelled", the headers of a checkbox that tells whether a show was seen. */
export function isAttendanceHeader(header: string): boolean {
  const name = normalizeName(header);
  return ATTENDED_HEADER_PATTERN.test(name) || NOT_ATTENDED_PATTERN.test(name);
}

/** Returns the words with which a status cell says that the show was not seen, or ''. */
export function describeAbsence(header: string, text: string): string {
  const isChecked = readCheckbox(text);
  if (isChecked === undefined) {
    return text && NOT_ATTENDED_PATTERN.test(normalizeName(text)) ? text : '';
  }
  const isCancellationHeader = NOT_ATTENDED_PATTERN.test(normalizeName(header));
  return isChecked === isCancellationHeader ? `${header}: ${text}` : '';
}
