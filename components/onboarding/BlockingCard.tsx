import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActionButton, type ActionButtonProps } from '../shared/ActionButton';
import { AppText } from '../shared/AppText';
import type { GlyphName } from '../shared/Glyph';
import { IconDisc } from '../shared/IconDisc';
import { GoldBackdrop } from './GoldBackdrop';

interface Props {
  icon: GlyphName;
  title: string;
  text: string;
  actions?: ActionButtonProps[];
}

/** Takes the place of the whole app until what it names is put right. */
export function BlockingCard({ icon, title, text, actions = [] }: Props): ReactElement {
  return (
    <GoldBackdrop>
      <View role="alert" className="items-center gap-3">
        <IconDisc icon={icon} tone="red" size={64} />
        <AppText variant="title" role="heading" className="text-center">
          {title}
        </AppText>
        <AppText color="muted" className="text-center">
          {text}
        </AppText>
      </View>
      {actions.map((action) => (
        <ActionButton key={action.text} {...action} />
      ))}
    </GoldBackdrop>
  );
}
