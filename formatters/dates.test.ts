import { formatDateRange, formatShowDate } from './dates';

it.each([
  ['day', '1 Jan 2022'],
  ['month', 'Jan 2022'],
  ['year', '2022'],
] as const)('formats a date with %s precision', (precision, expected) => {
  expect(formatShowDate('2022-01-01', precision)).toBe(expected);
});

it.each([
  ['2026-07-17', '2026-07-17', '17 Jul'],
  ['2026-07-17', '2026-07-19', '17–19 Jul'],
  ['2026-07-30', '2026-08-01', '30 Jul–1 Aug'],
])('formats the range from %s to %s', (startDate, endDate, expected) => {
  expect(formatDateRange(startDate, endDate)).toBe(expected);
});
