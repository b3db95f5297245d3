import { FIRST_LOCKOUT_MS, LONGEST_LOCKOUT_MS } from '@/constants/timings';

const TRIES_PER_ROUND = 3;

/** The count of wrong PINs. The unit keeps one, and so does the phone. */
export interface Lockout {
  failures: number;
  lockedUntil: number;
}

export const NO_LOCKOUT: Lockout = { failures: 0, lockedUntil: 0 };

export function countWrongPin({ failures: before, lockedUntil }: Lockout, now: number): Lockout {
  const failures = before + 1;
  if (failures % TRIES_PER_ROUND !== 0) return { failures, lockedUntil };
  const wait = FIRST_LOCKOUT_MS * 2 ** (failures / TRIES_PER_ROUND - 1);
  return { failures, lockedUntil: now + Math.min(wait, LONGEST_LOCKOUT_MS) };
}

export function triesLeft({ failures }: Lockout): number {
  return (TRIES_PER_ROUND - (failures % TRIES_PER_ROUND)) % TRIES_PER_ROUND;
}

/** A wait longer than any real one means that the clock was set back, and it no longer holds. */
export function waitLeftMs(lockedUntil: number, now: number): number {
  const left = lockedUntil - now;
  return left > 0 && left <= LONGEST_LOCKOUT_MS ? left : 0;
}

/** The phone's record for one unit. */
export interface PhoneLockout extends Lockout {
  /** Any radio can announce a wait before auth, so such a wait holds for pairing alone. */
  pairingLockedUntil: number;
}

export type PinPurpose = 'pairing' | 'command';

export function lockedUntilFor(lockout: PhoneLockout | undefined, purpose: PinPurpose): number {
  if (!lockout) return 0;
  return Math.max(lockout.lockedUntil, purpose === 'pairing' ? lockout.pairingLockedUntil : 0);
}
