import assert from 'node:assert/strict';
import format1 from '../../fixtures/format1.json';
import { FakePhone } from '../../support/FakePhone';

export const [VAN, CAR] = Object.keys(format1.opensAs.vehicles);
export const [OWN, FOREIGN] = format1.opensAs.tokenBooks[VAN].tokens.map((t) => t.tokenSerial);

/** A phone that holds the fixture and is not launched yet, beside the units that it was paired to. */
export function phoneWithFixture() {
  const phone = new FakePhone();
  phone.rows = new Map(Object.entries(format1.rows));
  phone.secrets = new Map(Object.entries(format1.secrets));
  for (const [unit, id] of [
    [phone.unit, VAN],
    [phone.otherUnit, CAR],
  ]) {
    unit.memory.phoneKeys = [format1.secrets[`key.${id}`]];
    unit.memory.tokens = format1.opensAs.tokenBooks[id].tokens.map(
      ({ slot, tokenSerial, batteryOk }) => ({ slot, tokenSerial, batteryOk, near: false }),
    );
  }
  return phone;
}

/** The part of the store that comes from storage, as plain data. */
export function savedState({ state }) {
  const { settings, lockouts, vehicles, snapshots, tokenBooks, parking } = state;
  return structuredClone({ settings, lockouts, vehicles, snapshots, tokenBooks, parking });
}

export const storageOf = ({ rows, secrets }) => [rows, secrets].map(Object.fromEntries);

export function checkNoOrphans({ state: { vehicles }, rows, secrets }) {
  const orphans = [...rows.keys()].filter((key) => {
    const [, id] = key.replace(/^damaged\/\d+\//, '').split('/');
    return id && !vehicles[id];
  });
  assert.deepEqual(orphans, [], 'An orphan row');
  const owned = Object.values(vehicles).flatMap(({ id, pinSaved }) =>
    pinSaved ? [`key.${id}`, `pin.${id}`] : [`key.${id}`],
  );
  const held = [...secrets.keys()].filter((key) => key !== 'index');
  assert.deepEqual(held.sort(), owned.sort(), 'An orphan or a missing secret');
  assert.deepEqual(secrets.get('index')?.split(' ').sort() ?? [], owned, 'A wrong index');
}
