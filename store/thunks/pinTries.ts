import { FaultError, isPinRefusal } from '@/domain/faults';
import { lockedUntilFor, waitLeftMs, type PinPurpose } from '@/domain/lockout';
import { pinRefused } from '../slices/lockouts';
import type { Thunk } from '../types';

/** Runs `attempt` unless the unit is locked out, and counts a PIN that it refuses. */
export function tryPin<Result>(
  deviceId: string,
  purpose: PinPurpose,
  attempt: () => Promise<Result>,
): Thunk<Promise<Result>> {
  return async (dispatch, getState, { clock }) => {
    const lockedUntil = lockedUntilFor(getState().lockouts[deviceId], purpose);
    if (waitLeftMs(lockedUntil, clock.now()) > 0) throw new FaultError('lockedOut');
    try {
      return await attempt();
    } catch (error) {
      if (isPinRefusal(error)) {
        const wrong = error.fault === 'wrongPin';
        const announcedWaitMs = error.verdict?.waitMs ?? 0;
        dispatch(pinRefused({ deviceId, purpose, wrong, announcedWaitMs, now: clock.now() }));
      }
      throw error;
    }
  };
}
