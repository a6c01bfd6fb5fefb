import { buildShow } from '../test/support/buildShow';
import { getAttendanceNumber } from './artists';
import { compareNewestFirst } from './show';

it('numbers an attendance by show date, not by logging order', () => {
  const loggedFirst = buildShow({
    date: '2024-01-01',
    createdAt: '2025-01-01T00:00:00.000Z',
  });
  const loggedSecond = buildShow({
    date: '2019-01-01',
    createdAt: '2025-06-01T00:00:00.000Z',
  });
  const shows = [loggedSecond, loggedFirst].sort(compareNewestFirst);

  expect(getAttendanceNumber(shows, loggedFirst)).toBe(2);
});

it('counts a show at which the artist was a supporting act', () => {
  const headlined = buildShow({ artistName: 'Muna', date: '2024-01-01' });
  const supported = buildShow({
    supportingArtists: ['MUNA'],
    date: '2022-01-01',
  });

  expect(getAttendanceNumber([headlined, supported], headlined)).toBe(2);
});
