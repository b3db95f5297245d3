import type { ReactElement } from 'react';
import { Text } from 'react-native';
import icons from '@/assets/fonts/icons.json';
import { COLORS, type ColorName } from '@/constants/theme';
import { ICON_FONT } from '@/utils/fonts';

export type GlyphName = keyof typeof icons;

interface Props {
  name: GlyphName;
  size?: number;
  color?: ColorName;
}

/**
 * Always decoration: the text beside it, or its button's name, carries the meaning.
 * It is plain text because the icon library's component checks for its font on every mount.
 */
export function Glyph({ name, size = 20, color = 'navy' }: Props): ReactElement {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={{
        fontFamily: ICON_FONT.name,
        fontSize: size,
        color: COLORS[color],
        userSelect: 'none',
      }}
    >
      {String.fromCodePoint(icons[name])}
    </Text>
  );
}
