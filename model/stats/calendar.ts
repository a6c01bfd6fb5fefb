import { groupByYear } from '../archive/years';
import type { DiaryShow } from '../show';

export interface YearGroup {
  year: number;
  shows: DiaryShow[];
}

export interface MonthGroups {
  /** Twelve lists, January first. */
  months: DiaryShow[][];
  /** Shows of which only the year is known. */
  withoutMonth: DiaryShow[];
}

const MIN_TIMELINE_YEARS = 5;
const MAX_TIMELINE_GAP_YEARS = 10;
const EARLY_MONTH_COUNT = 2;

// Dates are read as text, so no time zone can move a show into another month or year.

/** Returns the years that have shows, newest first. shows must be sorted newest first. */
export function listYears(shows: readonly DiaryShow[]): YearGroup[] {
  return groupByYear(shows).map(({ year, yearShows }) => ({
    year: Number(year),
    shows: yearShows,
  }));
}

export function groupByMonth(yearShows: readonly DiaryShow[]): MonthGroups {
  const months = Array.from({ length: 12 }, (): DiaryShow[] => []);
  const withoutMonth: DiaryShow[] = [];
  for (const show of yearShows) {
    const monthIndex = Number(show.date.slice(5, 7)) - 1;
    (show.datePrecision === 'year' ? withoutMonth : months[monthIndex])?.push(
      show,
    );
  }
  return { months, withoutMonth };
}

/**
 * Returns the bars of the year chart, oldest first. A year without shows is a
 * bar too, except in a gap so long that it would push the others out of view.
 */
export function buildTimeline(years: readonly YearGroup[]): YearGroup[] {
  const timeline: YearGroup[] = [];
  years.forEach((group, index) => {
    timeline.push(group);
    const previousYear = years[index + 1]?.year;
    const emptyYearCount =
      previousYear === undefined
        ? MIN_TIMELINE_YEARS - timeline.length
        : group.year - previousYear - 1;
    if (emptyYearCount <= MAX_TIMELINE_GAP_YEARS) {
      for (let offset = 1; offset <= emptyYearCount; offset += 1) {
        timeline.push({ year: group.year - offset, shows: [] });
      }
    }
  });
  return timeline.reverse();
}

/** Returns the year with more shows than any other, or null when there is no other year or a tie. */
export function findBiggestYear(years: readonly YearGroup[]): number | null {
  const [first, second] = [...years].sort(
    (left, right) => right.shows.length - left.shows.length,
  );
  return first && second && first.shows.length > second.shows.length
    ? first.year
    : null;
}

/** Returns the latest year, or in January and February last year while it has more shows. */
export function findDefaultYear(
  years: readonly YearGroup[],
  now: Date,
): YearGroup | undefined {
  const [latest, previous] = years;
  const isEarlyInYear = now.getMonth() < EARLY_MONTH_COUNT;
  return isEarlyInYear &&
    previous?.year === now.getFullYear() - 1 &&
    previous.shows.length > (latest?.shows.length ?? 0)
    ? previous
    : latest;
}
