import { v4 as createUuidV4 } from 'uuid';

export interface Random {
  /** From 0 up to, but not including, 1. */
  getFraction(): number;
  /** Both bounds are inclusive. */
  getInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
  createId(): string;
}

/** A linear congruential generator, so that one seed always gives the same ledger. */
export function createRandom(seed: number): Random {
  let state = seed >>> 0;

  function getFraction(): number {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  }

  function getInteger(min: number, max: number): number {
    return min + Math.floor(getFraction() * (max - min + 1));
  }

  return {
    getFraction,
    getInteger,
    pickItem: <Item>(items: readonly Item[]) => items[getInteger(0, items.length - 1)] as Item,
    createId: () => createUuidV4({ random: Uint8Array.from({ length: 16 }, () => getInteger(0, 255)) }),
  };
}
