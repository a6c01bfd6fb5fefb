import { buildShow } from '../../test/support/buildShow';
import { capitalizeName, getEventQuery, getQueryEvent } from './prefill';

it.each([
  ['red rocks', 'Red Rocks'],
  ['THE WAR ON DRUGS', 'The War on Drugs'],
  ['pete’s', 'Pete’s'],
  ['AC/DC', 'AC/DC'],
  ['dEUS', 'dEUS'],
])('capitalizes %s as %s', (name, expected) => {
  expect(capitalizeName(name)).toBe(expected);
});

it.each([
  [{ date: '2022-09-14' }, { date: '2022-09-14', datePrecision: 'day' }],
  [
    { year: 2022, month: 9 },
    { date: '2022-09-01', datePrecision: 'month' },
  ],
  [{ year: 2022 }, { date: '2022-01-01', datePrecision: 'year' }],
])('prefills the date of %j with its precision', (query, expected) => {
  expect(getQueryEvent(query)).toMatchObject(expected);
});

it('searches by year for a show whose day is unknown', () => {
  const query = getEventQuery(
    buildShow({ date: '2009-01-01', datePrecision: 'year' }),
  );
  expect([query.date, query.year, query.month]).toEqual([
    undefined,
    2009,
    undefined,
  ]);
});
