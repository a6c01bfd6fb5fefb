import { expect, it } from 'vitest';
import { parseScheduleFile } from './parseSchedule.ts';
import { describeSets } from '../../../../test/schedules.ts';

function parseEvents(...events) {
  const lines = events.flatMap(event => [
    'BEGIN:VEVENT',
    'UID:shared',
    ...event,
    'END:VEVENT',
  ]);
  const text = ['BEGIN:VCALENDAR', ...lines, 'END:VCALENDAR'].join('\r\n');
  return parseScheduleFile(
    { name: 'a.ics', bytes: Buffer.from(text) },
    { timeZone: 'Europe/Madrid' },
  );
}

it.each([
  ['floating', 'DTSTART:20260605T010000'],
  ['UTC', 'DTSTART:20260604T230000Z'],
  ['zoned', 'DTSTART;TZID=Europe/Lisbon:20260605T000000'],
  ['Windows-zoned', 'DTSTART;TZID=Romance Standard Time:20260605T010000'],
  ['prefixed', 'DTSTART;TZID=/example.org/1/Europe/Lisbon:20260605T000000'],
  ['unknown-zoned', 'DTSTART;TZID=Festival:20260605T010000'],
])('places a %s time in the festival zone', (_kind, start) => {
  const schedule = parseEvents([start, 'DURATION:PT45M', 'SUMMARY:Moth Club']);
  expect(describeSets(schedule)).toEqual([
    '2026-06-04 | 01:00-01:45 | Moth Club',
  ]);
});

it("places a time by the calendar's own definition of its zone", () => {
  const text = `BEGIN:VCALENDAR
BEGIN:VTIMEZONE
TZID:Customized Time Zone
BEGIN:STANDARD
DTSTART:16010101T000000
TZOFFSETFROM:+0900
TZOFFSETTO:+0900
END:STANDARD
END:VTIMEZONE
BEGIN:VEVENT
DTSTART;TZID="Customized Time Zone":20260605T200000
SUMMARY:Moth Club
END:VEVENT
END:VCALENDAR`;
  const { sets } = parseScheduleFile(
    { name: 'a.ics', bytes: Buffer.from(text) },
    { timeZone: 'UTC' },
  );
  expect(sets[0].startsAt).toEqual(new Date('2026-06-05T11:00Z'));
});

it.each([
  ['', 'DTSTART;TZID=America/Chicago:20260717T200000'],
  ['X-WR-TIMEZONE:America/Chicago', 'DTSTART:20260718T010000Z'],
])("prefers the calendar's zone to the phone's: %s %s", (property, start) => {
  const text = `BEGIN:VCALENDAR\n${property}\nBEGIN:VEVENT\n${start}\nSUMMARY:A\nEND:VEVENT\nEND:VCALENDAR`;
  const schedule = parseScheduleFile(
    { name: 'a.ics', bytes: Buffer.from(text) },
    { fallbackTimeZone: 'Europe/London' },
  );
  expect(describeSets(schedule)).toEqual(['2026-07-17 | 20:00 | A']);
});

it('reads an all-day event as a set without a time', () => {
  const schedule = parseEvents([
    'DTSTART;VALUE=DATE:20260605',
    'SUMMARY:Moth Club',
  ]);
  expect(describeSets(schedule)).toEqual(['2026-06-05 | Moth Club']);
});

it('removes only the location from a summary', () => {
  const schedule = parseEvents([
    'DTSTART:20260605T200000',
    'LOCATION:Pier\\, North',
    'SUMMARY;LANGUAGE=en:Live at Dawn at ',
    ' Pier\\, North',
  ]);
  expect(schedule.sets).toMatchObject([
    { artistName: 'Live at Dawn', stage: 'Pier, North' },
  ]);
});

it('keeps events that share a UID', () => {
  const schedule = parseEvents(
    ['DTSTART:20260605T200000', 'SUMMARY:A'],
    ['DTSTART:20260605T210000', 'SUMMARY:B'],
  );
  expect(schedule.sets).toHaveLength(2);
});

it('reports cancelled, recurring and undated events by line', () => {
  const schedule = parseEvents(
    ['DTSTART:20260605T200000', 'SUMMARY:A'],
    ['DTSTART:20260605T200000', 'SUMMARY:B', 'STATUS:CANCELLED'],
    ['DTSTART:20260605T200000', 'SUMMARY:C', 'RRULE:FREQ=DAILY'],
    ['DTSTART:soon', 'SUMMARY:D'],
  );
  expect(schedule.skippedRows.map(row => [row.line, row.reason])).toEqual([
    [7, 'cancelled'],
    [13, 'recurring'],
    [19, 'invalid_date'],
  ]);
});

it('refuses a file that ends inside an event', () => {
  const bytes = Buffer.from('BEGIN:VCALENDAR\nBEGIN:VEVENT\nSUMMARY:A');
  expect(() =>
    parseScheduleFile({ name: 'a.ics', bytes }, { timeZone: 'UTC' }),
  ).toThrow('the file ends inside');
});
