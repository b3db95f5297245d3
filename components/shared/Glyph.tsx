import createIconSet from '@expo/vector-icons/createIconSet';
import type { ReactElement } from 'react';
import icons from '@/assets/fonts/icons.json';
import { COLORS, type ColorName } from '@/constants/theme';
import { ICON_FONT } from '@/utils/fonts';

export type GlyphName = keyof typeof icons;

const Ionicon = createIconSet(icons, ICON_FONT.name, ICON_FONT.file);

interface Props {
  name: GlyphName;
  size?: number;
  color?: ColorName;
}

/** Always decoration: the text beside it, or its button's name, carries the meaning. */
export function Glyph({ name, size = 20, color = 'navy' }: Props): ReactElement {
  return <Ionicon aria-hidden name={name} size={size} color={COLORS[color]} />;
}
