import { hash } from 'node:crypto';

/** Letters that Unicode normalization does not decompose. */
const LETTER_FOLDINGS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
};

/**
 * Returns the form in which names compare: without case, accents, repeated
 * spaces or typographic punctuation. The app has the same rule, and both run
 * test/fixtures/names.json.
 */
export function normalizeName(name: string): string {
  return name
    .replace(/[‘’‚‛′´`ʼ]/g, "'")
    .replace(/[“”„‟″]/g, '"')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\u200b\ufeff]/g, '')
    .replace(/[‐‑‒–—―−]/g, '-')
    .toLowerCase()
    .replace(/[øłđðßæœþıς]/g, letter => LETTER_FOLDINGS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}

/** A 128-bit digest, because two full names can exceed the size of an index entry. */
export function getNameKey(artistName: string, venueName: string): string {
  return hash(
    'sha256',
    `${normalizeName(artistName)}\n${normalizeName(venueName)}`,
  ).slice(0, 32);
}
