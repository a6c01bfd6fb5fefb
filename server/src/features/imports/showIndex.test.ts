import { expect, test } from 'vitest';
import duplicates from '../../../test/fixtures/duplicates.json' with { type: 'json' };
import { getNameKey } from '../shows/names.ts';
import { ShowIndex } from './showIndex.ts';

function buildIndexedShow(overrides) {
  const show = { ...duplicates.base, ...overrides };
  return {
    ...show,
    nameKey: getNameKey(show.artistName, show.venueName),
    importFingerprint: null,
  };
}

test.each(duplicates.cases)(
  'hasDuplicate is $isDuplicate for $title',
  ({ existing, candidate, isDuplicate }) => {
    const index = new ShowIndex();
    index.addShow(buildIndexedShow(existing));
    expect(index.hasDuplicate(buildIndexedShow(candidate))).toBe(isDuplicate);
  },
);
