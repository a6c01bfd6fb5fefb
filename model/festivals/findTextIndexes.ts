import Fuse from 'fuse.js';
import { normalizeName } from '../names';

/** The share of a query's characters that may be mistyped. */
const MAX_ERROR_RATIO = 0.25;
const MAX_SIMILAR_TEXT_COUNT = 20;

/** The normalized texts that contain `query` or, when none does, resemble it. */
export function findTextIndexes(texts: string[], query: string): Set<number> {
  const key = normalizeName(query);
  const indexes = findContaining(texts, [key]);
  if (indexes.length > 0) {
    return new Set(indexes);
  }
  // Fuse is too slow to scan thousands of names on each keystroke.
  const candidateIndexes = findContaining(texts, splitQuery(key));
  const fuse = new Fuse(candidateIndexes, {
    keys: [{ name: 'text', getFn: index => texts[index] ?? '' }],
    threshold: MAX_ERROR_RATIO,
    ignoreLocation: true,
  });
  return new Set(
    fuse
      .search(key, { limit: MAX_SIMILAR_TEXT_COUNT })
      .map(result => result.item),
  );
}

function findContaining(texts: string[], substrings: string[]): number[] {
  return [...texts.keys()].filter(index =>
    substrings.some(substring => texts[index]?.includes(substring)),
  );
}

/** One more part than there can be typos, so that a similar text contains at least one part unchanged. */
function splitQuery(key: string): string[] {
  const partCount = Math.floor(key.length * MAX_ERROR_RATIO) + 1;
  const getOffset = (index: number): number =>
    Math.round((index * key.length) / partCount);
  return Array.from({ length: partCount }, (_, index) =>
    key.slice(getOffset(index), getOffset(index + 1)),
  );
}
