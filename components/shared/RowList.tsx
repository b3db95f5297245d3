import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';

interface Props<Item> extends Pick<FlashListProps<Item>, 'drawDistance' | 'onEndReached'> {
  items: readonly Item[];
  keyOf(item: Item): string;
  rowOf(item: Item): ReactElement;
  header?: ReactNode;
  /** The index of a row to scroll into view. */
  reveal?: number;
}

/** Left on, the list would hold its place when a row is added above, and so hide that row. */
const FOLLOW_CHANGES = { disabled: true };
const DRAW_DISTANCE = 250;
/** By default the first screenful is laid out two rows at a time. */
const BATCHES = { initialDrawBatchSize: 8 };

export function RowList<Item>(props: Props<Item>): ReactElement {
  const { items, keyOf, rowOf, header, reveal = -1, ...list } = props;
  const ref = useRef<FlashListRef<Item>>(null);
  // Rows that are off the screen wait until after the first frame.
  const [drawn, setDrawn] = useState(false);
  // Deferred until the list has measured the rows that it has just drawn, or it scrolls short.
  const index = useDeferredValue(drawn ? reveal : -1);
  useEffect(() => {
    if (index >= 0) void ref.current?.scrollToIndex({ index, viewPosition: 1, animated: false });
  }, [index]);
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
      ref={ref}
      onLoad={() => setDrawn(true)}
      drawDistance={drawn ? DRAW_DISTANCE : 0}
      overrideProps={BATCHES}
      {...list}
      data={items}
      keyExtractor={keyOf}
      renderItem={renderItem}
      ListHeaderComponent={head}
      maintainVisibleContentPosition={FOLLOW_CHANGES}
    />
  );
}
