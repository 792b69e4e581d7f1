import { sizes, spacing } from '@porchlight/theme';
import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, Pressable, StyleSheet, View } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import { RefreshControl, type FlatList } from 'react-native-gesture-handler';

import { useDeviceAdapters } from '@/lib/device-adapters';
import { playTapHaptic } from '@/lib/haptics';

import { Icon } from './icon';
import { useListProps } from './use-list-props';
import { useRefreshControl, type RefreshHandler } from './use-refresh-control';

/** In screen heights. The default of 21 would load about 80 thumbnails at once. */
const WINDOW_SIZE = 7;

interface DragHandleProps {
  label: string;
  canMoveUp: boolean;
  canMoveDown: boolean;
  onDragStart: () => void;
  onMove: (offset: number) => void;
}

function DragHandle({
  label,
  canMoveUp,
  canMoveDown,
  onDragStart,
  onMove,
}: DragHandleProps): ReactElement {
  const { t } = useTranslation();
  const actions = [
    ...(canMoveUp ? [{ name: 'moveUp', label: t('reorder.moveUp') }] : []),
    ...(canMoveDown ? [{ name: 'moveDown', label: t('reorder.moveDown') }] : []),
  ];
  return (
    <Pressable
      role="button"
      testID="drag-handle"
      aria-label={t('reorder.handle', { label })}
      accessibilityActions={actions}
      onAccessibilityAction={(event) => onMove(event.nativeEvent.actionName === 'moveUp' ? -1 : 1)}
      onPressIn={onDragStart}
      style={styles.handle}
    >
      <Icon name="reorder-three-outline" size={24} color="muted" />
    </Pressable>
  );
}

interface ReorderableRow<Item> {
  item: Item;
  index: number;
  /** The drag handle. Render it beside the row's own touchable, not inside it. */
  handle: ReactElement;
}

interface Props<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  /** Names the item for screen readers. */
  getLabel: (item: Item) => string;
  renderItem: (row: ReorderableRow<Item>) => ReactNode;
  onReorder: (items: Item[]) => void;
  header?: ReactElement;
  footer?: ReactElement;
  empty?: ReactElement;
  onRefresh?: RefreshHandler;
  listRef?: Ref<FlatList<Item>>;
}

export function ReorderableList<Item>({
  items,
  getKey,
  getLabel,
  renderItem,
  onReorder,
  header,
  footer,
  empty,
  onRefresh,
  listRef,
}: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const { dragActivationDistance } = useDeviceAdapters();
  const listProps = useListProps();
  // On Android, Gesture Handler's scroll view takes the pull from any refresh control but its own.
  const refreshControl = useRefreshControl(onRefresh, Platform.select({ android: RefreshControl }));

  function moveItem(from: number, to: number): void {
    if (from === to) return;
    const reordered = [...items];
    reordered.splice(to, 0, ...reordered.splice(from, 1));
    onReorder(reordered);
    AccessibilityInfo.announceForAccessibility(
      t('reorder.moved', { position: to + 1, total: items.length }),
    );
  }

  function renderRow({ item, drag, isActive }: RenderItemParams<Item>): ReactElement {
    // `getIndex()` can be stale during a render that follows a reorder.
    const index = items.indexOf(item);
    const handle = (
      <DragHandle
        label={getLabel(item)}
        canMoveUp={index > 0}
        canMoveDown={index < items.length - 1}
        onDragStart={drag}
        onMove={(offset) => moveItem(index, index + offset)}
      />
    );
    return (
      <View style={[styles.row, isActive && styles.draggedRow]}>
        {renderItem({ item, index, handle })}
      </View>
    );
  }

  return (
    <DraggableFlatList
      {...listProps}
      ref={listRef}
      refreshControl={refreshControl}
      data={items}
      windowSize={WINDOW_SIZE}
      keyExtractor={getKey}
      renderItem={renderRow}
      activationDistance={dragActivationDistance}
      onDragBegin={playTapHaptic}
      onDragEnd={({ from, to }) => moveItem(from, to)}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      containerStyle={styles.fill}
      style={styles.fill}
      // The library measures rows without the list's gap, so each row carries its own spacing.
      contentContainerStyle={[listProps.contentContainerStyle, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: 0 },
  header: { gap: spacing.lg, paddingBottom: spacing.md },
  row: { paddingBottom: spacing.md },
  draggedRow: { transform: [{ scale: 1.02 }], opacity: 0.92 },
  handle: {
    alignItems: 'center',
    justifyContent: 'center',
    alignSelf: 'stretch',
    width: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
});
