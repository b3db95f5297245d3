import { expect, test } from './support/heldClock';

const FULL = /^Storage is full/;

function fillStorage() {
  let filler = '';
  for (let size = 2 ** 23; size >= 1; size /= 2) {
    try {
      localStorage.setItem('filler', filler + 'x'.repeat(size));
      filler += 'x'.repeat(size);
    } catch {
      // Too much: the next piece is half the size.
    }
  }
}

test.beforeEach(({ app }) => app.start());

test('a damaged row is set aside and reported once, and the rest is intact', async ({
  app,
  page,
}) => {
  await app.tap('Parking meter');
  await app.recordParking(3);
  const key = (await app.storedKeys()).find((name) => name.startsWith('parking/'));
  await page.evaluate((name) => localStorage.setItem(name, '[["cut off'), key);
  await app.restart();
  const report = 'A saved record was damaged and has been set aside. Everything else is intact.';
  await app.sees(report);
  await app.expectConnection('Connected');
  expect(await app.storedKeys()).toContainEqual(expect.stringMatching(`^damaged/.*${key}$`));
  await app.restart();
  await app.expectConnection('Connected');
  await expect(app.text(report)).toBeHidden();
});

test('data from a newer version is left untouched', async ({ app, page }) => {
  const stored = () => page.evaluate(() => ({ ...localStorage }));
  await app.set({ inRange: false });
  await app.expectConnection('Out of range');
  await page.evaluate(() => localStorage.setItem('format', '99'));
  const before = await stored();
  await page.reload();
  await app.sees('Update the app');
  await app.pass(60);
  expect(await stored()).toEqual(before);
});

test('a full store is shown, and the change is saved once there is room', async ({ app, page }) => {
  await page.evaluate(fillStorage);
  await app.tap('Vehicle settings');
  await app.field('Vehicle name').fill('Van of the workshop');
  await app.tap('Save');
  await app.sees(FULL);
  await expect(app.text('Changes saved')).toBeHidden();
  await page.evaluate(() => localStorage.removeItem('filler'));
  await app.pass(32);
  await expect(app.text(FULL)).toBeHidden();
  await app.restart();
  await app.sees('Van of the workshop');
});
