import type { ReactElement } from 'react';
import type { Tone } from '@/constants/theme';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/Card';
import type { GlyphName } from '../shared/Glyph';
import { IconDisc } from '../shared/IconDisc';

interface Props {
  icon: GlyphName;
  name: string;
  note: string;
  tone?: Tone;
  onPress(): void;
}

export function ActionTile({ icon, name, note, tone = 'mist', onPress }: Props): ReactElement {
  return (
    <Card
      aria-label={name}
      accessibilityHint={note}
      onPress={onPress}
      className="min-w-[5.25rem] flex-1 items-center px-1 py-3"
    >
      <IconDisc icon={icon} tone={tone} size={40} />
      <AppText variant="strong" className="mt-1 text-center">
        {name}
      </AppText>
      <AppText variant="small" color={tone === 'red' ? 'red' : 'stale'} className="text-center">
        {note}
      </AppText>
    </Card>
  );
}
