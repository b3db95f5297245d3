import { COLORS, type ColorName } from '../../constants/theme';

/** A colour of the theme as the browser reports it. */
export function rgb(name: ColorName): string {
  const channels = COLORS[name].match(/\w\w/g).map((hex) => parseInt(hex, 16));
  return `rgb(${channels.join(', ')})`;
}
