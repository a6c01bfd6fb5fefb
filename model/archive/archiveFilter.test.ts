import { buildShow } from '../../test/support/buildShow';
import { filterShows, listFilterOptions } from './archiveFilter';

const headlined = buildShow({ artistName: 'Sigur Rós', date: '2024-05-01' });
const supported = buildShow({
  artistName: 'Radiohead',
  supportingArtists: ['sigur ros'],
  date: '2000-01-01',
  datePrecision: 'year',
});
const shows = [headlined, supported];

it('includes the shows that an artist supported', () => {
  expect(filterShows(shows, { artistKey: 'sigur ros' })).toEqual(shows);
});

it('combines the year with the artist', () => {
  expect(filterShows(shows, { artistKey: 'sigur ros', year: '2000' })).toEqual([
    supported,
  ]);
});

it('lists the spellings of one artist as one option, most seen first', () => {
  expect(listFilterOptions(shows, 'artistKey')).toEqual([
    { value: 'sigur ros', label: 'Sigur Rós', showCount: 2 },
    { value: 'radiohead', label: 'Radiohead', showCount: 1 },
  ]);
});
