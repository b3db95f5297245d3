import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import type { GlyphName } from './Glyph';
import { IconDisc } from './IconDisc';

interface Props {
  icon: GlyphName;
  title: string;
  text?: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, children }: Props): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-8">
      <IconDisc icon={icon} tone="plain" size={96} />
      <AppText variant="title" role="heading" className="mt-4 text-center">
        {title}
      </AppText>
      {text ? (
        <AppText color="muted" className="text-center">
          {text}
        </AppText>
      ) : null}
      {children ? <View className="mt-4 gap-3 self-stretch">{children}</View> : null}
    </View>
  );
}
