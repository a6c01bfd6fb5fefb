/**
 * Returns the key by which names compare: without case, accents, repeated
 * spaces or typographic punctuation. The server applies the same rule.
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
