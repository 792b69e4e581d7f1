import { useGuideContext } from '../../guide-context';
import { getHomeItemId, type GuidePage, HOME_PAGE } from '../../navigation/guide-page';
import { getAdjacentItem } from '../../navigation/list-focus';
import { useRemoteKeys } from '../../navigation/remote-keys';

/**
 * Moves the remote's focus over the home screen's buttons and returns the page of the focused one.
 * `allRows` lists their pages from top to bottom. The focus starts in the bottom row.
 */
export function useHomeFocus(allRows: GuidePage[][], focusedId: string | undefined): GuidePage {
  const { onPageChange } = useGuideContext();
  const rows = allRows.filter((row) => row.length > 0);
  const isFocused = (page: GuidePage) => getHomeItemId(page) === focusedId;
  const row = rows.find((candidate) => candidate.some(isFocused)) ?? rows[rows.length - 1] ?? [];
  const index = Math.max(0, row.findIndex(isFocused));
  const focusedPage = row[index] ?? HOME_PAGE;

  function focusButton(page: GuidePage | undefined) {
    if (page) onPageChange({ name: 'home', itemId: getHomeItemId(page) });
  }

  useRemoteKeys({
    left: () => focusButton(getAdjacentItem(row, index, -1)),
    right: () => focusButton(getAdjacentItem(row, index, 1)),
    up: () => focusButton(rows[rows.indexOf(row) - 1]?.[0]),
    down: () => focusButton(rows[rows.indexOf(row) + 1]?.[0]),
    select: () => onPageChange(focusedPage),
  });

  return focusedPage;
}
