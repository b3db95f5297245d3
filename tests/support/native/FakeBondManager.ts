import type { Radio } from './Radio';

type Callback = (error?: string | null, result?: unknown) => void;

/** Only `start` registers the receiver that settles a request. Like the app, it does so once. */
let started = false;

/** The bond calls of react-native-ble-manager 12.5.3's Java half, over a `Radio`. */
export class FakeBondManager {
  constructor(
    private readonly radio: Radio,
    private readonly isOn: () => boolean,
  ) {}

  start(_options: unknown, done: Callback): void {
    started = true;
    done();
  }

  getBondedPeripherals(done: Callback): void {
    done(null, this.isOn() ? this.radio.bondedIds().map((id) => ({ id })) : []);
  }

  createBond(id: string, _pin: string | null, done: Callback): void {
    if (this.radio.bondedIds().includes(id)) return done();
    this.radio.pair(id).then(
      () => started && done(),
      () => started && done('Bond request has been denied'),
    );
  }

  removeBond(id: string, done: Callback): void {
    if (!this.radio.bondedIds().includes(id)) return;
    this.radio.unpair(id);
    if (started) done();
  }
}
