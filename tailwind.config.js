const theme = require('./constants/theme.ts');

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, change(value)]));

// Space is in pixels and type in rem, so that larger text in a browser acts as it does on a phone.
const halfSteps = Array.from({ length: 193 }, (_, index) => index / 2);
const spacing = Object.fromEntries(halfSteps.map((step) => [step, `${step * 4}px`]));
const type = (size, lineHeight) => [`${size / 16}rem`, `${lineHeight / 16}rem`];

// Used or not, these set some fifty variables on every element, which slows each screen's styling.
// React Native brings its own reset, so it needs no `preflight`.
const UNUSED_PLUGINS =
  `preflight textOpacity backgroundOpacity borderOpacity borderSpacing transform
  touchAction scrollSnapType gradientColorStops fontVariantNumeric boxShadow ringWidth filter
  backdropFilter contain`.split(/\s+/);

module.exports = {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  // The shared parts take a colour by name, and make its class from that.
  safelist: Object.keys(theme.COLORS).flatMap((name) => [`text-${name}`, `bg-${name}`]),
  corePlugins: Object.fromEntries(UNUSED_PLUGINS.map((name) => [name, false])),
  theme: {
    colors: { ...theme.COLORS, transparent: 'transparent' },
    spacing,
    screens: { roomy: `${theme.ROOMY_WIDTH}px` },
    fontSize: {
      label: type(11, 16),
      small: type(12, 16),
      body: type(14, 20),
      value: type(16, 22),
      title: type(19, 24),
      headline: type(28, 34),
    },
    extend: {
      fontFamily: mapValues(theme.FONTS, (font) => [font, 'sans-serif']),
      borderRadius: mapValues(theme.RADII, (radius) => `${radius}px`),
      maxWidth: { content: `${theme.CONTENT_WIDTH}px` },
      letterSpacing: { tight: '-0.6px', wide: '0.6px', widest: '1.6px' },
    },
  },
};
