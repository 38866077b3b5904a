export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  const chunks: Item[][] = [];
  for (let index = 0; index < items.length; index += chunkSize) chunks.push(items.slice(index, index + chunkSize));
  return chunks;
}

/** `Map.groupBy`, which Hermes lacks. */
export function groupItems<Item, Key>(items: Iterable<Item>, getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function sumItems<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

export function countMatches<Item>(items: readonly Item[], predicate: (item: Item, index: number) => unknown): number {
  return items.reduce((count, item, index) => (predicate(item, index) ? count + 1 : count), 0);
}

/** Returns the first item with the highest score. */
export function findMaxBy<Item>(items: readonly Item[], getScore: (item: Item) => number): Item | undefined {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}

/** Returns the most frequent of `values`; of equally frequent ones, the first. */
export function findMode(values: readonly number[]): number | undefined {
  return findMaxBy([...new Set(values)], (candidate) => countMatches(values, (value) => value === candidate));
}

export function memoizeByText<Result>(compute: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    if (!results.has(text)) results.set(text, compute(text));
    return results.get(text) as Result;
  };
}
