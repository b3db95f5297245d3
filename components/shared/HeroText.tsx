import { memo, type ReactElement } from 'react';
import { Text, useWindowDimensions } from 'react-native';
import { HERO_SIZE, type ColorName } from '@/constants/theme';

/** The average width of a character in the display font, as a share of its size. */
const CHARACTER_WIDTH = 0.58;

interface Props {
  children: string;
  color: ColorName;
  /** How much of the window's width is not the figure's to use. */
  margin: number;
  size?: number;
  testID?: string;
}

/** A giant italic figure on one line. It is large already, so it fits its room and does not scale. */
export const HeroText = memo(function HeroText({
  children,
  color,
  margin,
  size = HERO_SIZE,
  testID,
}: Props): ReactElement {
  const room = useWindowDimensions().width - margin;
  const fontSize = Math.min(size, Math.floor(room / (children.length * CHARACTER_WIDTH)));
  return (
    <Text
      testID={testID}
      allowFontScaling={false}
      // The padding keeps Android from cutting off the last letter's slant.
      className={`pr-1 font-display tracking-tight text-${color}`}
      style={{
        fontSize,
        lineHeight: size * 1.2,
        fontVariant: ['tabular-nums'],
      }}
    >
      {children}
    </Text>
  );
});
