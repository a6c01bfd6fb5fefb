import { CLOCK_RANGE_PATTERN, MARKED_RANGE_PATTERN } from './clockTimes.ts';
import { parseDayLabel } from './dayLabels.ts';
import { isStageName } from './stageNames.ts';

/** What one line of a line-up says. Absent values are empty strings. */
export interface LineUpLine {
  line: number;
  date: string;
  stage: string;
  start: string;
  /** One act when the line has a time, and otherwise any number. */
  actText: string;
  /** The day or stage opens the line, so it applies to the lines below too. */
  hasLeadingLabel: boolean;
}

type Labels = Pick<LineUpLine, 'date' | 'stage'>;

const TIME_END = String.raw`[)\]]?(?=$|[\s\-–—|:,@])`;
const LEADING_TIME = new RegExp(
  String.raw`^[(\[]?(${CLOCK_RANGE_PATTERN})${TIME_END}`,
  'i',
);
const INNER_TIME = new RegExp(
  String.raw`[\s,@](?:at )?[(\[]?(${MARKED_RANGE_PATTERN})${TIME_END}`,
  'i',
);
/** Longer lines are lists of names, which the time patterns need not scan. */
const MAX_TIMED_LINE_LENGTH = 600;

const BULLET =
  /^(?:[-–—=>•·▪●★\s\p{Extended_Pictographic}\uFE0F]+|[*#]+ |\d{1,2}[.)] )/u;
const TRAILING_DECORATION = /(?<= )[-–—=*#]+$/;
const EDGE_SEPARATORS = /^[\s\-–—|:,@]+|(?<![\s\-–—|:,@])[\s\-–—|:,@]+$/g;
const FIELD_SEPARATOR = /( [-–—|@] |: | \()/;
/** Commas separate acts in a list, and fields only on other lines. */
const FIELD_SEPARATOR_OR_COMMA = /( [-–—|@] |: | \(|, ?)/;
const ENGLISH_WEEKDAY_ABBREVIATION = /^(mon|tue|wed|thu|fri|sat|sun)/i;

/** Returns null for a line without words. */
export function parseLineUpLine(
  rawText: string,
  line: number,
): LineUpLine | null {
  const text = removeDecoration(rawText);
  if (!/[\p{L}\p{N}!]/u.test(text)) {
    return null;
  }
  const empty = { line, date: '', stage: '', start: '', actText: '' };
  const headingLabels = parseHeading(text);
  if (headingLabels) {
    return { ...empty, ...headingLabels, hasLeadingLabel: true };
  }
  const time =
    text.length > MAX_TIMED_LINE_LENGTH
      ? null
      : (LEADING_TIME.exec(text) ?? INNER_TIME.exec(text));
  if (!time?.[1]) {
    return { ...empty, ...splitLabels(text, FIELD_SEPARATOR) };
  }

  const before = trimSeparators(text.slice(0, time.index));
  const after = trimSeparators(text.slice(time.index + time[0].length));
  if (after === '' && isDay(before)) {
    return { ...empty, date: before, start: time[1], hasLeadingLabel: true };
  }
  const fields = splitLabels(
    [before, after].filter(Boolean).join(' | '),
    FIELD_SEPARATOR_OR_COMMA,
  );
  // "@" and a spreadsheet's next cell name a stage, whatever it is called.
  const [actText = '', stage] = fields.stage
    ? [fields.actText]
    : fields.actText.split(/ [@|] /);
  return {
    ...fields,
    line,
    start: time[1],
    actText,
    stage: stage ?? fields.stage,
  };
}

function removeDecoration(text: string): string {
  return text
    .trim()
    .replace(/\t+/g, ' | ')
    .replace(/\s+/g, ' ')
    .replaceAll('**', '')
    .replace(BULLET, '')
    .replace(TRAILING_DECORATION, '')
    .trim();
}

function trimSeparators(text: string): string {
  return text.replace(EDGE_SEPARATORS, '');
}

/** Reads a line that has nothing but a day, a stage or both. */
function parseHeading(text: string): Labels | null {
  if (/\d:\d\d|\d ?[ap]m\b/i.test(text)) {
    return null;
  }
  if (isDay(text)) {
    return { date: text, stage: '' };
  }
  const fields = trimSeparators(text)
    .split(FIELD_SEPARATOR_OR_COMMA)
    .filter((_part, index) => index % 2 === 0);
  if (fields.every(isLabel)) {
    return joinLabels(fields);
  }
  return text.endsWith(':') ? { date: '', stage: trimSeparators(text) } : null;
}

/** Takes the days and stages off both ends of `text`. At least one field stays, as the act. */
function splitLabels(
  text: string,
  separator: RegExp,
): Omit<LineUpLine, 'line' | 'start'> {
  // Fields have even indexes, with their separators between them.
  const parts = text.split(separator);
  const labels: string[] = [];
  while (parts.length > 1 && isLabel(parts[0] ?? '')) {
    labels.push(...parts.splice(0, 2).slice(0, 1));
  }
  const hasLeadingLabel = labels.length > 0;
  while (parts.length > 1 && isLabel(parts.at(-1) ?? '')) {
    labels.push(...parts.splice(-2).slice(1));
  }
  return { ...joinLabels(labels), actText: parts.join(''), hasLeadingLabel };
}

function joinLabels(fields: string[]): Labels {
  const labels = fields.map(removeParentheses);
  return {
    date: labels.filter(isDay).join(' '),
    stage: labels.find(isStageName) ?? '',
  };
}

function isLabel(field: string): boolean {
  const label = removeParentheses(field);
  return isDay(label) || isStageName(label);
}

function removeParentheses(field: string): string {
  return field.replace(/^\(|\)$/g, '');
}

/** "5", "10.000" and "Sam" can be days in a date column, but here they are names. */
function isDay(text: string): boolean {
  const isDistinctive = /\d/.test(text)
    ? /\p{L}|\d\/\d|\d[-.]\d+[-.]\d/u.test(text)
    : text.length > 4 || ENGLISH_WEEKDAY_ABBREVIATION.test(text);
  return isDistinctive && parseDayLabel(text) !== null;
}
