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
