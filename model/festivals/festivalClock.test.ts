import { buildSchedule } from '../../test/support/buildFestival';
import {
  getCurrentDate,
  getInstantOnDay,
  parseClockTime,
} from './festivalClock';

const { days } = buildSchedule();

it("places 01:00 in the night after the day, in the festival's zone", () => {
  expect(getInstantOnDay(days[0], '01:00')).toBe(
    new Date('2026-07-18T01:00+09:00').toISOString(),
  );
});

it.each([
  ['2026-07-01T12:00+09:00', '2026-07-17'],
  ['2026-07-18T05:59+09:00', '2026-07-17'],
  ['2026-07-18T06:00+09:00', '2026-07-18'],
  ['2026-08-01T12:00+09:00', '2026-07-17'],
])('at %s opens on %s', (now, expectedDate) => {
  expect(getCurrentDate(days, Date.parse(now))).toBe(expectedDate);
});

it.each([
  ['21:30', '21:30'],
  ['2130', '21:30'],
  [' 9.30 PM', '21:30'],
  ['12am', '00:00'],
  ['24:00', null],
  ['13pm', null],
  ['late', null],
  ['', null],
])('reads "%s" as %s', (text, expectedTime) => {
  expect(parseClockTime(text)).toBe(expectedTime);
});
