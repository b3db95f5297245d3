import { UnitSession } from '@/unit/session/UnitSession';
import { deviceIdOf } from '@/unit/standIn/StandInLink';
import { standIns } from './standIns';

/** The real session over stand-in units, with a log of its events. */
export function sessionRig(options?) {
  const world = standIns(options);
  const session = new UnitSession(world);
  const events = [];
  session.events.add((event) => events.push(event));

  const pair = (pin = '1234', unit = world.unit, vehicleId = 'van') => {
    const deviceId = deviceIdOf(unit);
    const save = async ({ key }) => ({ vehicleId, deviceId, loadKey: async () => key });
    return world.clock.run(session.pair(deviceId, pin, save));
  };
  const phase = () => {
    const last = events.findLast(({ type }) => /status|connect/.test(type));
    return last?.type === 'status' ? 'connected' : last?.type;
  };
  const snapshot = () => events.findLast(({ type }) => type === 'status').snapshot;
  return { ...world, session, events, pair, phase, snapshot };
}

/** Paired, connected and retrying, as with the Dashboard open. */
export async function connectedRig(options?) {
  const rig = sessionRig(options);
  const target = await rig.pair();
  rig.session.watch(target);
  return { ...rig, target, commands: () => rig.session.commands('van') };
}
