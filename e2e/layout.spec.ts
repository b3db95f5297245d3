import { expect, test } from './support/test';
import { tour } from './support/tour';

const LONG_NAMES = { name: 'My long-wheelbase workshop van', label: 'Spare in the kitchen' };

/** Text that runs off the window, or out of its own box or a coloured one around it. */
function clippedText() {
  const clipped = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node; (node = walker.nextNode());) {
    const range = document.createRange();
    range.selectNode(node);
    const text = range.getBoundingClientRect();
    if (text.width === 0 || node.parentElement.closest('[aria-hidden=true]')) continue;
    let scrolls = false;
    for (let box = node.parentElement; box; box = box.parentElement) {
      const { backgroundColor, overflowY } = getComputedStyle(box);
      scrolls ||= /auto|scroll/.test(overflowY) && box !== document.body;
      if (backgroundColor === 'rgba(0, 0, 0, 0)') continue;
      const { left, right, top, bottom } = box.getBoundingClientRect();
      const sideways =
        text.left < Math.max(left, 0) - 1 || text.right > Math.min(right, innerWidth) + 1;
      if (sideways || (!scrolls && (text.top < top - 1 || text.bottom > bottom + 1))) {
        clipped.push(node.textContent);
        break;
      }
    }
  }
  return clipped;
}

for (const [language, width, textSize] of [
  ['en', 320, 100],
  ['es', 320, 100],
  ['es', 390, 200],
  ['en', 320, 200],
]) {
  test.describe(() => {
    test.use({
      locale: language,
      viewport: { width, height: 640 },
      contextOptions: { reducedMotion: 'reduce' },
    });
    test(`nothing is clipped in ${language} at ${width} wide and ${textSize}% text`, async ({
      app,
      page,
    }) => {
      test.slow();
      const faults = [];
      await page.goto(app.url);
      await page.addStyleTag({ content: `html { font-size: ${textSize}% }` });
      const look = async (stop) => {
        faults.push(...(await page.evaluate(clippedText)).map((text) => `${stop}: ${text}`));
      };
      await tour(app, language, look, LONG_NAMES);
      expect(faults).toEqual([]);
    });
  });
}

test('the focused field and its button stay in view when a keyboard takes half the screen', async ({
  app,
  page,
}) => {
  const withKeyboard = async (field, button) => {
    await app.field(field).focus();
    await page.setViewportSize({ width: 390, height: 380 });
    await expect(app.field(field)).toBeInViewport({ ratio: 1 });
    await expect(app.button(button)).toBeInViewport({ ratio: 1 });
    await page.setViewportSize({ width: 390, height: 844 });
  };
  await app.start();
  await app.tap('Valet');
  await app.tap('Confirm');
  await withKeyboard('PIN', 'Confirm');
  await app.tap('Cancel');
  await app.tap('Vehicle settings');
  await withKeyboard('Low-voltage threshold (V)', 'Save');
});

test('an alarm comes into view on a Dashboard that was scrolled down', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.start();
  await app.button('Tokens').scrollIntoViewIfNeeded();
  await expect(app.id('unit-state')).not.toBeInViewport();
  await app.set({ unitState: 'alarm' });
  await expect(app.id('unit-state')).toBeInViewport({ ratio: 1 });
});

test('the check for clipping does see text that does not fit', async ({ app, page }) => {
  await app.start();
  await page.addStyleTag({
    content: '[data-testid=flaps] { white-space: pre !important; font-size: 90px !important }',
  });
  expect(await page.evaluate(clippedText)).toEqual(['All closed']);
});
