import { spacing } from '@porchlight/theme';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';

import { useHasLargeText } from '@/components/use-scaled-width';

interface Props<Tile> extends Omit<FlatListProps<Tile>, 'data' | 'renderItem'> {
  tiles: Tile[];
  /** The returned element fills a square cell. */
  renderTile: (tile: Tile, index: number) => ReactElement;
}

/** A virtualized grid of square tiles. */
export function PhotoGrid<Tile extends { id: string }>({
  tiles,
  renderTile,
  contentContainerStyle,
  ...listProps
}: Props<Tile>): ReactElement {
  const columnCount = useHasLargeText() ? 2 : 3;
  const cellStyle = [styles.cell, { width: `${100 / columnCount}%` } as const];
  return (
    <FlatList
      // A FlatList cannot change its `numColumns`.
      key={columnCount}
      {...listProps}
      data={tiles}
      numColumns={columnCount}
      initialNumToRender={6}
      windowSize={3}
      contentContainerStyle={[contentContainerStyle, styles.content]}
      columnWrapperStyle={styles.row}
      renderItem={({ item, index }) => <View style={cellStyle}>{renderTile(item, index)}</View>}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  row: { marginHorizontal: -spacing.xs },
  cell: { aspectRatio: 1, padding: spacing.xs },
});
