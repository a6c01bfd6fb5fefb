import { buildNewShow } from '../test/support/buildShow';
import { findShowProblems } from './showValidation';

const TODAY = '2026-05-01';

it.each([
  ['a show dated today', { date: TODAY }, []],
  ['a blank artist', { artistName: '  ' }, ['missingArtist']],
  ['no date', { date: '' }, ['missingDate']],
  ['tomorrow', { date: '2026-05-02' }, ['futureDate']],
  ['500 emoji', { review: '🎸'.repeat(500) }, []],
  ['501 characters', { review: 'a'.repeat(501) }, ['longReview']],
  [
    '200 supporting artists',
    { supportingArtists: Array(200).fill('MUNA') },
    [],
  ],
  [
    '201 supporting artists',
    { supportingArtists: Array(201).fill('MUNA') },
    ['tooManySupportingArtists'],
  ],
  ['101 tags', { taggedUserIds: Array(101).fill('id') }, ['tooManyTags']],
])('validates %s', (_description, overrides, expected) => {
  expect(findShowProblems(buildNewShow(overrides), TODAY)).toEqual(expected);
});
