import Fuse from 'fuse.js';
import { normalizeName } from '../names';

/** The normalized texts that contain `query` or, when none does, resemble it. */
export function findTextIndexes(texts: string[], query: string): Set<number> {
  const key = normalizeName(query);
  const indexes = texts.flatMap((text, index) =>
    text.includes(key) ? index : [],
  );
  if (indexes.length > 0) {
    return new Set(indexes);
  }
  const fuse = new Fuse(texts, { threshold: 0.25, ignoreLocation: true });
  return new Set(
    fuse.search(key, { limit: 20 }).map(result => result.refIndex),
  );
}
