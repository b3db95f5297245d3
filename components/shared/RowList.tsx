import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useCallback, useDeferredValue, useMemo, type ReactElement, type ReactNode } from 'react';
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
  const renderItem = useCallback(
    ({ item }: { item: Item }) => <View className="column pb-3">{rowOf(item)}</View>,
    [rowOf],
  );
  const head = useMemo(
    () => (header ? <View className="column gap-3 py-3">{header}</View> : null),
    [header],
  );
  return (
    <FlashList
      drawDistance={drawDistance}
      {...list}
      data={items}
      keyExtractor={keyOf}
      renderItem={renderItem}
      ListHeaderComponent={head}
      maintainVisibleContentPosition={FOLLOW_CHANGES}
    />
  );
}
