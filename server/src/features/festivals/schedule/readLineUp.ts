import { CLOCK_RANGE_PATTERN, MARKED_RANGE_PATTERN } from './clockTimes.ts';
import { parseDayLabel } from './dayLabels.ts';
import type { ScheduleRow, ScheduleSource } from './types.ts';

const SEPARATOR = String.raw`[\s\-–—|:,@]`;
const LEADING_TIME = new RegExp(
  String.raw`^(${CLOCK_RANGE_PATTERN})(?:${SEPARATOR}+(.*))?$`,
  'i',
);
const TRAILING_TIME = new RegExp(
  String.raw`^(.*?[^\s\-–—|:,@])${SEPARATOR}+(?:at )?\(?(${MARKED_RANGE_PATTERN})\)?$`,
  'i',
);
const BULLET = /^(?:[-–*•·▪#]+|\d{1,2}[.)])\s+/;
const STAGE_HEADING = /^(.+):$|^(.*\b(?:stage|tent|arena)|stage \w+)$/i;
const NAME_SEPARATOR = /\s*[•·▪★]\s*|\s+\|\s+/;
/** "Crosby, Stills, Nash & Young" has two commas; a list of acts has more. */
const MIN_LIST_COMMA_COUNT = 3;
/** Longer lines are lists of names, which the time patterns need not scan. */
const MAX_TIMED_LINE_LENGTH = 600;

/** Reads a line-up as people paste it: acts, with optional times, under day and stage headings. */
export function readLineUp(text: string): ScheduleSource {
  const rows: ScheduleRow[] = [];
  let date: string | null = null;
  let stage = '';
  for (const [index, rawLine] of text.split(/\r\n?|\n/).entries()) {
    const line = rawLine
      .trim()
      .replace(/\t+/g, ' | ')
      .replace(/\s+/g, ' ')
      .replace(BULLET, '');
    const stageHeading = STAGE_HEADING.exec(line);
    const timedSet = parseTimedSet(line);
    const position = { line: index + 1, date, end: '' };
    if (!/[\p{L}\p{N}!]/u.test(line)) {
      continue;
    } else if (isDayHeading(line)) {
      date = line;
      stage = '';
    } else if (timedSet) {
      rows.push({ ...position, ...timedSet, stage: timedSet.stage || stage });
    } else if (stageHeading) {
      stage = stageHeading[1] ?? line;
    } else {
      for (const artistName of splitNames(line)) {
        rows.push({ ...position, artistName, stage, start: '' });
      }
    }
  }
  return { rows, skippedRows: [] };
}

/** Digits alone are a heading only as a full date, because "5" and "10.000" are names too. */
function isDayHeading(line: string): boolean {
  return (
    /\p{L}|\d\/\d|\d+[-.]\d+[-.]\d+/u.test(line) && parseDayLabel(line) !== null
  );
}

function parseTimedSet(
  line: string,
): Pick<ScheduleRow, 'artistName' | 'stage' | 'start'> | null {
  if (line.length > MAX_TIMED_LINE_LENGTH) {
    return null;
  }
  const leading = LEADING_TIME.exec(line);
  const trailing = TRAILING_TIME.exec(line);
  const start = leading?.[1] ?? trailing?.[2];
  if (!start) {
    return null;
  }
  const name = (leading ? leading[2] : trailing?.[1]) ?? '';
  const [artistName = '', stage = ''] = name.split(/ [@|] /);
  return { artistName, stage, start };
}

function splitNames(line: string): string[] {
  const commaParts = line.split(', ');
  const names =
    commaParts.length > MIN_LIST_COMMA_COUNT && !NAME_SEPARATOR.test(line)
      ? commaParts
      : line.split(NAME_SEPARATOR);
  return names.filter(Boolean);
}
