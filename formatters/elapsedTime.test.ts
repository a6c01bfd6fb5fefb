import { formatElapsedTime } from './elapsedTime';

const NOW = new Date('2026-04-20T12:00:00');

test.each([
  ['2026-04-20T12:03:00', 'Just now'],
  ['2026-04-20T11:59:30', 'Just now'],
  ['2026-04-20T11:01:00', '59 min'],
  ['2026-04-19T22:00:00', '14 h'],
  ['2026-04-19T08:00:00', 'Yesterday'],
  ['2026-04-18T23:00:00', '2 d'],
  ['2026-04-13T12:00:00', '13 Apr'],
  ['2025-12-31T12:00:00', '31 Dec 2025'],
])('formats the local time %s as %s', (localTime, expected) => {
  expect(formatElapsedTime(new Date(localTime).toISOString(), NOW)).toBe(
    expected,
  );
});
