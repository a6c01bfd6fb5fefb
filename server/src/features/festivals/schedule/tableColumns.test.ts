import { expect, it } from 'vitest';
import { describeSets } from '../../../../test/schedules.ts';
import { parseScheduleFile } from './parseSchedule.ts';

const parseText = (text, startDate = '2026-07-17') =>
  parseScheduleFile(
    { name: 'schedule.csv', bytes: Buffer.from(text) },
    { timeZone: 'Europe/London', startDate },
  );

it.each([
  'Artiste;Scène;Date;Heure de début;Heure de fin\nLow Tide;Pier Stage;18/07/2026;21h;22h00',
  'Künstler;Bühne;Tag;Von;Bis\nLow Tide;Pier Stage;Sa;21:00;22:00',
  'Artist,Stage,Price,On,Off,Show Date\nLow Tide,Pier Stage,12.50,21:00,22:00,2026-07-18',
  'Who,Where,When\nLow Tide,Pier Stage,Saturday 9-10pm',
  'Artist,Stage,Day,Start,End\nLow Tide,Pier Stage,Saturday,9:00,10:00 PM',
  'Artist,Stage,Day,Start,End\nLow Tide,Pier Stage,Saturday,9:00 PM,10:00',
  'Artist,Stage,Start (UTC),End (UTC)\nLow Tide,Pier Stage,2026-07-18 20:00,2026-07-18 21:00',
  'Day,Time,Main Stage,Pier Stage\nSaturday,21:00-22:00,,Low Tide',
])('finds the day, times and stage in %j', text => {
  expect(describeSets(parseText(text))).toEqual([
    '2026-07-18 | 21:00-22:00 | Pier Stage | Low Tide',
  ]);
});

it.each(['B,19:00,Cancelled', 'B (CANCELLED),19:00,'])(
  'reports the row "%s" as cancelled',
  row => {
    expect(
      parseText(`Artist,Time,Status\nA,18:00,\n${row}`).skippedRows,
    ).toMatchObject([{ line: 3, reason: 'cancelled' }]);
  },
);

it('gives a set across the end of daylight saving its extra hour', () => {
  const [set] = parseText('Artist,Time\nA,23:30-02:30', '2026-10-24').sets;
  expect(set).toMatchObject({
    date: '2026-10-24',
    startsAt: new Date('2026-10-24T22:30Z'),
    endsAt: new Date('2026-10-25T02:30Z'),
  });
});

it('does not run a set in the skipped hour into the next night', () => {
  const [set] = parseText('Artist,Time\nA,01:30-02:15', '2026-03-28').sets;
  expect(set.endsAt).toBeNull();
});
