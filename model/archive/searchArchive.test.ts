import * as fc from 'fast-check';
import { buildShow } from '../../test/support/buildShow';
import { searchArchive } from './searchArchive';
import { buildSearchIndex } from './searchIndex';

const index = buildSearchIndex([
  buildShow({
    artistName: 'Phoebe Bridgers',
    supportingArtists: ['Sloppy Jane'],
  }),
  buildShow({
    artistName: 'Sigur Rós',
    venueName: 'Harpa',
    city: 'Reykjavík',
    review: 'The bowed guitar made the floor hum.',
  }),
  buildShow({
    artistName: 'IDLES',
    venueName: 'Barrowland Ballroom',
    city: 'Glasgow',
  }),
  buildShow({
    artistName: 'Mitski',
    venueName: 'Pier Stage',
    city: 'Portland',
    festival: {
      name: 'Harbor Lights',
      year: 2026,
      city: 'Portland',
      startDate: '2026-07-17',
      endDate: '2026-07-19',
      stage: null,
      upcomingUntil: '2026-07-18T00:00:00.000Z',
    },
  }),
]);

it.each([
  ['SIGUR ROS', ['Sigur Rós']],
  ['pho', ['Phoebe Bridgers']],
  ['sloppy jane', ['Phoebe Bridgers']],
  ['rocks phoebe', ['Phoebe Bridgers']],
  ['harbor', ['Mitski']],
  ['bowed guit', ['Sigur Rós']],
  ['pheobe bridgers', ['Phoebe Bridgers']],
  ['mitsky', ['Mitski']],
  ['idels', ['IDLES']],
  ['barowland', ['IDLES']],
  ['rekjavik', ['Sigur Rós']],
  ['harbour lights', ['Mitski']],
  ['the wrens', []],
  ['   ', []],
])('searches for "%s"', (text, expectedArtists) => {
  const { shows } = searchArchive(index, text);

  expect(shows.map(show => show.artistName)).toEqual(expectedArtists);
});

it('names the artist of a misspelled query', () => {
  expect(searchArchive(index, 'mitsky').artist?.name).toBe('Mitski');
});

it('names no artist for a venue', () => {
  expect(searchArchive(index, 'harpa').artist).toBeNull();
});

it('finds any show by its exact artist name', async () => {
  const name = fc.string({ unit: 'grapheme', maxLength: 40 });
  await fc.assert(
    fc.property(name, suffix => {
      const show = buildShow({ artistName: `A${suffix}` });
      const result = searchArchive(buildSearchIndex([show]), show.artistName);

      expect(result.shows).toEqual([show]);
    }),
    { seed: 1, numRuns: 200 },
  );
});
