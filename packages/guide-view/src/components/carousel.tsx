import { type ReactElement, useEffect, useRef, useState } from 'react';
import { FlatList, type StyleProp, View, type ViewStyle } from 'react-native';

type CarouselProps<T> = {
  items: readonly T[];
  /** The index that is scrolled to the start of the row. */
  firstVisibleIndex: number;
  itemWidth: number;
  gap: number;
  renderItem: (item: T) => ReactElement;
  contentStyle: StyleProp<ViewStyle>;
};

/** A virtualized row of equally wide items that follows the remote's focus and scrolls by touch. */
export function Carousel<T extends { id: string }>({
  items,
  firstVisibleIndex,
  itemWidth,
  gap,
  renderItem,
  contentStyle,
}: CarouselProps<T>): ReactElement {
  const list = useRef<FlatList<T>>(null);
  const [initialIndex] = useState(firstVisibleIndex);
  const scrolledIndex = useRef(firstVisibleIndex);
  const stride = itemWidth + gap;

  useEffect(() => {
    // Animating a wrap-around would pass every item in between.
    const animated = Math.abs(firstVisibleIndex - scrolledIndex.current) === 1;
    scrolledIndex.current = firstVisibleIndex;
    list.current?.scrollToOffset({ offset: firstVisibleIndex * stride, animated });
  }, [firstVisibleIndex, stride]);

  return (
    <FlatList
      ref={list}
      horizontal
      data={items}
      renderItem={({ item }) => (
        <View style={{ width: itemWidth, marginRight: gap }}>{renderItem(item)}</View>
      )}
      getItemLayout={(_items, index) => ({ index, length: stride, offset: index * stride })}
      initialScrollIndex={Math.min(initialIndex, Math.max(0, items.length - 1))}
      initialNumToRender={7}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={contentStyle}
    />
  );
}
