import {
  createContext,
  useCallback,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { ScrollView, View } from 'react-native';

/** Room under a focused field for its error and the button that follows it. */
const REVEAL_BELOW = 96;

/** A field calls this with its own view when it takes the focus, and with null when it loses it. */
export const FocusedField = createContext<(field: View | null) => void>(() => {});

interface Props {
  children: ReactNode;
  className?: string;
  ref?: Ref<ScrollView | null>;
}

/** Scrolls whatever overflows, and keeps the focused field in view when the keyboard opens. */
export function Scroller({ children, ref, className = 'column gap-3 py-3' }: Props): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const field = useRef<View | null>(null);
  const window = useRef({ top: 0, height: 0 });
  useImperativeHandle(ref, () => scroll.current!, []);

  const reveal = useCallback(() => {
    if (!content.current) return;
    field.current?.measureLayout(content.current, (_x, top, _width, height) => {
      const needed = Math.min(top, top + height + REVEAL_BELOW - window.current.height);
      if (needed > window.current.top) scroll.current?.scrollTo({ y: needed, animated: false });
    });
  }, []);
  const onFocus = useCallback(
    (view: View | null) => {
      field.current = view;
      if (window.current.height > 0) reveal();
    },
    [reveal],
  );

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow"
      // A keyboard can scroll it even when nothing inside takes the focus.
      tabIndex={0}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => (window.current.top = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => {
        window.current.height = nativeEvent.layout.height;
        reveal();
      }}
    >
      <View ref={content} collapsable={false} className={`grow ${className}`}>
        <FocusedField value={onFocus}>{children}</FocusedField>
      </View>
    </ScrollView>
  );
}
