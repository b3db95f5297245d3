import { createStore } from '@/store/createStore';
import { watchVehicle } from '@/store/thunks/connection';
import { pairVehicle } from '@/store/thunks/pairing';
import { requestPermissions } from '@/store/thunks/permissions';
import { Listeners } from '@/unit/Listeners';
import { deviceIdOf, StandInLink } from '@/unit/standIn/StandInLink';
import { standIns } from './standIns';

const never = () => new Promise(() => {});

/** A phone that runs the real store and session, beside two stand-in units, on a fake clock. */
export class FakePhone {
  rows = new Map<string, string>();
  secrets = new Map<string, string>();
  /** Every write and removal, in order. */
  writes = [];
  /** Runs before each of them. It may throw, wait, kill the app, or `apply` the write itself. */
  beforeWrite = (_key, _apply, _value) => {};
  /** Runs before each read of a row or a secret. It may throw or wait. */
  beforeRead = (_key) => {};
  alerts = [];
  watched = null;
  haptics = 0;
  denied = null;
  languages = ['en'];
  visibility;
  link;
  store;
  kill = () => {};
  private ids = 0;
  private overdue = null;

  constructor(private options = {}) {
    Object.assign(this, standIns(options));
  }

  get state() {
    return this.store.getState();
  }

  get session() {
    return this.store.dispatch((_, __, { session }) => session);
  }

  /** Dispatches, and lets all that follows settle with no time passing. */
  run(action) {
    return this.clock.run(Promise.resolve(this.store.dispatch(action)));
  }

  /** Starts the app, killing it first if it runs. A killed app's timers and writes never happen. */
  async launch() {
    this.kill();
    let alive = true;
    const timers = new Set();
    const clock = {
      now: this.clock.now,
      after: (ms, task) => {
        if (!alive) return () => {};
        const fire = () => timers.delete(stop) && task();
        const stop = this.clock.after(ms, () => (this.overdue ? this.overdue.push(fire) : fire()));
        timers.add(stop);
        return () => (timers.delete(stop), stop());
      },
    };
    const link = new StandInLink([this.unit, this.otherUnit], clock, this.options.mtu);
    this.link = link;
    this.visibility = new Listeners();
    this.kill = () => {
      alive = false;
      timers.forEach((stop) => stop());
      link.connect = never;
      link.disconnect();
      this.watched = null;
    };
    const write = (map) => async (key, value?) => {
      const apply = () => {
        this.writes.push(key);
        if (value === undefined) map.delete(key);
        else map.set(key, value);
      };
      if (alive) await this.beforeWrite(key, apply, value);
      return alive ? apply() : never();
    };
    const read = (map) => async (key) => {
      await this.beforeRead(key);
      return map.get(key) ?? null;
    };

    this.store = createStore({
      link,
      clock,
      rows: {
        getAllKeys: async () => [...this.rows.keys()],
        multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await read(this.rows)(key)])),
        setItem: write(this.rows),
        removeItem: write(this.rows),
      },
      secrets: {
        get: read(this.secrets),
        set: write(this.secrets),
        remove: write(this.secrets),
      },
      permissions: {
        needed: ['bluetooth', 'notifications'],
        findMissing: async () => this.denied,
        request: async () => {},
        openSettings: () => {},
      },
      alerts: {
        raise: async ({ name }, state) => void this.alerts.push(`${name} ${state}`),
        keepWatch: async (vehicle) => void (alive && (this.watched = vehicle?.name ?? null)),
        onOpen: () => () => {},
      },
      randomBytes: this.randomBytes,
      newId: () => `vehicle-${++this.ids}`,
      languages: () => this.languages,
      confirmByTouch: () => this.haptics++,
      onVisibility: (listener) => (listener(true), this.visibility.add(listener)),
    });
    await this.clock.advance();
    return this;
  }

  /** The next start, with storage that works again. */
  launchInHealth() {
    this.beforeWrite = () => {};
    return this.launch();
  }

  /** Holds the app's timers. The returned function fires the overdue ones together. */
  suspend() {
    const overdue = (this.overdue = []);
    return () => {
      this.overdue = null;
      overdue.forEach((fire) => fire());
    };
  }

  /** Makes writes to keys with this prefix wait until the returned function is called. */
  holdWrites(prefix = '') {
    let release;
    const held = new Promise((resolve) => (release = resolve));
    this.beforeWrite = (key) => key.startsWith(prefix) && held;
    return () => (release(), this.clock.advance());
  }

  async pair({ unit = this.unit, name = 'Van', pin = '1234' } = {}) {
    const paired = await this.run(
      pairVehicle({ deviceId: deviceIdOf(unit), pin, name, plate: '' }),
    );
    return paired.vehicle.id;
  }

  /** Opens a vehicle's Dashboard. Resolves with the function that leaves it. */
  open(vehicleId) {
    return this.run(watchVehicle(vehicleId));
  }
}

export async function onboardedPhone(options?) {
  const phone = await new FakePhone(options).launch();
  await phone.run(requestPermissions());
  return phone;
}

/** Paired with "Van", whose Dashboard is open. `tokens` are on the unit from before. */
export async function pairedPhone({ tokens = [], ...options } = {}) {
  const phone = await onboardedPhone(options);
  tokens.forEach((serial) => phone.unit.tokens.enrol(serial));
  const id = await phone.pair();
  const leave = await phone.open(id);
  return { phone, id, leave, unit: phone.unit, clock: phone.clock };
}
