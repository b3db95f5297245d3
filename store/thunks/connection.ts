import { hexToBytes } from '@noble/hashes/utils.js';
import type { LinkFault } from '@/domain/faults';
import type { Vehicle } from '@/domain/vehicle';
import type { Cancel } from '@/unit/Clock';
import type { Target } from '@/unit/session/types';
import type { ScanHit } from '@/unit/UnitLink';
import type { Persistence } from '../persistence/Persistence';
import type { Thunk } from '../types';

export function targetOf({ id, deviceId }: Vehicle, persistence: Persistence): Target {
  return {
    vehicleId: id,
    deviceId,
    async loadKey() {
      const key = await persistence.readSecret('key', id);
      // A damaged key is as good as none: pairing again is the way out of both.
      return key && /^([0-9a-f]{2})+$/.test(key) ? hexToBytes(key) : null;
    },
  };
}

/** Connects, and retries until the returned function is called. The link itself stays up. */
export function watchVehicle(vehicleId: string): Thunk<Cancel> {
  return (_, getState, { session, persistence }) => {
    const vehicle = getState().vehicles[vehicleId];
    return vehicle ? session.watch(targetOf(vehicle, persistence)) : () => {};
  };
}

/** Tries once more after a fault that stopped the retries. */
export function reconnect(): Thunk {
  return (_, __, { session }) => session.tryAgain();
}

export function scanForUnits(
  onHit: (hit: ScanHit) => void,
  onFault: (fault: LinkFault) => void,
): Thunk<Cancel> {
  return (_, __, { session }) => session.scan.listen(onHit, onFault);
}
