import dayjs from 'dayjs';

/** Formats how long ago an ISO instant was: "Just now", "5 min", "2 h", "Yesterday", "3 d", then its date. */
export function formatElapsedTime(instant: string, now: Date): string {
  const then = dayjs(instant);
  const minuteCount = dayjs(now).diff(then, 'minute');
  const dayCount = dayjs(now).startOf('day').diff(then.startOf('day'), 'day');
  if (minuteCount < 1) {
    return 'Just now';
  }
  if (minuteCount < 60) {
    return `${minuteCount} min`;
  }
  if (minuteCount < 24 * 60 || dayCount === 0) {
    return `${Math.floor(minuteCount / 60)} h`;
  }
  if (dayCount < 7) {
    return dayCount === 1 ? 'Yesterday' : `${dayCount} d`;
  }
  return then.format(then.isSame(now, 'year') ? 'D MMM' : 'D MMM YYYY');
}
