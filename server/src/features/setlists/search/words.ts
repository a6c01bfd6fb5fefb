import { distance } from 'fastest-levenshtein';
import { normalizeName } from '../../shows/names.ts';

const IGNORED_WORDS = new Set(['', 'the', 'and', 'at', 'in']);
const MIN_TYPO_LENGTH = 5;

/** Returns the words by which names compare. A name such as "The The" or "!!!" is one word. */
export function getWords(name = ''): string[] {
  const key = normalizeName(name);
  const words = key
    .replace(/'/g, '')
    .split(/[^\p{L}\p{M}\p{N}]+/u)
    .filter(word => !IGNORED_WORDS.has(word));
  return words.length > 0 || key === '' ? words : [key];
}

/** Returns the words of `name` as they are written, for a request to the provider. */
export function getWrittenWords(name = ''): string[] {
  return name
    .split(/\s+/)
    .filter(
      word =>
        /[\p{L}\p{N}]/u.test(word) && !IGNORED_WORDS.has(word.toLowerCase()),
    );
}

export function containsAll(words: string[], expectedWords: string[]): boolean {
  return expectedWords.every(word => words.includes(word));
}

/** From 0 to 1, by edit distance. */
export function getSimilarity(first: string, second: string): number {
  return 1 - distance(first, second) / Math.max(first.length, second.length, 1);
}

function isSameWord(first: string, second: string): boolean {
  return (
    first === second ||
    (first.length >= MIN_TYPO_LENGTH && getSimilarity(first, second) >= 0.7)
  );
}

/** The share of `words` that occur in `otherWords`, allowing for typos. 1 when `words` is empty. */
export function getCoverage(words: string[], otherWords: string[]): number {
  const found = words.filter(word =>
    otherWords.some(other => isSameWord(word, other)),
  );
  return words.length === 0 ? 1 : found.length / words.length;
}
