import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

interface Props<Item> extends Pick<FlashListProps<Item>, 'drawDistance' | 'onEndReached'> {
  items: readonly Item[];
  keyOf(item: Item): string;
  rowOf(item: Item): ReactElement;
  header?: ReactNode;
}

/** Left on, the list would hold its place when a row is added above, and so hide that row. */
const FOLLOW_CHANGES = { disabled: true };
/** The list's default on a phone. In a browser it would draw twice as far before its first frame. */
const DRAW_DISTANCE = 250;

export function RowList<Item>({ items, keyOf, rowOf, header, ...list }: Props<Item>): ReactElement {
  return (
    <FlashList
      drawDistance={DRAW_DISTANCE}
      {...list}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => <View className="column pb-3">{rowOf(item)}</View>}
      ListHeaderComponent={header ? <View className="column gap-3 py-3">{header}</View> : null}
      maintainVisibleContentPosition={FOLLOW_CHANGES}
    />
  );
}
