/* eslint-disable no-bitwise -- Both algorithms are defined on 32-bit integers. */

// Saved tickets depend on every value that this module returns. Do not change it.

/** Returns the next number in [0, 1). */
export type Random = () => number;

export const UINT32_RANGE = 2 ** 32;

/** The Mulberry32 generator. */
export function createRandom(seed: number): Random {
  let state = seed >>> 0;
  return () => {
    state = (state + 0x6d2b79f5) >>> 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / UINT32_RANGE;
  };
}

/** The 32-bit FNV-1a hash of the text's UTF-16 code units. */
export function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

export function pickNumber(random: Random, min: number, max: number): number {
  return min + random() * (max - min);
}

export function pickItem<Item>(
  random: Random,
  items: readonly [Item, ...Item[]],
): Item {
  return items[Math.floor(random() * items.length)] ?? items[0];
}
