import { useDeferredValue, type ReactElement } from 'react';
import Animated from 'react-native-reanimated';
import { useMotion } from '../shared/motion';

interface Props {
  on: boolean;
  children: ReactElement;
}

/** Setting up an animation is slow, so it follows the frame that shows the news. */
export function Pulse({ on, children }: Props): ReactElement {
  const pulse = useMotion('pulse');
  return useDeferredValue(on) ? <Animated.View style={pulse}>{children}</Animated.View> : children;
}
