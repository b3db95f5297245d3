// Regenerates assets/. To add an icon, add its Ionicons name to assets/fonts/icons.json and run it.
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { chromium } from '@playwright/test';
import subsetFont from 'subset-font';
import { findChromium } from './findChromium.mjs';

const require = createRequire(import.meta.url);
const { COLORS, FONTS } = require('../constants/theme.ts');

const range = (first, last) =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, index) => first + index));

async function writeSubset(source, name, text) {
  const font = await subsetFont(readFileSync(require.resolve(source)), text, { noHinting: true });
  writeFileSync(`assets/fonts/${name}.ttf`, font);
}

// Other scripts and emoji fall back to the system's fonts.
const latin = range(0x20, 0x7e) + range(0xa0, 0x17f) + range(0x2010, 0x2027) + '€−';
const weights = {
  body: '500Medium',
  strong: '700Bold',
  heavy: '900Black',
  display: '900Black_Italic',
};
for (const [role, weight] of Object.entries(weights)) {
  await writeSubset(`@expo-google-fonts/roboto/${weight}/Roboto_${weight}.ttf`, FONTS[role], latin);
}
copyFileSync(require.resolve('@expo-google-fonts/roboto/LICENSE_FONT'), 'assets/fonts/OFL.txt');

const vendor = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const ionicons = require(`${vendor}/glyphmaps/Ionicons.json`);
const icons = Object.keys(require('../assets/fonts/icons.json'))
  .sort()
  .map((name) => {
    if (!ionicons[name]) throw new Error(`Ionicons has no icon named "${name}".`);
    return [name, ionicons[name]];
  });
writeFileSync('assets/fonts/icons.json', `${JSON.stringify(Object.fromEntries(icons), null, 2)}\n`);
const glyphs = String.fromCodePoint(...icons.map(([, code]) => code));
await writeSubset(`${vendor}/Fonts/Ionicons.ttf`, 'Icons', glyphs);

const emblem = `
  <path d="M50 8 84 20v27c0 21-13 36-34 45C29 83 16 68 16 47V20z" fill="${COLORS.navy}"
    stroke="${COLORS.navy}" stroke-width="5" stroke-linejoin="round"/>
  <g fill="${COLORS.gold}"><circle cx="50" cy="52" r="8"/><path d="M46.5 55h7l3 19h-13z"/></g>
  <path d="M38 39a18 18 0 0 1 24 0M31 31a28.5 28.5 0 0 1 38 0" fill="none"
    stroke="${COLORS.gold}" stroke-width="4.5" stroke-linecap="round"/>`;
const images = [
  { name: 'icon', size: 1024, margin: 22, ground: COLORS.gold },
  // Android crops an adaptive icon to its middle.
  { name: 'emblem', size: 1024, margin: 48, ground: 'transparent' },
  { name: 'mark', size: 192, margin: 0, ground: 'transparent' },
  { name: 'favicon', size: 48, margin: 6, ground: COLORS.gold },
];
const browser = await chromium.launch({ executablePath: findChromium() });
for (const { name, size, margin, ground } of images) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  const box = `${-margin} ${-margin} ${100 + 2 * margin} ${100 + 2 * margin}`;
  await page.setContent(
    `<body style="margin:0;background:${ground}"><svg display="block" viewBox="${box}">${emblem}</svg>`,
  );
  await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
}
await browser.close();
