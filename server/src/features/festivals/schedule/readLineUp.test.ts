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
  '1200 Micrograms',
  'Florence + the Machine',
  'Sam',
  '*NSYNC',
  '#1 Dads',
  'The Doors',
  'Low Tide (DJ set)',
  '宇多田ヒカル',
])('keeps the name %s', name => {
  expect(listArtists(parseLines(name))).toEqual([name]);
});

it('splits a poster line into acts', () => {
  expect(
    listArtists(parseLines('A • Tyler, the Creator · C', 'D, E, F, G')),
  ).toEqual(['A', 'Tyler, the Creator', 'C', 'D', 'E', 'F', 'G']);
});

it.each([
  'SATURDAY 18 JULY – Pier Stage\n19:00 Low Tide',
  'Pier Stage (Saturday)\n19:00 Low Tide',
  'Pier Stage\nSaturday\n19:00 Low Tide',
  '**Saturday**\n--- Pier Stage ---\n🎸 7pm Low Tide',
  'Sat 19:00 Low Tide - Pier Stage',
  'Saturday, 18 July, 19:00 - Low Tide (Pier Stage)',
  'Low Tide, Pier Stage, Saturday 7pm',
  'Day Two\nLow Tide - 19:00 - Pier Stage',
  'Sa 18.07.\n19.00 Uhr | Pier Stage | Low Tide',
  'Sam. 18 juil.\nPier Stage 19h Low Tide',
  'Lørdag\nLow Tide\nPier Stage\n19:00',
  '7月18日(土)\nPier Stage\n19:00\nLow Tide',
])('finds the day, time, stage and act in %j', text => {
  expect(describeSets(parseLines(text))).toEqual([
    '2026-07-18 | 19:00 | Pier Stage | Low Tide',
  ]);
});

it('gives each act the time and stage on the lines below it', () => {
  const schedule = parseLines(
    'A',
    '18:00',
    'Main Stage',
    'B',
    '19:00',
    'The Barn',
  );
  expect(describeSets(schedule)).toEqual([
    '2026-07-17 | 18:00 | Main Stage | A',
    '2026-07-17 | 19:00 | The Barn | B',
  ]);
});

it.each([
  'Friday\nHedgerow\n18:00 Low Tide\n\nThe Barn\n19:00 Moth Club',
  'Friday\nHedgerow\n1800 Low Tide\nThe Barn:\n1900 Moth Club',
])('finds the stages of the running order %j', text => {
  expect(describeSets(parseLines(text))).toEqual([
    '2026-07-17 | 18:00 | Hedgerow | Low Tide',
    '2026-07-17 | 19:00 | The Barn | Moth Club',
  ]);
});

it.each([
  'A / B / AC/DC',
  'A ● B ● AC/DC',
  'A; B; AC/DC',
  'A - B - AC/DC',
  'A, B, AC/DC',
  'Friday: A, B, AC/DC',
  'Headliners:\n•A\n-B\n**AC/DC**',
])('finds three acts in %j', text => {
  expect(listArtists(parseLines(text))).toEqual(['A', 'B', 'AC/DC']);
});

it('keeps an act that is named after a weekday when it has a time', () => {
  expect(describeSets(parseLines('Friday', '21:15 Thursday'))).toEqual([
    '2026-07-17 | 21:15 | Thursday',
  ]);
});

it.each(['+ many more', 'Doors 17:00', '17-19 July 2026', 'www.example.com'])(
  'reports "%s" instead of listing it as an act',
  text => {
    expect(parseLines('18:00 A', text).skippedRows).toMatchObject([
      { line: 2, reason: 'missing_artist' },
    ]);
  },
);

it('takes the day from a heading with opening hours', () => {
  expect(describeSets(parseLines('Sunday 12:00 - 23:00', 'A', 'B'))).toEqual([
    '2026-07-19 | A',
    '2026-07-19 | B',
  ]);
});

it('asks for am or pm when only some times have them', () => {
  expect(() => parseLines('12pm A', '1:30 B', '11pm C')).toThrow('am or pm');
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
