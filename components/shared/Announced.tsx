import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  /** What the children say. It is spoken when it appears or changes. */
  text: string;
  urgent?: boolean;
}

export function Announced({ text, urgent, ...view }: Props): ReactElement {
  const screen = use(NavigationContext);
  useEffect(() => {
    // iOS has no live regions. A screen that is out of sight speaks only of what is urgent.
    const heard = urgent || !screen || screen.isFocused();
    if (Platform.OS === 'ios' && heard) AccessibilityInfo.announceForAccessibility(text);
  }, [text, urgent, screen]);
  // Android would flatten a view that is nothing but a live region, and then say nothing.
  return <View collapsable={false} aria-live={urgent ? 'assertive' : 'polite'} {...view} />;
}
