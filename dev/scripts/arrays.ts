export function createRange(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

/** The element at `index`, wrapping around at the end of `items`. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) {
    throw new Error('items is empty');
  }
  return item;
}
