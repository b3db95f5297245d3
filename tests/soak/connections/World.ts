import { watchVehicle } from '@/store/thunks/connection';
import { vehicleChanged } from '@/store/slices/vehicles';
import { savePin } from '@/store/thunks/vehicles';
import { onboardedPhone } from '../../support/FakePhone';
import { Dice } from '../tools';
import { Air } from './Air';
import { Witness } from './Witness';

/** A phone with two vehicles, the air between them, and a witness at each unit. */
export class World {
  phone;
  air;
  witnesses;
  /** The vehicle whose Dashboard is, or was last, open. */
  current;
  /** Set while that Dashboard is open. */
  leave = null;
  visible = true;
  scans = 0;
  broken = null;
  private serials = 0;

  /** Notes a broken rule. Throwing from inside the app could be caught there. */
  blame = (rule) => void (this.broken ??= rule);

  private constructor(
    readonly dice,
    readonly counts,
  ) {}

  static async create(seed, counts) {
    const world = new World(new Dice(seed), counts);
    const phone = await onboardedPhone({ seed, mtu: world.dice.pick([23, 185]) });
    const { unit, otherUnit } = phone;
    otherUnit.set({ firmware: '2.0.0', cabinTempC: -3 });
    [unit, unit, otherUnit].forEach((each) => each.tokens.enrol(world.newSerial()));
    const car = await phone.pair({ unit: otherUnit, name: 'Car' });
    const van = await phone.pair();
    await phone.run(savePin(van, '1234'));
    await phone.run(vehicleChanged({ id: van, autoParkStart: true }));

    world.phone = phone;
    world.air = new Air(phone.clock, world.dice, counts);
    world.witnesses = [new Witness(unit, van, world), new Witness(otherUnit, car, world)];
    world.current = world.witnesses[0];
    await world.restart();
    return world;
  }

  newSerial() {
    return String(++this.serials).padStart(8, '0');
  }

  async restart() {
    const { phone, witnesses } = this;
    await phone.launch();
    const { link, store } = phone;
    link.intercept = this.air.intercept;
    Object.assign(this, { leave: null, visible: true, scans: 0 });

    const scan = link.scan.bind(link);
    link.scan = (...listeners) => {
      const stop = scan(...listeners);
      this.scans++;
      return () => (this.scans--, stop());
    };
    witnesses.forEach((witness) => witness.watchStart(phone.state));
    store.subscribe(() => {
      if (store === phone.store) witnesses.forEach((witness) => witness.watch(phone.state));
    });
  }

  open(witness) {
    this.close();
    this.current = witness;
    this.leave = this.phone.store.dispatch(watchVehicle(witness.id));
  }

  close() {
    this.leave?.();
    this.leave = null;
  }

  setVisible(visible) {
    if (visible !== this.visible) this.phone.visibility.emit((this.visible = visible));
  }
}
