import { buildShow } from '../test/support/buildShow';
import { countCodePoints, isUpcoming } from './show';

it('counts an emoji as one code point', () => {
  expect(countCodePoints('🎸!')).toBe(2);
});

it('treats a circled set as upcoming until it starts', () => {
  const show = buildShow({
    festival: { upcomingUntil: '2027-06-12T20:00:00.000Z' },
  });

  expect(isUpcoming(show, new Date('2027-06-12T19:59:59Z'))).toBe(true);
  expect(isUpcoming(show, new Date('2027-06-12T20:00:00Z'))).toBe(false);
});

it('treats an ordinary show dated today as attended', () => {
  expect(
    isUpcoming(buildShow({ date: '2027-06-12' }), new Date(2027, 5, 12, 9)),
  ).toBe(false);
});
