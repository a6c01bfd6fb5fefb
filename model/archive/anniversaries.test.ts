import { buildShow } from '../../test/support/buildShow';
import { findAnniversaries } from './anniversaries';

it('finds a show on the same day of an earlier year', () => {
  const show = buildShow({ date: '2022-09-14' });

  expect(findAnniversaries([show], '2026-09-14')).toEqual([
    { show, yearCount: 4 },
  ]);
});

it('ignores a show dated today', () => {
  const show = buildShow({ date: '2026-09-14' });

  expect(findAnniversaries([show], '2026-09-14')).toEqual([]);
});

it('ignores a year-only show on 1 January', () => {
  const show = buildShow({ date: '2022-01-01', datePrecision: 'year' });

  expect(findAnniversaries([show], '2026-01-01')).toEqual([]);
});
