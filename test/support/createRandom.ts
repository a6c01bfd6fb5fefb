import { hash } from 'node:crypto';

export interface Random {
  /** Returns an integer from 0 up to, but not including, limit. */
  getInteger(limit: number): number;
  isChosen(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** Returns the same sequence for the same seed. */
export function createRandom(seed: number | string): Random {
  let drawCount = 0;
  function drawFraction(): number {
    drawCount += 1;
    return (
      hash('md5', `${seed}/${drawCount}`, 'buffer').readUInt32BE() / 2 ** 32
    );
  }
  const getInteger = (limit: number): number =>
    Math.floor(drawFraction() * limit);
  return {
    getInteger,
    isChosen: probability => drawFraction() < probability,
    pickItem: <Item>(items: readonly Item[]) =>
      items[getInteger(items.length)] as Item,
  };
}
