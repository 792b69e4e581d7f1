/**
 * Returns `allIds` after a reorder of the filtered subset `reorderedIds`. The subset is permuted
 * among its own indexes, so an item that the filter hides does not move.
 */
export function mergeFilteredOrder(allIds: string[], reorderedIds: string[]): string[] {
  const visibleIds = new Set(reorderedIds);
  const remainingIds = [...reorderedIds];
  return allIds.flatMap((id) => (visibleIds.has(id) ? remainingIds.splice(0, 1) : id));
}
