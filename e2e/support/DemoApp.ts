import { expect, type Page } from '@playwright/test';

/** Drives the demo as a person would, and its stand-in units through their handles. */
export class DemoApp {
  constructor(
    readonly page: Page,
    readonly url: string,
  ) {}

  /** Screens under the top one stay in the page, hidden. */
  id(testId) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  text(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  button(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  field(name) {
    return this.page.getByLabel(name, { exact: true });
  }

  tap(name) {
    return this.button(name).click();
  }

  /** Calls a method of `window.standIns[index]`. */
  unit(method, args = [], index = 0) {
    return this.page.evaluate((call) => window.standIns[call.index][call.method](...call.args), {
      method,
      args,
      index,
    });
  }

  set(change, index = 0) {
    return this.unit('set', [change], index);
  }

  async onboard() {
    await this.page.goto(this.url);
    await this.tap('Continue');
  }

  async openPairForm(index = 0) {
    await this.tap('Add vehicle');
    await this.id('unit-row').nth(index).click();
  }

  async pair({ name = 'Van', plate = '', index = 0 } = {}) {
    await this.openPairForm(index);
    await this.field('PIN').fill('1234');
    await this.field('Vehicle name').fill(name);
    await this.field('Plate (optional)').fill(plate);
    await this.tap('Pair');
    await expect(this.id('connection')).toHaveText('Connected');
  }

  /** From a fresh install to a live Dashboard. `tokens` are on the unit from before. */
  async start({ tokens = [], ...vehicle } = {}) {
    await this.onboard();
    for (const serial of tokens) await this.unit('enrolToken', [serial]);
    await this.pair(vehicle);
  }

  async enterPin(pin = '1234') {
    await this.field('PIN').fill(pin);
    await this.tap('Confirm');
  }
}
