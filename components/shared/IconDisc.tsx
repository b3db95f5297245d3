import type { ReactElement } from 'react';
import { View } from 'react-native';
import { COLORS, SHADOWS, TONES, type Tone } from '@/constants/theme';
import { Glyph, type GlyphName } from './Glyph';

interface Props {
  icon: GlyphName;
  tone: Tone;
  size?: number;
  /** A rounded square, not a circle. */
  tile?: boolean;
}

export function IconDisc({ icon, tone, size = 48, tile }: Props): ReactElement {
  const { ink, ground } = TONES[tone];
  return (
    <View
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size / (tile ? 3 : 2),
        backgroundColor: COLORS[ground],
        boxShadow: ground === 'white' ? SHADOWS.card : undefined,
      }}
    >
      <Glyph name={icon} color={ink} size={Math.round(size * 0.48)} />
    </View>
  );
}
