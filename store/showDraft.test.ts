import { buildNewShow } from '../test/support/buildShow';
import {
  createShowDraft,
  getDraftChanges,
  hasDraftChanges,
  showDraftReducer,
} from './showDraft';

const matchedDraft = createShowDraft(
  buildNewShow({
    setlistId: 'abc',
    setlistUrl: 'https://www.setlist.fm/abc',
    artistMbid: 'mbid',
    stars: 2,
  }),
);

function applyEdits(...edits) {
  return edits.reduce(
    (draft, changes) => showDraftReducer(draft, { type: 'edit', changes }),
    matchedDraft,
  );
}

it('reports only the changed fields', () => {
  expect(getDraftChanges(applyEdits({ review: ' Loud ' }))).toEqual({
    review: 'Loud',
  });
});

it('reports no change for a blank review', () => {
  expect(hasDraftChanges(applyEdits({ review: '  ' }))).toBe(false);
});

it.each([0, 5, 2.5])('ignores %d stars', stars => {
  expect(applyEdits({ stars }).fields.stars).toBe(2);
});

it('clears the stars', () => {
  expect(getDraftChanges(applyEdits({ stars: null }))).toEqual({ stars: null });
});

it.each([
  { artistName: 'MUNA' },
  { venueName: 'The Forum' },
  { date: '2022-09-15' },
  { datePrecision: 'year' },
])('unmatches after %o', changes => {
  expect(getDraftChanges(applyEdits(changes))).toMatchObject({
    setlistId: null,
    setlistUrl: null,
  });
});

it('stays matched when only the city changes', () => {
  expect(applyEdits({ city: 'Denver' }).fields.setlistId).toBe('abc');
});

it('restores the match when an edit is undone', () => {
  expect(
    hasDraftChanges(
      applyEdits({ artistName: 'Phoebe' }, { artistName: 'Phoebe Bridgers' }),
    ),
  ).toBe(false);
});

it('removes the characters that the server cannot store, and keeps emoji', () => {
  expect(getDraftChanges(applyEdits({ review: 'Lo\0ud \ud83c🎸' }))).toEqual({
    review: 'Loud 🎸',
  });
});

it('counts a removed photo as a change', () => {
  expect(
    hasDraftChanges(
      showDraftReducer(matchedDraft, { type: 'setPhoto', photoUri: null }),
    ),
  ).toBe(true);
});
