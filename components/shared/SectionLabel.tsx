import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

export function SectionLabel({
  text,
  children,
}: PropsWithChildren<{ text: string }>): ReactElement {
  return (
    <View className="mt-4 flex-row flex-wrap items-center justify-between gap-2">
      <View className="max-w-full flex-row items-center gap-3 px-1">
        <View className="h-5 w-1.5 rounded-full bg-gold" />
        <AppText variant="action" role="heading" className="shrink">
          {text}
        </AppText>
      </View>
      {children}
    </View>
  );
}
