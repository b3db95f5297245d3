import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './support/test';
import { tour } from './support/tour';

// Colours are judged at rest, not halfway through a fade.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

function smallTargets() {
  const controls = document.querySelectorAll('button, input, [role=switch], [role=radio]');
  return [...controls]
    .filter((control) => {
      const { width, height } = control.getBoundingClientRect();
      return width > 0 && Math.min(width, height) < 43.5;
    })
    .map((control) => `small target: ${control.ariaLabel ?? control.textContent}`);
}

test('no screen or dialog has a serious fault of access, or a target under 44 points', async ({
  app,
  page,
}) => {
  test.slow();
  const faults = [];
  await page.goto(app.url);
  await tour(app, 'en', async (stop) => {
    const { violations } = await new AxeBuilder({ page }).analyze();
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    faults.push(
      ...[...serious, ...(await page.evaluate(smallTargets))].map((f) => `${stop}: ${f}`),
    );
  });
  expect(faults).toEqual([]);
});

test('changes of state are in live regions, and an alarm interrupts', async ({ app, page }) => {
  await app.start();
  const region = (testId) => page.locator('[aria-live]').filter({ has: app.id(testId) });
  for (const testId of ['connection', 'unit-state', 'flaps']) {
    await expect(region(testId)).toHaveAttribute('aria-live', 'polite');
  }
  await app.set({ unitState: 'alarm' });
  await expect(region('unit-state')).toHaveAttribute('aria-live', 'assertive');
});
