import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { IconDisc } from '../shared/IconDisc';

interface Props {
  onRename(): void;
  onRemove(): void;
  /** `dragged` tells a press from the end of a mouse drag, which a browser reports as one too. */
  children(dragged: () => boolean): ReactElement;
}

const behind = (disc: ReactElement) =>
  function Behind(): ReactElement {
    return <View className="w-20 items-center justify-center">{disc}</View>;
  };
const RENAME = behind(<IconDisc icon="pencil" tone="navy" />);
const REMOVE = behind(<IconDisc icon="trash" tone="red" />);

/** Swipe right to rename and left to remove. Either only opens its dialog. */
export function SwipeActions({ onRename, onRemove, children }: Props): ReactElement {
  const row = useRef<SwipeableMethods>(null);
  const dragging = useRef(false);
  return (
    <Swipeable
      ref={row}
      renderLeftActions={RENAME}
      renderRightActions={REMOVE}
      onSwipeableOpenStartDrag={() => (dragging.current = true)}
      onSwipeableClose={() => (dragging.current = false)}
      onSwipeableOpen={(direction) => {
        row.current?.close();
        if (direction === SwipeDirection.RIGHT) onRename();
        else onRemove();
      }}
    >
      {/* eslint-disable-next-line react-hooks/refs -- the ref is read on a press, not in render */}
      {children(() => dragging.current)}
    </Swipeable>
  );
}
