import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { parsePastedSchedule } from './parseSchedule.ts';
import { ScheduleError } from './ScheduleError.ts';
import { describeSets } from '../../../../test/schedules.ts';

const OPTIONS = {
  timeZone: 'Europe/Oslo',
  startDate: '2026-07-17',
  endDate: '2026-07-19',
};
const parseLines = (...lines) => parsePastedSchedule(lines.join('\n'), OPTIONS);
const listArtists = schedule => schedule.sets.map(set => set.artistName);

it('applies day and stage headings to the acts below them', () => {
  const schedule = parseLines(
    'FRIDAY',
    'Pier Stage',
    '18:00 Glass Orchard',
    '01:00 Moth Club',
    '',
    'Sat 18 July:',
    'The Boathouse:',
    '- Low Tide',
  );
  expect(describeSets(schedule)).toEqual([
    '2026-07-17 | 18:00 | Pier Stage | Glass Orchard',
    '2026-07-17 | 01:00 | Pier Stage | Moth Club',
    '2026-07-18 | The Boathouse | Low Tide',
  ]);
});

it.each([
  '18:00-19:00 Maroon 5',
  '6 - 7pm: Maroon 5',
  'Maroon 5 18:00 – 19:00',
  'Maroon 5 - 6:00 PM - 7:00 PM',
  'Maroon 5 (18.00-19.00)',
  '18:00-19:00\tMaroon 5',
])('separates the time from the name in "%s"', line => {
  expect(describeSets(parseLines(line))).toEqual([
    '2026-07-17 | 18:00-19:00 | Maroon 5',
  ]);
});

it('does not take the number that ends a name for the start of a range', () => {
  expect(describeSets(parseLines('Maroon 5 - 9pm'))).toEqual([
    '2026-07-17 | 21:00 | Maroon 5',
  ]);
});

it.each([
  'Taking Back Sunday',
  'The 1975',
  'Crosby, Stills, Nash & Young',
  '"Weird Al',
  '!!!',
  '311',
  'Blink-182',
  'AC/DC',
  '2 Chainz',
  '宇多田ヒカル',
])('keeps the name %s', name => {
  expect(listArtists(parseLines(name))).toEqual([name]);
});

it('splits a poster line into acts', () => {
  expect(
    listArtists(parseLines('A • Tyler, the Creator · C', 'D, E, F, G')),
  ).toEqual(['A', 'Tyler, the Creator', 'C', 'D', 'E', 'F', 'G']);
});

it('counts the acts that have no day', () => {
  expect(parseLines('A', 'B', 'Day 2', 'C').undatedSetCount).toBe(2);
});

it('skips acts under a day outside the festival', () => {
  expect(parseLines('A', 'Monday', 'B').skippedRows).toMatchObject([
    { line: 3, reason: 'outside_dates' },
  ]);
});

it('asks for am or pm when no time shows the half of the day', () => {
  expect(() => parseLines('4:30 A', '11:00 B')).toThrow('am or pm');
});

it('reads cells pasted from a spreadsheet', () => {
  const schedule = parseLines('Artist\tDay\tTime', 'Low Tide\tSunday\t9pm');
  expect(describeSets(schedule)).toEqual(['2026-07-19 | 21:00 | Low Tide']);
});

it('returns valid sets or a ScheduleError for any text', async () => {
  const token = fc.oneof(
    fc.constantFrom(
      '\n',
      ' ',
      'Friday',
      '18:00',
      '-',
      'pm',
      ':',
      ',',
      '"',
      '18/7',
      'Artist',
      'Date',
      'Day 99',
      '\0',
    ),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  await fc.assert(
    fc.property(fc.array(token, { maxLength: 30 }), tokens => {
      let sets = [];
      try {
        sets = parseLines(tokens.join('')).sets;
      } catch (error) {
        expect(error).toBeInstanceOf(ScheduleError);
      }
      for (const set of sets) {
        expect(set.artistName).toMatch(/^[^\s\0]([^\0]*[^\s\0])?$/);
        expect(
          set.date >= OPTIONS.startDate && set.date <= OPTIONS.endDate,
        ).toBe(true);
      }
    }),
    { seed: 5, numRuns: 500 },
  );
});
