/** Formats 12345 as "12,345". */
export function formatNumber(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Formats a count with its noun: "1 set", "3 sets". */
export function formatCount(
  count: number,
  singular: string,
  plural: string = `${singular}s`,
): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

const ORDINAL_SUFFIXES: Record<number, string> = { 1: 'st', 2: 'nd', 3: 'rd' };

/** Formats 3 as "3rd" and 13 as "13th". */
export function formatOrdinal(value: number): string {
  const isTeen = Math.floor(value / 10) % 10 === 1;
  const suffix = isTeen ? 'th' : (ORDINAL_SUFFIXES[value % 10] ?? 'th');
  return `${formatNumber(value)}${suffix}`;
}

/** Formats how often: "once", "twice", "3 times". */
export function formatTimes(count: number): string {
  return ['once', 'twice'][count - 1] ?? formatCount(count, 'time');
}
