import { expect, it } from 'vitest';
import { parseClockRange } from './clockTimes.ts';

const toMinutes = clock =>
  clock && Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3));

it.each([
  ['20:30', '20:30', null],
  ['20.30', '20:30', null],
  ['20h30', '20:30', null],
  ['2030', '20:30', null],
  ['20:30:00', '20:30', null],
  ['8pm', '20:00', null],
  ['12:15 a.m.', '00:15', null],
  ['12:15 PM', '12:15', null],
  ['Midnight', '00:00', null],
  ['25:00', '25:00', null],
  ['11:00 PM - 12:30 AM', '23:00', '00:30'],
  ['8:30–9:30 PM', '20:30', '21:30'],
  ['11 to 1am', '23:00', '01:00'],
  ['11:30-12:30pm', '11:30', '12:30'],
  ['23:00 - late', '23:00', null],
])('reads %s as %s to %s', (text, start, end) => {
  expect(parseClockRange(text)).toEqual({
    startMinutes: toMinutes(start),
    endMinutes: toMinutes(end),
  });
});

it.each(['', 'soon', '20:75', '13:00 pm', '1-2-3'])(
  'returns null for "%s"',
  text => {
    expect(parseClockRange(text)).toBeNull();
  },
);
