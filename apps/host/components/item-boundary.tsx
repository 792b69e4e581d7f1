import { useState, type ReactElement } from 'react';

import { NotFoundState } from './not-found-state';
import { Screen } from './screen';

interface Props {
  title: string;
  hasItem: boolean;
  children: ReactElement;
}

/**
 * Opens an editor only for an item that exists. The editor then stays open if another phone
 * deletes the item, so that typed text does not vanish.
 */
export function ItemBoundary({ title, hasItem, children }: Props): ReactElement {
  const [hasSeenItem, setHasSeenItem] = useState(hasItem);
  if (hasItem && !hasSeenItem) setHasSeenItem(true);

  if (hasSeenItem) return children;
  return (
    <Screen title={title}>
      <NotFoundState />
    </Screen>
  );
}
