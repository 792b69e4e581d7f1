import { type ReactElement, useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { canvas, CONTENT_WIDTH } from '../tv-tokens';

const GAP = 20;
/** Room above and below the items, so that the list does not clip the focus glow. */
const GLOW_MARGIN = 40;

type CarouselProps<T> = {
  items: readonly T[];
  focusedIndex: number;
  /** The number of items between the canvas margins. Their neighbours reach into the margins. */
  columnCount: number;
  renderItem: (item: T) => ReactElement;
};

/** A virtualized row that keeps the focused item near its middle, and also scrolls by touch. */
export function Carousel<T extends { id: string }>({
  items,
  focusedIndex,
  columnCount,
  renderItem,
}: CarouselProps<T>): ReactElement {
  const stride = (CONTENT_WIDTH + GAP) / columnCount;
  const firstIndex = Math.max(
    0,
    Math.min(focusedIndex - Math.floor(columnCount / 2), items.length - columnCount),
  );
  const list = useRef<FlatList<T>>(null);
  const scrolledIndex = useRef(firstIndex);
  const [initialIndex] = useState(firstIndex);

  useEffect(() => {
    // Animating a wrap-around would pass every item in between.
    const animated = Math.abs(firstIndex - scrolledIndex.current) === 1;
    scrolledIndex.current = firstIndex;
    list.current?.scrollToOffset({ offset: firstIndex * stride, animated });
  }, [firstIndex, stride]);

  return (
    <FlatList
      ref={list}
      horizontal
      data={items}
      renderItem={({ item }) => (
        <View style={{ width: stride, paddingRight: GAP }}>{renderItem(item)}</View>
      )}
      getItemLayout={(_items, index) => ({ index, length: stride, offset: index * stride })}
      // The list rejects an index past its end, which a live update could otherwise cause.
      initialScrollIndex={Math.min(initialIndex, items.length - 1)}
      initialNumToRender={columnCount + 1}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -canvas.marginX,
    marginVertical: -GLOW_MARGIN,
  },
  content: {
    paddingLeft: canvas.marginX,
    paddingRight: canvas.marginX - GAP,
    paddingVertical: GLOW_MARGIN,
  },
});
