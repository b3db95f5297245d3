import { rgb } from './support/colours';
import { expect, test } from './support/heldClock';

test.beforeEach(({ app }) => app.start());

test('the colour changes exactly at each boundary', async ({ app }) => {
  for (const [batteryV, ignitionOn, colour] of [
    [11.79, false, 'red'],
    [11.8, false, 'amber'],
    [12.4, false, 'green'],
    [12.39, false, 'amber'],
    [13.2, true, 'green'],
    [13.19, true, 'amber'],
    [11.79, true, 'red'],
  ] as const) {
    await app.set({ batteryV, ignitionOn });
    await expect(app.id('battery-voltage')).toHaveText(`${batteryV} V`);
    await expect(app.id('battery-voltage')).toHaveCSS('color', rgb(colour));
  }
});

test('parked, the voltage means a charge level or a charger', async ({ app }) => {
  const meaning = app.id('battery-meaning');
  await expect(meaning).toHaveText('About 95% charged');
  await app.set({ batteryV: 13.6 });
  await expect(meaning).toHaveText('On a charger, or just charged');
  await app.set({ ignitionOn: true });
  await app.set({ ignitionOn: false, batteryV: 12.2 });
  await expect(meaning).toHaveText('About 50%, reads high until rested');
});

test('with the ignition on, only sustained readings are judged', async ({ app }) => {
  let before = 'Checking the charging voltage';
  for (const [batteryV, verdict] of [
    [14.2, 'Charging'],
    [15.4, 'Voltage too high'],
    [12.6, 'Not at charging voltage'],
  ] as const) {
    await app.set({ ignitionOn: true, batteryV });
    await app.pass(8);
    await expect(app.id('battery-meaning')).toHaveText(before);
    await app.pass(4);
    await expect(app.id('battery-meaning')).toHaveText(verdict);
    before = verdict;
  }
  await app.id('battery-card').click();
  await expect(app.id('battery-card')).toContainText(
    'Voltage alone cannot tell those from a fault.',
  );
});

test('the trace follows a draining battery, and ends with the connection', async ({
  app,
  page,
}) => {
  await app.id('battery-card').click();
  await app.inPanel(() => app.tap('Draining battery'));
  await expect(app.id('battery-voltage')).toHaveText('12.6 V');
  await app.pass(13);
  await expect(
    page.getByRole('img', { name: 'Voltage trace from 11.4 V to 12.6 V' }),
  ).toBeVisible();
  await expect(app.id('trace-lowest')).toHaveText('11.4 V');
  await expect(app.id('trace-highest')).toHaveText('12.6 V');
  await expect(app.id('trace-threshold')).toHaveText('11.8 V');
  await expect(page.getByTestId('threshold-line')).toHaveCSS('stroke', rgb('redOnNavy'));
  await app.set({ inRange: false });
  await app.sees('The trace is drawn while the vehicle is connected.');
});

test('an engine start gets its verdict, and its dip leaves no warning', async ({ app }) => {
  await app.id('battery-card').click();
  for (const [scene, verdict] of [
    ['Weak start', /8\.9 V.*Weak/],
    ['Engine start', /10\.4 V.*Healthy/],
  ]) {
    await app.inPanel(() => app.tap(scene));
    await expect(app.id('battery-meaning')).toContainText('About');
    await app.pass(18);
    await expect(app.id('last-start')).toContainText(verdict);
    await expect(app.id('battery-voltage')).toHaveCSS('color', rgb('green'));
    await expect(app.id('battery-meaning')).toHaveText('Charging');
  }
});
