// Redraws docs/images from the build in dist/web.
import { chromium } from '@playwright/test';
import { createRequire } from 'node:module';
import { findChromium } from './findChromium.mjs';

const require = createRequire(import.meta.url);
const { DemoApp } = require('../e2e/support/DemoApp.ts');
const { serve } = require('./serve.ts');

const { url, server } = await serve(process.env.WEB_BUILD ?? 'dist/web', 0);
const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage({
  viewport: { width: 390, height: 844 },
  reducedMotion: 'reduce',
});
const app = new DemoApp(page, url);
const shots = {};
const shoot = async (name) => {
  await page.waitForTimeout(400);
  shots[name] = (await page.screenshot()).toString('base64');
};
const hold = async (change, seconds) => {
  await app.set(change);
  await page.clock.runFor(seconds * 1000);
};

await page.clock.install();
await app.start({ plate: '4821 KLM', tokens: ['3C9E51D0'] });
await shoot('armed');
await hold({ unitState: 'alarm', trunk: true, doorRL: true }, 2);
await shoot('alarm');
await hold({ unitState: 'hijackAlert', trunk: false, doorRL: false, doorFL: true }, 2);
await shoot('hijack');
await hold({ unitState: 'disarmed', doorFL: false }, 8);
await hold({ ignitionOn: true, batteryV: 12.3 }, 3);
await hold({ batteryV: 10.2, lastStartV: 10.2 }, 1);
for (const batteryV of [13.1, 13.7, 14.1, 14.3, 14.25]) await hold({ batteryV }, 4);
await app.id('battery-card').click();
await shoot('battery');
await app.tap('Back');

await app.tap('Tokens');
await app.tap('Add token');
await app.enterPin();
await app.text('Bring the token near').waitFor();
await shoot('learning');
await app.unit('presentToken', ['7A41C012']);
await app.field('Token name').fill('Spare');
await app.tap('Save');
await app.unit('enrolToken', ['0F33A901']);
await shoot('tokens');
await app.tap('Remove Token 3');
await shoot('remove');
await app.enterPin();
await app.text('2 of 8 slots used').waitFor();
await app.tap('Back');

await hold({ unitState: 'valet', ignitionOn: false, batteryV: 12.62, bonnet: true }, 6);
await shoot('valet');
await hold({ unitState: 'armed', bonnet: false }, 2);
await hold({ inRange: false }, 2);
await shoot('stale');

const strips = {
  overview: ['armed', 'alarm', 'battery', 'tokens'],
  states: ['valet', 'hijack', 'stale'],
  tokens: ['learning', 'tokens', 'remove'],
};
const sheet = await browser.newPage();
for (const [name, screens] of Object.entries(strips)) {
  const images = screens.map(
    (screen) => `<img style="border-radius:24px" src="data:image/png;base64,${shots[screen]}">`,
  );
  await sheet.setContent(`<p style="display:inline-flex;gap:16px">${images.join('')}</p>`);
  await sheet.locator('p').screenshot({ path: `docs/images/${name}.png`, omitBackground: true });
}
await browser.close();
server.close();
