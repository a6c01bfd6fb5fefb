import { findTextIndexes } from './findTextIndexes';

const TEXTS = ['glass orchard', 'low tide choir', 'moth club'];

it.each(['xlass orchard', 'glas orchard', 'glass orchrad', 'Orchart'])(
  'finds the first text for the mistyped query "%s"',
  query => {
    expect([...findTextIndexes(TEXTS, query)]).toEqual([0]);
  },
);

it('returns the index in texts, not among the candidates', () => {
  expect([...findTextIndexes(TEXTS, 'moth clubb')]).toEqual([2]);
});

it('finds nothing for an unrelated query', () => {
  expect(findTextIndexes(TEXTS, 'neon heron').size).toBe(0);
});
