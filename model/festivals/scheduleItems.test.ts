import { buildSet } from '../../test/support/buildFestival';
import { buildScheduleItems, findCurrentHeadingIndex } from './scheduleItems';

const SETS = [
  buildSet('Night', { startTime: '01:00' }),
  buildSet('Unknown', { stage: null }),
  buildSet('Early', { stage: 'Barn', startTime: '18:15' }),
  buildSet('Evening', { startTime: '23:00' }),
];

const listLabels = items =>
  items.map(item => item.title ?? item.set.artistName);

it("keeps the source's order of stages and puts 01:00 after 23:00", () => {
  expect(listLabels(buildScheduleItems(SETS, 'stage'))).toEqual([
    'Pier',
    'Evening',
    'Night',
    'Barn',
    'Early',
    'Stage not announced',
    'Unknown',
  ]);
});

it('groups all stages by hour', () => {
  expect(listLabels(buildScheduleItems(SETS, 'hour'))).toEqual([
    'From 18:00',
    'Early',
    'From 23:00',
    'Evening',
    'From 01:00',
    'Night',
    'Time not announced',
    'Unknown',
  ]);
});

it('groups by festival day', () => {
  const sets = [buildSet('Second', { date: '2026-07-18' }), SETS[0]];
  expect(listLabels(buildScheduleItems(sets, 'day'))).toEqual([
    'Friday 17 July',
    'Night',
    'Saturday 18 July',
    'Second',
  ]);
});

it('finds the hour of the set that is playing', () => {
  const nowMs = Date.parse('2026-07-17T23:10+09:00');
  expect(findCurrentHeadingIndex(buildScheduleItems(SETS, 'hour'), nowMs)).toBe(
    2,
  );
});
