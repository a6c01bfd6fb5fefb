import { buildShow } from '../test/support/buildShow';
import { getMergeConflicts, mergeShows } from './mergeShows';

it('lists only the fields in which both shows have different values', () => {
  const existing = buildShow({ stars: 2, review: null, photoKey: 'a' });
  const duplicate = buildShow({
    stars: 4,
    review: 'Loud',
    localPhotoName: 'b.jpg',
  });

  expect(getMergeConflicts(existing, duplicate)).toEqual(['stars', 'photo']);
});

it('fills empty fields and follows the choices', () => {
  const existing = buildShow({ stars: 2, kind: 'repeat' });
  const duplicate = buildShow({ stars: 4, review: 'Loud' });

  const { fields } = mergeShows(existing, duplicate, {
    stars: 'duplicate',
    kind: 'existing',
  });

  expect(fields).toMatchObject({ stars: 4, review: 'Loud', kind: 'repeat' });
});

it.each([
  ['private', 'followers'],
  ['followers', 'private'],
])('keeps the stricter of %s and %s', (existing, duplicate) => {
  const { fields } = mergeShows(
    buildShow({ visibility: existing }),
    buildShow({ visibility: duplicate }),
    {},
  );

  expect(fields.visibility).toBe('private');
});

it('lists each supporting artist of either show once', () => {
  const existing = buildShow({ supportingArtists: ['MUNA'] });
  const duplicate = buildShow({ supportingArtists: ['muna', 'Sloppy Jane'] });

  expect(mergeShows(existing, duplicate, {}).fields.supportingArtists).toEqual([
    'MUNA',
    'Sloppy Jane',
  ]);
});
