import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import type { Tone } from '@/constants/theme';
import type { GlyphName } from './Glyph';
import { IconDisc } from './IconDisc';

interface Props {
  icon: GlyphName;
  name: string;
  onPress(): void;
  tone?: Tone;
}

export function RoundButton({ icon, name, onPress, tone = 'mist' }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={name}
      onPress={onPress}
      className="h-11 w-11 items-center justify-center rounded-full active:opacity-60"
    >
      <IconDisc icon={icon} tone={tone} size={40} />
    </Pressable>
  );
}
