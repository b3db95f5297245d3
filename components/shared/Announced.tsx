import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  /** What the children say. It is spoken when it appears or changes. */
  text: string;
  urgent?: boolean;
}

export function Announced({ text, urgent, ...view }: Props): ReactElement {
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  // Android would flatten a view that is nothing but a live region, and then say nothing.
  return <View collapsable={false} aria-live={urgent ? 'assertive' : 'polite'} {...view} />;
}
