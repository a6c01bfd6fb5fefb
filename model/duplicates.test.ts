import table from '../server/test/fixtures/duplicates.json';
import { buildShow } from '../test/support/buildShow';
import {
  createDuplicateIndex,
  findDuplicate,
  findIndexedDuplicate,
} from './duplicates';

it.each(table.cases)(
  'returns $isDuplicate for $title',
  ({ existing, candidate, isDuplicate }) => {
    const show = buildShow({ ...table.base, ...existing });
    const event = { ...table.base, ...candidate };
    const expected = isDuplicate ? show : undefined;

    expect(findDuplicate([show], event)).toBe(expected);
    expect(findIndexedDuplicate(createDuplicateIndex([show]), event)).toBe(
      expected,
    );
  },
);

it('does not count a show as its own duplicate', () => {
  const show = buildShow();

  expect(findDuplicate([show], show, show.id)).toBeUndefined();
});
