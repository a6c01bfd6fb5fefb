import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { chooseDate, readDateCandidates } from './dates.ts';

/** Returns the known part of the date, or the problem. */
function readDate(date, otherCells = {}, order = 'day_first') {
  const candidates = readDateCandidates(
    { date, year: '', month: '', day: '', ...otherCells },
    2027,
  );
  if (typeof candidates === 'string') {
    return candidates;
  }
  const result = chooseDate(candidates, order);
  return result.date.slice(
    0,
    { day: 10, month: 7, year: 4 }[result.datePrecision],
  );
}

test.each([
  '2019-07-04',
  '2019/7/4',
  '20190704',
  '2019-07-04T23:30:00-07:00',
  '2019-07-04 00:00:00',
  '4.7.2019',
  '04/07/19',
  '04/07/2019 8:00 PM',
  '04/07/19 20.30',
  '4 Jul 19, 20 Uhr',
  '04/07/19 (day 2)',
  '4./5.07.2019',
  '4 - 6/07/2019',
  'Thu 4 & 5/07/19',
  'Thu 04/07/2019',
  '4-Jul-19',
  '04JUL2019',
  'July 4th, 2019',
  'Jul 4, 19',
  'Thursday, 4 July 2019 at 8pm',
  'Thu Jul 04 2019 20:00:00 GMT+0200',
  '4. Juli 2019',
  'mar. 4 juil. 2019',
  '4 juillet 2019 à 20h30',
  '4 de julio de 2019',
  '4 luglio 2019',
  '4 lipca 2019',
  '4 июля 2019 г.',
  '2019年7月4日',
  '43650',
])('reads %s as 4 July 2019', text => {
  expect(readDate(text)).toBe('2019-07-04');
});

test.each([
  ['24-26 June 2016', '2016-06-24'],
  ['June 24–26, 2016', '2016-06-24'],
  ['Mar 30 - Apr 2, 2016', '2016-03-30'],
  ['24-26/06/2016', '2016-06-24'],
  ['24/06 - 26/06/2016', '2016-06-24'],
  ['24/06/2016 - 26/06/2016', '2016-06-24'],
  ['30 Dec - 1 Jan 2020', '2019-12-30'],
])('reads the range %s as its first day', (text, expected) => {
  expect(readDate(text)).toBe(expected);
});

test.each([
  ['2019', '2019'],
  ['Summer 2019', '2019'],
  ['-/-/2019', '2019'],
  ['??.??.2019', '2019'],
  ['2019-00-00', '2019'],
  ['2019-07', '2019-07'],
  ['07/2019', '2019-07'],
  ['-/07/2019', '2019-07'],
  ['2019-07-xx', '2019-07'],
  ['July 2019', '2019-07'],
  ["Jul '19", '2019-07'],
  ['July 2019 (day 2)', '2019-07'],
  ['Jul-98', '1998-07'],
])('keeps only what %s knows', (text, expected) => {
  expect(readDate(text)).toBe(expected);
});

test.each([
  ['', 'missing_date'],
  ['22-Oct', 'missing_year'],
  ['June 24-26', 'missing_year'],
  ['22/10', 'missing_year'],
  ['31/02/2019', 'invalid_date'],
  ['29/02/2019', 'invalid_date'],
  ['4 Jully 2019', 'invalid_date'],
  ['4/7/219', 'invalid_date'],
  ['1990s', 'invalid_date'],
  ['2018-2019', 'invalid_date'],
  ['long ago', 'invalid_date'],
  [`2019${'?'.repeat(100)}`, 'invalid_date'],
])('reports "%s" as %s', (text, expected) => {
  expect(readDate(text)).toBe(expected);
});

test.each([
  ['30.12.-01.01.2020', 'day_first'],
  ['12/30 - 1/1/20', 'month_first'],
])('starts the New Year range %s in the year before', (text, order) => {
  expect(readDate(text, {}, order)).toBe('2019-12-30');
});

test('takes a missing year from the year column', () => {
  expect(readDate('22-Oct', { year: '2016' })).toBe('2016-10-22');
});

test('builds a date from year, month and day columns', () => {
  expect(readDate('', { year: '2016', month: 'März', day: '3' })).toBe(
    '2016-03-03',
  );
});

test.each([
  ['1/1/28', '2028-01-01'],
  ['1/1/69', '1969-01-01'],
])('expands the two-digit year of %s', (text, expected) => {
  expect(readDate(text)).toBe(expected);
});

test('reads any date as Intl spells it in the main European languages', async () => {
  await fc.assert(
    fc.property(
      fc.date({
        min: new Date('1960-01-01'),
        max: new Date('2026-12-31'),
        noInvalidDate: true,
      }),
      fc.constantFrom(
        'en-US',
        'en-GB',
        'fr',
        'de',
        'es',
        'it',
        'pt',
        'nl',
        'sv',
        'da',
        'pl',
      ),
      fc.constantFrom('short', 'medium', 'long', 'full'),
      (date, locale, dateStyle) => {
        const text = date.toLocaleDateString(locale, {
          dateStyle,
          timeZone: 'UTC',
        });
        const order = locale === 'en-US' ? 'month_first' : 'day_first';
        expect(readDate(text, {}, order)).toBe(date.toISOString().slice(0, 10));
      },
    ),
    { seed: 7, numRuns: 1000 },
  );
});
