import { spacing } from '@porchlight/theme';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';

const COLUMN_COUNT = 3;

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
  return (
    <FlatList
      {...listProps}
      data={tiles}
      numColumns={COLUMN_COUNT}
      initialNumToRender={6}
      windowSize={3}
      contentContainerStyle={[contentContainerStyle, styles.content]}
      columnWrapperStyle={styles.row}
      renderItem={({ item, index }) => <View style={styles.cell}>{renderTile(item, index)}</View>}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  row: { marginHorizontal: -spacing.xs },
  cell: { width: `${100 / COLUMN_COUNT}%`, aspectRatio: 1, padding: spacing.xs },
});
