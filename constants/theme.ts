/** Every colour in the app. Tailwind's classes are made from these names. */
export const COLORS = {
  gold: '#FFD700',
  goldTint: '#FFF8D1',
  navy: '#0F172A',
  navyRaised: '#1E293B',
  navyLine: '#334155',
  stale: '#475569',
  page: '#F8FAFC',
  white: '#FFFFFF',
  mist: '#F1F5F9',
  line: '#E2E8F0',
  silver: '#CBD5E1',
  muted: '#64748B',
  mutedOnNavy: '#94A3B8',
  green: '#15803D',
  greenTint: '#F0FDF4',
  greenOnNavy: '#4ADE80',
  amber: '#A16207',
  amberTint: '#FEFCE8',
  red: '#B91C1C',
  redTint: '#FEE2E2',
  redOnNavy: '#FCA5A5',
  redTintOnNavy: '#451A28',
  blue: '#1D4ED8',
  blueTint: '#EFF6FF',
  blueOnNavy: '#7DD3FC',
  plum: '#86198F',
  plumTint: '#FAE8FF',
} as const;
export type ColorName = keyof typeof COLORS;

/** A dark shade on its own pale tint, each pair at 4.5:1 or better. */
export const TONES = {
  green: { ink: 'green', ground: 'greenTint' },
  amber: { ink: 'amber', ground: 'amberTint' },
  red: { ink: 'red', ground: 'redTint' },
  blue: { ink: 'blue', ground: 'blueTint' },
  plum: { ink: 'plum', ground: 'plumTint' },
  grey: { ink: 'stale', ground: 'mist' },
  gold: { ink: 'navy', ground: 'gold' },
  cream: { ink: 'navy', ground: 'goldTint' },
  mist: { ink: 'navy', ground: 'mist' },
  white: { ink: 'navy', ground: 'white' },
  navy: { ink: 'gold', ground: 'navyRaised' },
  plain: { ink: 'mutedOnNavy', ground: 'white' },
} as const satisfies Record<string, { ink: ColorName; ground: ColorName }>;
export type Tone = keyof typeof TONES;

/** One file per weight, named as in `assets/fonts`. */
export const FONTS = {
  body: 'Roboto-Medium',
  strong: 'Roboto-Bold',
  heavy: 'Roboto-Black',
  display: 'Roboto-BlackItalic',
  icons: 'Icons',
} as const;

export const RADII = { badge: 8, control: 20, card: 24, dialog: 32, hero: 40 } as const;

export const SHADOWS = {
  card: '0 2px 6px rgba(15, 23, 42, 0.06)',
  raised: '0 12px 24px rgba(15, 23, 42, 0.18)',
} as const;

export const CONTENT_WIDTH = 560;
/** Below this window width the gutter is 16, not 24. */
export const ROOMY_WIDTH = 360;
export const HERO_SIZE = 48;
