import { getLineType, joinSetLines } from './joinSetLines.ts';
import { type LineUpLine, parseLineUpLine } from './lineUpLines.ts';
import { splitActs } from './splitActs.ts';
import type { ScheduleRow, ScheduleSource } from './types.ts';

const BILLING_HEADING =
  /^(headliners?|line-? ?up|support|with|plus|also|featuring|special guests?)$/i;
/** What posters and running orders list beside their acts: more to come, doors, links and date ranges. */
const NON_ACT =
  /^((\+|&|and|plus) ?(many |much |lots )?more\b|(many )?more (tba|tbc|to be announced)|(doors|gates)( open| close)?$|curfew$|changeover$|https?:\/\/|www\.|\d\d? ?[-–] ?\d\d? \p{L}+ \d{4}$|\p{L}+ \d\d? ?[-–] ?\d\d?,? \d{4}$)/iu;

const FOUR_DIGIT_TIME =
  /(?<=^|^\d{4} ?[-–] ?)([0-2]\d)([0-5][05])(?=[ \t:–-]+\S)/gm;

/** Reads a line-up as people paste it: acts, with optional times, under day and stage headings. */
export function readLineUp(text: string): ScheduleSource {
  const lines = joinSetLines(
    markStageHeadings(
      addTimeColons(text)
        .split(/\r\n?|\n/)
        .flatMap((rawText, index) => parseLineUpLine(rawText, index + 1) ?? []),
    ),
  );
  // Days are usually divided into stages. A text that opens the other way keeps its stage across days.
  const [firstHeading, secondHeading] = lines.filter(line => !line.actText);
  const isStageOutermost =
    firstHeading?.date === '' &&
    Boolean(secondHeading?.date) &&
    !lines[lines.indexOf(firstHeading) + 1]?.actText;

  const source: ScheduleSource = { rows: [], skippedRows: [] };
  let date: string | null = null;
  let stage = '';
  for (const line of lines) {
    if (line.hasLeadingLabel && line.date && line.date !== date) {
      date = line.date;
      stage = isStageOutermost ? stage : '';
    }
    const lineStage = BILLING_HEADING.test(line.stage) ? '' : line.stage;
    if (line.hasLeadingLabel && lineStage && !line.start) {
      stage = lineStage;
    }
    addActs(source, line, {
      date: line.date || date,
      stage: lineStage || stage,
    });
  }
  return source;
}

/** One line that starts with "1800" is a name, such as "1200 Micrograms"; several are a running order. */
function addTimeColons(text: string): string {
  const matchCount = text.match(FOUR_DIGIT_TIME)?.length ?? 0;
  return matchCount > 1 ? text.replace(FOUR_DIGIT_TIME, '$1:$2') : text;
}

/** In a running order, a name without a time that opens a block of timed sets is their stage. */
function markStageHeadings(lines: LineUpLine[]): LineUpLine[] {
  return lines.map((line, index) => {
    const previous = lines[index - 1];
    const next = lines[index + 1];
    const isHeading =
      previous !== undefined &&
      next !== undefined &&
      getLineType(line) === 'act' &&
      getLineType(next) === 'set' &&
      line.date + line.stage === '' &&
      splitActs(line.actText, false).length === 1 &&
      isBlockStart(previous, line, next);
    return isHeading
      ? { ...line, stage: line.actText, actText: '', hasLeadingLabel: true }
      : line;
  });
}

/** A block starts under a day, after an empty line, or with capitals that the acts do not have. */
function isBlockStart(
  previous: LineUpLine,
  line: LineUpLine,
  next: LineUpLine,
): boolean {
  const hasLowerCase = ({ actText }: LineUpLine): boolean =>
    /\p{Ll}/u.test(actText);
  const isSetApart =
    previous.line < line.line - 1 ||
    (/\p{Lu}{5}| \p{Lu}{2}/u.test(line.actText) &&
      !hasLowerCase(line) &&
      hasLowerCase(next));
  return (
    getLineType(previous) === 'day' ||
    (getLineType(previous) === 'set' && isSetApart)
  );
}

function addActs(
  source: ScheduleSource,
  { line, start, actText, hasLeadingLabel }: LineUpLine,
  labels: Pick<ScheduleRow, 'date' | 'stage'>,
): void {
  for (const name of start ? [actText] : splitActs(actText, hasLeadingLabel)) {
    if (NON_ACT.test(name)) {
      source.skippedRows.push({ line, reason: 'missing_artist', text: name });
    } else {
      source.rows.push({ line, artistName: name, start, end: '', ...labels });
    }
  }
}
