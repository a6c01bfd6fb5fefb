import type { DiaryShow } from '../show';

export interface Anniversary {
  show: DiaryShow;
  yearCount: number;
}

/** Returns the shows that took place on today's day and month in an earlier year. */
export function findAnniversaries(
  shows: readonly DiaryShow[],
  today: string,
): Anniversary[] {
  const monthAndDay = today.slice(4);
  return shows
    .filter(
      ({ date, datePrecision }) =>
        date.endsWith(monthAndDay) && date < today && datePrecision === 'day',
    )
    .map(show => ({
      show,
      yearCount: Number(today.slice(0, 4)) - Number(show.date.slice(0, 4)),
    }));
}
