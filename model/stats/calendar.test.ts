import { buildShow } from '../../test/support/buildShow';
import {
  buildTimeline,
  findBiggestYear,
  findDefaultYear,
  groupByMonth,
  listYears,
} from './calendar';

function groupYears(...years: number[]) {
  return listYears(years.map(year => buildShow({ date: `${year}-01-01` })));
}

it('keeps a year-only show out of January', () => {
  const show = buildShow({ date: '1998-01-01', datePrecision: 'year' });
  const { months, withoutMonth } = groupByMonth([show]);
  expect(months.flat()).toEqual([]);
  expect(withoutMonth).toEqual([show]);
});

it('counts a month-only show in its month', () => {
  const show = buildShow({ date: '1998-03-01', datePrecision: 'month' });
  expect(groupByMonth([show]).months[2]).toEqual([show]);
});

it.each([
  ['pads a single year to five', [2026], [2022, 2023, 2024, 2025, 2026]],
  ['fills a short gap', [2026, 2021], [2021, 2022, 2023, 2024, 2025, 2026]],
  [
    'skips a long gap',
    [2026, 2022, 1969],
    [1969, 2022, 2023, 2024, 2025, 2026],
  ],
])('buildTimeline %s', (_title, years, expectedYears) => {
  expect(buildTimeline(groupYears(...years)).map(({ year }) => year)).toEqual(
    expectedYears,
  );
});

it.each([
  [[2026, 2025, 2025], 2025],
  [[2026, 2025], null],
  [[2026], null],
])('finds the biggest year of %j', (years, expectedYear) => {
  expect(findBiggestYear(groupYears(...years))).toBe(expectedYear);
});

it.each([
  ['last year in January', '2027-01-10', [2027, 2026, 2026], 2026],
  ['this year from March', '2027-03-01', [2027, 2026, 2026], 2027],
  ['this year once it has as many shows', '2027-01-10', [2027, 2026], 2027],
  ['this year after an empty year', '2027-01-10', [2027, 2025, 2025], 2027],
  ['the latest year with shows', '2027-01-10', [2025, 2024, 2024], 2025],
])('findDefaultYear returns %s', (_title, today, years, expectedYear) => {
  const now = new Date(`${today}T12:00`);
  expect(findDefaultYear(groupYears(...years), now)?.year).toBe(expectedYear);
});
