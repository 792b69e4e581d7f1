/** Returns the index of the item with `id`, or 0 when `items` has none. */
export function findFocusedIndex(items: readonly { id: string }[], id: string | undefined): number {
  return Math.max(
    0,
    items.findIndex((item) => item.id === id),
  );
}

/** Returns the item `step` positions from `index`, wrapping around at both ends of `items`. */
export function getAdjacentItem<T>(
  items: readonly T[],
  index: number,
  step: 1 | -1,
): T | undefined {
  return items[(index + step + items.length) % items.length];
}
