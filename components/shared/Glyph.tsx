import { memo, type ReactElement } from 'react';
import { Text, type TextStyle } from 'react-native';
import icons from '@/assets/fonts/icons.json';
import type { ColorName } from '@/constants/theme';

export type GlyphName = keyof typeof icons;

interface Props {
  name: GlyphName;
  size?: number;
  color?: ColorName;
  className?: string;
  style?: TextStyle;
}

/**
 * Always decoration: the text beside it, or its button's name, carries the meaning.
 * It is plain text because the icon library's component checks for its font on every mount.
 */
export const Glyph = memo(function Glyph({
  name,
  size = 20,
  color = 'navy',
  className = '',
  style,
}: Props): ReactElement {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      className={`select-none font-icons text-${color} ${className}`}
      style={{ fontSize: size, ...style }}
    >
      {String.fromCodePoint(icons[name])}
    </Text>
  );
});
