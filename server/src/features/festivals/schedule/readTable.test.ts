import * as fc from 'fast-check';
import { DateTime } from 'luxon';
import { describe, expect, it } from 'vitest';
import { parseScheduleFile } from './parseSchedule.ts';
import { describeSets } from '../../../../test/schedules.ts';

function parseLines(lines, options = {}) {
  return parseScheduleFile(
    { name: 'schedule.csv', bytes: Buffer.from(lines.join('\n')) },
    { timeZone: 'America/Los_Angeles', ...options },
  );
}

describe('columns', () => {
  it.each([
    [
      'Stage,Date,Time,Artist',
      'Pier,Friday July 17 2026,8:30 PM - 9:30 PM,Glass Orchard',
    ],
    [
      'Band;Bühne;Datum;Beginn;Ende',
      'Glass Orchard;Pier;17.07.2026;20.30;21.30',
    ],
    [
      'Artiste,Scène,Date,Heure',
      'Glass Orchard,Pier,vendredi 17 juillet 2026,20h30 - 21h30',
    ],
    [
      'Subject,Start Date,Start Time,End Time,Location',
      'Glass Orchard,7/17/26,8:30 PM,9:30 PM,Pier',
    ],
    [
      'act\tstage\tstart\tend',
      'Glass Orchard\tPier\t2026/07/17 20:30\t2026/07/17 21:30',
    ],
    [
      'title,stage,day,timestamp_start,timestamp_end',
      'Glass Orchard,Pier,FRIDAY,2026-07-18T03:30:00Z,2026-07-18T04:30:00Z',
    ],
    [
      'Artist,Stage,Date,Time',
      'Glass Orchard,Pier,2026-07-17 00:00:00,20:30-21:30',
    ],
    ['Artist,Stage,Date,End', 'Glass Orchard,Pier,17 Jul 2026 20:30,21:30'],
  ])('reads the header %s', (header, row) => {
    expect(describeSets(parseLines([header, row]))).toEqual([
      '2026-07-17 | 20:30-21:30 | Pier | Glass Orchard',
    ]);
  });

  it('takes the name and zone from Clashfinder comments', () => {
    const schedule = parseLines(
      [
        '// name,Harbor Lights 2026',
        '// timezone,Europe/London',
        '// Start,End,Name,Location,Short Name,Extra Data',
        '2026/07/17 19:45,2026/07/17 21:00,Glass Orchard,Pier,glasso(1)',
      ],
      { timeZone: undefined },
    );
    expect(schedule).toMatchObject({
      name: 'Harbor Lights 2026',
      sets: [{ startsAt: new Date('2026-07-17T18:45Z') }],
    });
  });

  it('keeps a set whose stage and time are unknown', () => {
    const schedule = parseLines([
      'Artist,Stage,Date,Time',
      'Moth Club,TBA,2026-07-17,TBC',
    ]);
    expect(describeSets(schedule)).toEqual(['2026-07-17 | Moth Club']);
  });

  it('removes markup from names', () => {
    const schedule = parseLines([
      'Artist,Date',
      '<b>Salt &amp;\u00a0Static</b>,2026-07-17',
    ]);
    expect(schedule.sets[0].artistName).toBe('Salt & Static');
  });

  it('refuses a file without a recognized header', () => {
    expect(() => parseLines(['a,b', '1,2'])).toThrow(
      'header names an artist column',
    );
  });
});

describe('sets after midnight', () => {
  const header = 'Artist,Date,Time';
  const daytimeRows = ['A,2026-07-17,20:00', 'B,2026-07-18,20:00'];
  const getNightSet = schedule =>
    schedule.sets.find(set => set.artistName === 'Night');

  it('infers festival days from a night set on the first date', () => {
    const schedule = parseLines([
      header,
      ...daytimeRows,
      'Night,2026-07-17,01:00',
    ]);
    expect(getNightSet(schedule)).toMatchObject({
      date: '2026-07-17',
      startsAt: new Date('2026-07-18T08:00Z'),
    });
  });

  it('infers calendar dates from a night set after the last date', () => {
    const schedule = parseLines([
      header,
      ...daytimeRows,
      'Night,2026-07-19,01:00',
    ]);
    expect(getNightSet(schedule).date).toBe('2026-07-18');
  });

  it('asks for the date kind when both readings fit', () => {
    expect(() =>
      parseLines([header, ...daytimeRows, 'Night,2026-07-18,01:00']),
    ).toThrow('line 4, "2026-07-18 01:00": the set starts after midnight');
  });

  it.each([
    ['calendar', '2026-07-17'],
    ['festival-days', '2026-07-18'],
  ])('applies dateKind %s', (dateKind, expectedDate) => {
    const schedule = parseLines(
      [header, ...daytimeRows, 'Night,2026-07-18,01:00'],
      { dateKind },
    );
    expect(getNightSet(schedule).date).toBe(expectedDate);
  });

  it('starts the festival day at 06:00', () => {
    const schedule = parseLines([
      'Artist,Start',
      'A,2026-07-18 05:59',
      'B,2026-07-18 06:00',
    ]);
    expect(schedule.sets.map(set => set.date)).toEqual([
      '2026-07-17',
      '2026-07-18',
    ]);
  });
});

describe('dates', () => {
  it('infers the date order that gives consecutive days', () => {
    const schedule = parseLines([
      'Artist,Date',
      'A,03/07/2026',
      'B,04/07/2026',
    ]);
    expect(schedule).toMatchObject({
      startDate: '2026-07-03',
      endDate: '2026-07-04',
    });
  });

  it('asks for the order of a single ambiguous date', () => {
    expect(() => parseLines(['Artist,Date', 'A,03/07/2026'])).toThrow(
      'day-first or month-first',
    );
  });

  it('asks for the start date when days are weekdays', () => {
    expect(() => parseLines(['Artist,Day', 'A,Friday'])).toThrow(
      'start date is required',
    );
  });

  it('dates a weekday by the timestamps of other rows', () => {
    const schedule = parseLines([
      'Artist,Day,Start',
      'A,Friday,2026-07-17T20:00-07:00',
      'B,Sunday,',
    ]);
    expect(schedule.sets[1]).toMatchObject({
      date: '2026-07-19',
      startsAt: null,
    });
  });

  it('continues a date without a year into January', () => {
    const schedule = parseLines(['Artist,Date', 'A,1 Jan'], {
      startDate: '2026-12-30',
    });
    expect(schedule.endDate).toBe('2027-01-01');
  });
});

it('reports each skipped row with its line and reason', () => {
  const schedule = parseLines([
    'Artist,Date,Time',
    '"Two\nLines",2026-07-17,20:00',
    ',2026-07-17,21:00',
    'B,2026-02-30,21:00',
    'C,2026-07-17,dusk',
    'D,,21:00',
    'two lines,2026-07-17,8pm',
  ]);
  expect(schedule.skippedRows.map(row => [row.line, row.reason])).toEqual([
    [4, 'missing_artist'],
    [5, 'invalid_date'],
    [6, 'invalid_time'],
    [7, 'missing_date'],
    [8, 'duplicate'],
  ]);
});

it('reads the same instant from every spelling of a start', async () => {
  const spellings = [
    start => `,${start.toUTC().toISO()}`,
    start => `,${start.toFormat('yyyy/MM/dd HH:mm')}`,
    start =>
      start.toFormat("'\"'cccc, LLLL d, yyyy'\"',h:mm a", { locale: 'en-US' }),
    start => start.toFormat('dd.MM.yyyy,HH.mm'),
  ];
  await fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 365 * 24 * 12 }),
      fc.constantFrom(
        'Europe/Madrid',
        'America/Chicago',
        'Asia/Kolkata',
        'Pacific/Auckland',
      ),
      fc.constantFrom(...spellings),
      (slotIndex, timeZone, spell) => {
        const start = DateTime.utc(2026)
          .plus({ minutes: slotIndex * 5 })
          .setZone(timeZone);
        fc.pre(start.getPossibleOffsets().length === 1);
        const { sets } = parseLines(
          ['Artist,Date,Start', `A,${spell(start)}`],
          {
            timeZone,
            dateKind: 'calendar',
            dateOrder: 'day-first',
          },
        );
        expect(sets[0].startsAt).toEqual(start.toJSDate());
      },
    ),
    { seed: 5, numRuns: 300 },
  );
});
