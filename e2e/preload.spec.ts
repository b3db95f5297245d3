// The Tokens screen is built behind the Dashboard. None of that may show.
import { expect, test } from './support/heldClock';
import { SERIALS } from './support/serials';

const [FIRST, SECOND, THIRD] = SERIALS;

test('the unseen list follows the unit, and opens as it is now', async ({ app }) => {
  await app.start({ tokens: [FIRST, SECOND] });
  await app.expectPreloaded(2);
  await app.unit('eraseToken', [FIRST]);
  await app.expectPreloaded(1);
  await app.unit('setToken', [SECOND, { near: true }]);
  await app.tap('Tokens');
  await expect(app.id('token-row')).toHaveText([/Token 2.*Near/]);
  await app.sees('1 of 8 slots used');
});

test('the unseen list goes with the link', async ({ app }) => {
  await app.start({ tokens: [FIRST] });
  await app.expectPreloaded(1);
  await app.set({ inRange: false });
  await app.expectPreloaded(0);
  await app.tap('Tokens');
  await app.sees('Tokens unavailable');
});

test('the unseen list is out of the keyboard’s reach', async ({ app, page }) => {
  await app.start({ tokens: [FIRST] });
  await app.expectPreloaded(1);
  await app.button('Parking meter').focus();
  await page.keyboard.press('Tab');
  await expect(page.getByRole('button', { name: /Demo:/ })).toBeFocused();
});

test('leaving a screen that was preloaded ends learn mode', async ({ app }) => {
  await app.openTokens([FIRST]);
  await app.startLearning();
  await app.tap('Back');
  await expect.poll(() => app.unit('learning')).toBe(false);
});

test('one vehicle’s unseen list never opens for another', async ({ app }) => {
  await app.start({ tokens: [FIRST, SECOND] });
  await app.expectPreloaded(2);
  await app.tap('Back');
  await app.unit('enrolToken', [THIRD], 1);
  await app.pair({ name: 'Car', index: 1 });
  await app.tap('Tokens');
  await app.text('Token 1').click();
  await app.sees(THIRD);
  await expect(app.page.getByTestId('token-row')).toHaveCount(1);
});

test('a vehicle can be deleted while its list is preloaded', async ({ app }) => {
  await app.start({ tokens: [FIRST] });
  await app.expectPreloaded(1);
  await app.tap('Vehicle settings');
  await app.tap('Delete vehicle');
  await app.tap('Delete');
  await expect(app.button('Add vehicle')).toBeVisible();
  await app.expectPreloaded(0);
});
