import { useState, type ComponentType, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { usePalette } from './surface';

export type RefreshHandler = () => Promise<unknown>;

/** Returns a pull-to-refresh control that spins for a pull, but not for a background refetch. */
export function useRefreshControl(
  onRefresh: RefreshHandler | undefined,
  Control: ComponentType<RefreshControlProps> = RefreshControl,
): ReactElement<RefreshControlProps> | undefined {
  const { accent } = usePalette();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  return (
    <Control
      refreshing={isRefreshing}
      tintColor={accent}
      colors={[accent]}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}
