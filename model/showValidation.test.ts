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
])('validates %s', (_description, overrides, expected) => {
  expect(findShowProblems(buildNewShow(overrides), TODAY)).toEqual(expected);
});
