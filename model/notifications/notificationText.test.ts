import {
  buildNotification,
  TEST_ACTOR,
} from '../../test/support/buildNotification';
import { buildShow } from '../../test/support/buildShow';
import { formatNotification, getDisplayId } from './notificationText';

const festivalSet = buildShow({
  festivalEditionId: 'edition-id',
  festival: { name: 'Lakeshore' },
});

function formatSentence(fields) {
  const { subject, predicate } = formatNotification(buildNotification(fields));
  return `${subject} ${predicate}`;
}

it.each([
  ['shared_show', '@railrider also saw Wilco at Metro.'],
  ['suggestion', '@railrider says you saw Wilco at Metro.'],
  ['invite_claimed', '@railrider accepted your invite for Wilco at Metro.'],
  ['new_follower', '@railrider started following you.'],
])('formats a %s notification', (type, expectedSentence) => {
  expect(formatSentence({ type })).toBe(expectedSentence);
});

it('formats a follower who waits for approval as a request', () => {
  const actor = { ...TEST_ACTOR, incomingFollow: 'requested' };
  expect(formatSentence({ type: 'new_follower', actor })).toBe(
    '@railrider asked to follow you.',
  );
});

it('omits an empty venue', () => {
  const show = buildShow({ artistName: 'Wilco', venueName: '' });
  expect(formatSentence({ show })).toBe('@railrider also saw Wilco.');
});

it("counts a festival's sets", () => {
  const group = { id: 'edition-id', showCount: 3, actorCount: 1 };
  expect(formatSentence({ show: festivalSet, group })).toBe(
    '@railrider also saw 3 sets at Lakeshore.',
  );
});

it("counts an import's shows and friends", () => {
  const group = { id: 'import-id', showCount: 12, actorCount: 3 };
  expect(formatSentence({ group })).toBe(
    '@railrider and 2 others also saw 12 shows.',
  );
});

it("gives a festival's first and later notifications one display id", () => {
  const first = buildNotification({ id: 'first', show: festivalSet });
  const group = { id: 'edition-id', showCount: 2, actorCount: 1 };
  const second = buildNotification({ id: 'second', show: festivalSet, group });
  expect(getDisplayId(second)).toBe(getDisplayId(first));
});

it('gives unrelated notifications different display ids', () => {
  expect(getDisplayId(buildNotification({ id: 'first' }))).not.toBe(
    getDisplayId(buildNotification({ id: 'second' })),
  );
});
