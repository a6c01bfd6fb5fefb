import { getLineType, joinSetLines } from './joinSetLines.ts';
import { type LineUpLine, parseLineUpLine } from './lineUpLines.ts';
import { splitActs } from './splitActs.ts';
import type { ScheduleRow, ScheduleSource } from './types.ts';

const BILLING_HEADING =
  /^(headliners?|line-? ?up|support|with|plus|also|featuring|special guests?)$/i;
/** What posters and running orders list beside their acts: more to come, doors, links and date ranges. */
const NON_ACT =
  /^((\+|&|and|plus) ?(many |much |lots )?more\b|(many )?more (tba|tbc|to be announced)|(doors|gates)( open| close)?$|curfew$|changeover$|https?:\/\/|www\.|\d\d? ?[-–] ?\d\d? \p{L}+ \d{4}$|\p{L}+ \d\d? ?[-–] ?\d\d?,? \d{4}$)/iu;

/** Reads a line-up as people paste it: acts, with optional times, under day and stage headings. */
export function readLineUp(text: string): ScheduleSource {
  const lines = joinSetLines(
    markStageHeadings(
      text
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

/** In a running order, a name without a time that opens a block of timed sets is their stage. */
function markStageHeadings(lines: LineUpLine[]): LineUpLine[] {
  return lines.map((line, index) => {
    const previous = lines[index - 1];
    const next = lines[index + 1];
    const isBlockStart =
      previous !== undefined &&
      (getLineType(previous) === 'day' ||
        (getLineType(previous) === 'set' && previous.line < line.line - 1));
    const isHeading =
      isBlockStart &&
      next !== undefined &&
      getLineType(next) === 'set' &&
      getLineType(line) === 'act' &&
      line.date + line.stage === '' &&
      splitActs(line.actText, false).length === 1;
    return isHeading
      ? { ...line, stage: line.actText, actText: '', hasLeadingLabel: true }
      : line;
  });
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
