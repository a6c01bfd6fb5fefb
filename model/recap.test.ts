import { buildShow } from '../test/support/buildShow';
import { getYearRecap } from './recap';

function getRecap(yearShows, earlierShows = []) {
  return getYearRecap(2022, yearShows, [...yearShows, ...earlierShows]);
}

it('does not count an artist of an earlier year as new', () => {
  const recap = getRecap(
    [
      buildShow({ artistName: 'Sigur Rós' }),
      buildShow({ artistName: 'Mitski' }),
    ],
    [buildShow({ artistName: 'SIGUR ROS', date: '2021-12-31' })],
  );

  expect(recap.newArtistCount).toBe(1);
});

it('counts an artist as new when the only other show is in a later year', () => {
  const show = buildShow({ date: '2022-01-01' });

  expect(
    getYearRecap(2022, [show], [buildShow({ date: '2023-05-01' }), show])
      .newArtistCount,
  ).toBe(1);
});

it('counts supporting artists as new artists', () => {
  expect(
    getRecap([buildShow({ supportingArtists: ['MUNA'] })]).newArtistCount,
  ).toBe(2);
});

it('ranks the top artist by shows before stars', () => {
  const recap = getRecap([
    buildShow({ artistName: 'Mitski', stars: 4 }),
    buildShow({ artistName: 'IDLES', stars: 1 }),
    buildShow({ artistName: 'IDLES', stars: 1 }),
  ]);

  expect(recap.topArtist?.name).toBe('IDLES');
});

it('gives a tie for top venue to the better-rated night', () => {
  const recap = getRecap([
    buildShow({ venueName: 'Paradiso', date: '2022-12-01', stars: 2 }),
    buildShow({ venueName: 'Harpa', date: '2022-01-01', stars: 3 }),
  ]);

  expect(recap.topVenue?.name).toBe('Harpa');
});

it('prefers a reviewed show among equally rated best nights', () => {
  const reviewedShow = buildShow({
    date: '2022-01-01',
    stars: 4,
    review: 'Wow',
  });

  expect(getRecap([buildShow({ stars: 4 }), reviewedShow]).bestShow).toBe(
    reviewedShow,
  );
});

it('has no best night when no show is rated', () => {
  expect(getRecap([buildShow()]).bestShow).toBeUndefined();
});
