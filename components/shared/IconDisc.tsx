import { memo, type ReactElement } from 'react';
import { SHADOWS, TONES, type Tone } from '@/constants/theme';
import { Glyph, type GlyphName } from './Glyph';

interface Props {
  icon: GlyphName;
  tone: Tone;
  size?: number;
  /** A rounded square, not a circle. */
  tile?: boolean;
}

/** The icon's own box is the disc, and its line height centres it: a list draws dozens of these. */
export const IconDisc = memo(function IconDisc({
  icon,
  tone,
  size = 48,
  tile,
}: Props): ReactElement {
  const { ink, ground } = TONES[tone];
  return (
    <Glyph
      name={icon}
      color={ink}
      size={Math.round(size * 0.48)}
      className={`text-center bg-${ground}`}
      style={{
        width: size,
        height: size,
        lineHeight: size,
        borderRadius: size / (tile ? 3 : 2),
        boxShadow: ground === 'white' ? SHADOWS.card : undefined,
      }}
    />
  );
});
