import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

interface Props<Item> extends Pick<FlashListProps<Item>, 'drawDistance' | 'onEndReached'> {
  items: readonly Item[];
  keyOf(item: Item): string;
  rowOf(item: Item): ReactElement;
  header?: ReactNode;
}

/** Left on, the list would hold its place when a row is added above, and so hide that row. */
const FOLLOW_CHANGES = { disabled: true };
const DRAW_DISTANCE = 250;

export function RowList<Item>({ items, keyOf, rowOf, header, ...list }: Props<Item>): ReactElement {
  // Rows that are off the screen wait until after the first frame.
  const drawDistance = useDeferredValue(DRAW_DISTANCE, 0);
  return (
    <FlashList
      drawDistance={drawDistance}
      {...list}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => <View className="column pb-3">{rowOf(item)}</View>}
      ListHeaderComponent={header ? <View className="column gap-3 py-3">{header}</View> : null}
      maintainVisibleContentPosition={FOLLOW_CHANGES}
    />
  );
}
