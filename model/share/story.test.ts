import { buildShow } from '../../test/support/buildShow';
import { countOmittedShows, createStory } from './story';

const NOW = new Date('2022-12-01T12:00:00Z');
const COLLAGE_SUBJECTS = [
  { kind: 'archive' },
  { kind: 'festival', editionId: 'edition' },
  { kind: 'recap', year: 2022 },
];

function buildSet(overrides = {}, upcomingUntil = '2022-09-14T20:00:00Z') {
  return buildShow({
    festivalEditionId: 'edition',
    festival: {
      name: 'Harbor Lights',
      year: 2022,
      city: 'Portland',
      startDate: '2022-09-14',
      endDate: '2022-09-15',
      stage: null,
      upcomingUntil,
    },
    ...overrides,
  });
}

describe.each(COLLAGE_SUBJECTS)('the $kind story', subject => {
  const attendedSet = buildSet();
  const privateSet = buildSet({ visibility: 'private', stars: 4 });
  const upcomingSet = buildSet({}, '2022-12-01T12:00:01Z');
  const shows = [upcomingSet, privateSet, attendedSet];

  it('leaves out private and upcoming shows', () => {
    expect(createStory(subject, shows, NOW).shows).toEqual([attendedSet]);
  });

  it('is identical with and without the omitted shows', () => {
    expect(createStory(subject, shows, NOW)).toEqual(
      createStory(subject, [attendedSet], NOW),
    );
  });

  it('counts the omitted shows', () => {
    expect(countOmittedShows(subject, shows, NOW)).toBe(2);
  });

  it('is null when every show is omitted', () => {
    expect(createStory(subject, [upcomingSet, privateSet], NOW)).toBeNull();
  });
});

it('prints the 24 most recent tickets and counts every show', () => {
  const shows = Array.from({ length: 30 }, (_, index) =>
    buildShow({ artistName: `Artist ${index % 10}` }),
  );

  expect(createStory({ kind: 'archive' }, shows, NOW)).toMatchObject({
    shows: shows.slice(0, 24),
    showCount: 30,
    artistCount: 10,
    venueCount: 1,
  });
});

it('limits a festival to its own edition', () => {
  const shows = [
    buildSet({ festivalEditionId: 'other' }),
    buildSet(),
    buildShow(),
  ];

  expect(
    createStory({ kind: 'festival', editionId: 'edition' }, shows, NOW).shows,
  ).toEqual([shows[1]]);
});

it('limits a recap to its year', () => {
  const shows = ['2023-01-01', '2022-12-31', '2022-01-01', '2021-12-31'].map(
    date => buildShow({ date }),
  );

  expect(
    createStory({ kind: 'recap', year: 2022 }, shows, NOW).recap.showCount,
  ).toBe(2);
});

it('shares a private show that the user chose', () => {
  const show = buildShow({ visibility: 'private' });

  expect(
    createStory({ kind: 'show', showId: show.id }, [show], NOW).shows,
  ).toEqual([show]);
});
