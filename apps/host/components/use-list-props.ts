import { spacing } from '@porchlight/theme';
import type { ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefreshControl, type RefreshHandler } from './use-refresh-control';

type ListProps = Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'keyboardShouldPersistTaps' | 'refreshControl'
>;

/** Returns the props that every `FlatList` or `SectionList` in a `Screen` shares. */
export function useListProps(onRefresh?: RefreshHandler): ListProps {
  const insets = useSafeAreaInsets();
  return {
    contentContainerStyle: {
      flexGrow: 1,
      gap: spacing.md,
      padding: spacing.lg,
      paddingBottom: spacing.lg + insets.bottom,
    },
    keyboardShouldPersistTaps: 'handled',
    refreshControl: useRefreshControl(onRefresh),
  };
}
