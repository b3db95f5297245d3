import type { Refusal } from './faults';
import { isAlert, type Readings } from './status';

/** Why valet cannot be entered now. Leaving it has no guard. */
export function valetRefusal(now: Pick<Readings, 'unitState' | 'ignitionOn'>): Refusal | null {
  if (isAlert(now.unitState)) return 'alarmActive';
  if (now.ignitionOn) return 'ignitionOn';
  return now.unitState === 'unknown' ? 'stateUnknown' : null;
}
