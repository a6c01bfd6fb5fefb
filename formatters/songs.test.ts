import { formatSongSections } from './songs';

const song = {
  name: 'Kyoto',
  coverArtistName: null,
  guestArtistName: null,
  info: null,
  isTape: false,
};
const mainSet = { name: null, encore: null, songs: [song] };

it('numbers songs through the encore and skips recordings', () => {
  const sections = formatSongSections([
    { ...mainSet, songs: [{ ...song, isTape: true }, song] },
    { ...mainSet, encore: 1 },
  ]);
  expect(sections.flatMap(({ rows }) => rows.map(row => row.number))).toEqual([
    null,
    '01',
    '02',
  ]);
});

it('numbers encores only when there are several', () => {
  const getTitles = (encores: number[]) =>
    formatSongSections(encores.map(encore => ({ ...mainSet, encore }))).map(
      ({ title }) => title,
    );
  expect(getTitles([1])).toEqual(['Encore']);
  expect(getTitles([1, 2])).toEqual(['Encore 1', 'Encore 2']);
});

it('notes the original artist and the guest', () => {
  const [section] = formatSongSections([
    {
      ...mainSet,
      songs: [
        {
          ...song,
          coverArtistName: 'John Prine',
          guestArtistName: 'Lucy Dacus',
        },
      ],
    },
  ]);
  expect(section.rows[0].note).toBe('John Prine cover · With Lucy Dacus');
});
