import type { ColorName, Tone } from '@/constants/theme';
import type { UnitState } from '@/domain/status';
import type { GlyphName } from './Glyph';

interface StateLook {
  icon: GlyphName;
  tone: Tone;
  /** The status card's ground, and the state's word on it. */
  card: ColorName;
  word: ColorName;
}

export const STATE_LOOKS: Record<UnitState, StateLook> = {
  armed: { icon: 'shield-checkmark', tone: 'green', card: 'navy', word: 'greenOnNavy' },
  disarmed: { icon: 'lock-open', tone: 'blue', card: 'navy', word: 'blueOnNavy' },
  valet: { icon: 'person', tone: 'gold', card: 'navy', word: 'gold' },
  alarm: { icon: 'megaphone', tone: 'red', card: 'red', word: 'white' },
  hijackAlert: { icon: 'hand-left', tone: 'plum', card: 'plum', word: 'plumTint' },
  unknown: { icon: 'help-circle', tone: 'grey', card: 'navy', word: 'silver' },
};
