import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { matchSets } from './matchSets.ts';

const setsArbitrary = fc.array(
  fc.record({
    artistName: fc.constantFrom('A', 'B', 'TBA'),
    stage: fc.constantFrom('Pier', 'Barn', null),
    date: fc.constant('2026-07-17'),
    startsAt: fc.option(
      fc
        .integer({ min: 12, max: 23 })
        .map(hour => new Date(Date.UTC(2026, 6, 17, hour))),
    ),
  }),
);

it('pairs as many sets of each artist as both schedules have, each set once', async () => {
  await fc.assert(
    fc.property(setsArbitrary, setsArbitrary, (stored, incoming) => {
      const matches = matchSets(stored, incoming);
      const countSets = (sets, name) =>
        sets.filter(set => set.artistName === name).length;
      expect(new Set(matches.values()).size).toBe(matches.size);
      for (const name of ['A', 'B', 'TBA']) {
        const pairs = [...matches].filter(pair =>
          pair.every(set => set.artistName === name),
        );
        expect(pairs).toHaveLength(
          Math.min(countSets(stored, name), countSets(incoming, name)),
        );
      }
    }),
    { seed: 5 },
  );
});
