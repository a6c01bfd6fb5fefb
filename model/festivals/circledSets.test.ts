import { buildSchedule, buildSet } from '../../test/support/buildFestival';
import {
  buildCircledShow,
  buildUnlistedSet,
  getTicketSet,
} from './circledSets';

const schedule = buildSchedule();

it('dates the ticket of a 01:00 set by its festival day', () => {
  const show = buildCircledShow(
    schedule,
    buildSet('A', { startTime: '01:00' }),
    'first',
  );
  expect(show).toMatchObject({
    date: '2026-07-17',
    festival: { upcomingUntil: '2026-07-17T16:00:00.000Z' },
  });
});

it('keeps a set without a time upcoming until its day ends', () => {
  expect(
    buildCircledShow(schedule, buildSet('A'), 'first').festival.upcomingUntil,
  ).toBe(schedule.days[0].endsAt);
});

it.each(['06:00', '23:59', '05:59', null])(
  'recovers an unlisted set at %s from its ticket',
  startTime => {
    const set = buildUnlistedSet(schedule, {
      id: 'set-1',
      artistName: 'A',
      date: '2026-07-18',
      stage: 'Barn',
      startTime,
    });
    expect(
      getTicketSet(schedule, buildCircledShow(schedule, set, 'first')),
    ).toEqual(set);
  },
);
