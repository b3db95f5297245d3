import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { IconDisc } from '../shared/IconDisc';

/** A finger moves this far sideways before the row follows, so that the list can still scroll. */
const SLACK = 10;
/** A swipe counts from here, or from where a flick would be after `FLICK_S`. */
const REACH = 40;
const FLICK_S = 0.05;
const RETURN = { duration: 200 };

interface Props {
  onRename(): void;
  onRemove(): void;
  /** A browser reports the end of a mouse drag as a press too, so every press goes through `onTap`. */
  children(onTap: (action: () => void) => () => void): ReactElement;
}

/**
 * Swipe right to rename and left to remove. Either only opens its dialog, so the row never rests
 * open, and one gesture does the work of the library's much slower-mounting `Swipeable`.
 */
export function SwipeActions({ onRename, onRemove, children }: Props): ReactElement {
  const [dragged, setDragged] = useState(false);
  const offset = useSharedValue(0);
  const follow = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const pan = Gesture.Pan()
    .activeOffsetX([-SLACK, SLACK])
    .onStart(() => scheduleOnRN(setDragged, true))
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX, velocityX }, released) => {
      const reached = translationX + velocityX * FLICK_S;
      // A flick back the other way calls the swipe off.
      if (released && Math.abs(reached) > REACH && reached * translationX > 0) {
        scheduleOnRN(reached > 0 ? onRename : onRemove);
      }
      offset.set(withTiming(0, RETURN, (home) => home && scheduleOnRN(setDragged, false)));
    });

  return (
    <>
      {dragged && (
        <View className="absolute inset-0 flex-row items-center justify-between px-10 pb-3">
          <IconDisc icon="pencil" tone="navy" />
          <IconDisc icon="trash" tone="red" />
        </View>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={[follow, { pointerEvents: dragged ? 'box-only' : 'auto' }]}>
          {children((action) => () => dragged || action())}
        </Animated.View>
      </GestureDetector>
    </>
  );
}
