import { buildSet } from '../../test/support/buildFestival';
import { findClashes } from './clashes';

const headliner = buildSet('Headliner', {
  startTime: '23:30',
  endTime: '00:30',
});

it('flags both sets when they overlap across midnight', () => {
  const clashes = findClashes([
    headliner,
    buildSet('Late', { stage: 'Barn', startTime: '00:15' }),
  ]);
  expect(Object.fromEntries(clashes)).toEqual({
    Headliner: ['Late'],
    Late: ['Headliner'],
  });
});

it.each([
  ['starts as the other ends', { stage: 'Barn', startTime: '00:30' }],
  ['shares the stage', { startTime: '23:30' }],
  ['has no time', { stage: 'Barn' }],
  ['is cancelled', { stage: 'Barn', startTime: '23:30', isCancelled: true }],
])('does not flag a set that %s', (_case, fields) => {
  expect(findClashes([headliner, buildSet('Other', fields)]).size).toBe(0);
});
