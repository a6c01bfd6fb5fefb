import type { DateCandidates, DateProblem } from './dates.ts';
import { DATE_ORDERS, type DateOrder } from './dateText.ts';

export interface DateCell {
  text: string;
  candidates: DateCandidates | DateProblem;
}

/** A date of the file that has several readings. */
export interface DateExample {
  text: string;
  readings: { order: DateOrder; date: string }[];
}

export interface DateOrderInfo {
  /** Null until the user answers; the shows are then provisional. */
  order: DateOrder | null;
  example: DateExample;
}

interface OrderHints {
  /** The user's answer. */
  chosenOrder?: DateOrder;
  /** What the file's header or format says. */
  declaredOrder?: DateOrder;
}

const PROVISIONAL_ORDER = 'month_first';
/** One mistyped date in a long file does not unsettle its order. */
const MAX_DISSENTING_SHARE = 0.05;
/** A shorter list is too often chronological by chance. */
const MIN_CHRONOLOGICAL_ROW_COUNT = 4;
const MAX_OUT_OF_SEQUENCE_SHARE = 0.1;

/** Returns the order in which to read cells. info is null when every order gives the same dates. */
export function resolveDateOrder(
  cells: DateCell[],
  { chosenOrder, declaredOrder }: OrderHints,
): { order: DateOrder; info: DateOrderInfo | null } {
  const dates = cells.flatMap(({ text, candidates }) =>
    typeof candidates === 'string' || candidates.any
      ? []
      : { text, candidates },
  );
  const rows = dates.map(date => date.candidates);
  const votedOrder = findVotedOrder(rows);
  // Every "19-07-04" also reads as day first, so the votes cannot rule this out.
  const mayBeYearFirst =
    declaredOrder === 'year_first' || isChronologicalOnlyByYear(rows);
  const detectedOrder =
    mayBeYearFirst && votedOrder !== 'year_first' ? undefined : votedOrder;
  const order = chosenOrder ?? detectedOrder ?? declaredOrder ?? null;
  const example = findExample(
    dates,
    DATE_ORDERS.filter(item => mayBeYearFirst || item !== 'year_first'),
  );
  return {
    order: order ?? votedOrder ?? PROVISIONAL_ORDER,
    info: example && { order, example },
  };
}

/** Reads the order from a header such as "Date (dd/mm/yyyy)". */
export function findHeaderDateOrder(header: string): DateOrder | undefined {
  if (/\b(?:dd?|jj|tt|gg)\W?mm?\W?[yaj]{2}/i.test(header)) {
    return 'day_first';
  }
  if (/\byy\W?mm\W?dd/i.test(header)) {
    return 'year_first';
  }
  return /\bmm?\W?dd?\W?yy/i.test(header) ? 'month_first' : undefined;
}

/** Returns the order that the rows with one valid reading agree on. */
function findVotedOrder(rows: DateCandidates[]): DateOrder | undefined {
  const votes = rows.flatMap(getOrderVote);
  const winner = [...Map.groupBy(votes, vote => vote)].find(
    ([, group]) => group.length >= votes.length * (1 - MAX_DISSENTING_SHARE),
  );
  if (winner) {
    return winner[0];
  }
  // "22-09-25" also reads as day first, so one "98-05-01" has to settle it.
  const isYearFirst =
    votes.includes('year_first') && rows.every(row => row.year_first);
  return isYearFirst ? 'year_first' : undefined;
}

function getOrderVote(candidates: DateCandidates): DateOrder[] {
  const { day_first, month_first, year_first } = candidates;
  if (day_first && month_first) {
    return [];
  }
  if (day_first ?? month_first) {
    return [day_first ? 'day_first' : 'month_first'];
  }
  return year_first ? ['year_first'] : [];
}

function isChronologicalOnlyByYear(rows: DateCandidates[]): boolean {
  return (
    rows.length >= MIN_CHRONOLOGICAL_ROW_COUNT &&
    isChronological(rows, 'year_first') &&
    !isChronological(rows, 'day_first') &&
    !isChronological(rows, 'month_first')
  );
}

/** Whether every row has a reading in order, and those run oldest first or newest first. */
function isChronological(rows: DateCandidates[], order: DateOrder): boolean {
  const dates = rows.flatMap(row => row[order]?.date ?? []);
  const forwardCount = dates.filter(
    (date, index) => date > (dates[index - 1] ?? date),
  ).length;
  const backwardCount = dates.filter(
    (date, index) => date < (dates[index - 1] ?? date),
  ).length;
  return (
    dates.length === rows.length &&
    Math.min(forwardCount, backwardCount) <=
      dates.length * MAX_OUT_OF_SEQUENCE_SHARE
  );
}

/** Finds the first date that two of orders read differently. */
function findExample(
  dates: { text: string; candidates: DateCandidates }[],
  orders: DateOrder[],
): DateExample | null {
  for (const { text, candidates } of dates) {
    const readings = orders.flatMap(order =>
      candidates[order]?.datePrecision === 'day'
        ? { order, date: candidates[order].date }
        : [],
    );
    const distinctDates = new Set(readings.map(reading => reading.date));
    if (readings.length > 1 && distinctDates.size === readings.length) {
      return { text, readings };
    }
  }
  return null;
}
