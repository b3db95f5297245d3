import { HOUR_MS, SECOND_MS } from '@/constants/timings';
import type { StatusSnapshot } from './status';

// Voltages are compared in whole hundredths of a volt, the unit's own step.
const HEALTHY_AT_REST = 1240;
const CHARGING = 1320;
const HARMFUL = 1500;
/** No rested battery holds this much by itself. */
const ABOVE_ANY_REST = 1300;
const EMPTY = 1180;
const FULL = 1260;
const WEAK_START = 960;

const REST_MS = 6 * HOUR_MS;
export const SUSTAINED_MS = 10 * SECOND_MS;

const hundredths = (volts: number): number => Math.round(volts * 100);

export type BatteryColour = 'green' | 'amber' | 'red';

export function batteryColour(
  volts: number,
  ignitionOn: boolean,
  threshold: number,
): BatteryColour {
  if (hundredths(volts) < hundredths(threshold)) return 'red';
  return hundredths(volts) >= (ignitionOn ? CHARGING : HEALTHY_AT_REST) ? 'green' : 'amber';
}

export type Band = 'tooHigh' | 'charging' | 'belowCharging';

export function bandOf(volts: number): Band {
  if (hundredths(volts) > HARMFUL) return 'tooHigh';
  return hundredths(volts) >= CHARGING ? 'charging' : 'belowCharging';
}

/** A rested flooded battery's charge, to the nearest 5%. */
export function chargePercent(volts: number): number {
  const share = (hundredths(volts) - EMPTY) / (FULL - EMPTY);
  return Math.round(Math.min(Math.max(share, 0), 1) * 20) * 5;
}

export function isWeakStart(lowestVolts: number): boolean {
  return hundredths(lowestVolts) < WEAK_START;
}

/** What one connection's readings have shown over time. */
export interface BatteryHistory {
  /** The last band that held for `SUSTAINED_MS` since the ignition changed. */
  sustained: Band | null;
  lastChargedAt: number | null;
}

export type BatteryMeaning =
  | { kind: 'rested' | 'settling'; percent: number }
  | { kind: Band | 'onCharger' | 'checking' | 'ignitionWasOn' | 'noReading' };

/** What the voltage means. `history` is null for a stored snapshot. */
export function batteryMeaning(
  snapshot: StatusSnapshot,
  history: BatteryHistory | null,
): BatteryMeaning {
  const { batteryV, ignitionOn, ignitionChangedAt, receivedAt } = snapshot;
  if (batteryV === null) return { kind: 'noReading' };
  if (ignitionOn) return { kind: history ? (history.sustained ?? 'checking') : 'ignitionWasOn' };

  const band = bandOf(batteryV);
  if (band === 'tooHigh' && history?.sustained === 'tooHigh') return { kind: 'tooHigh' };
  if (band !== 'belowCharging') return { kind: 'onCharger' };

  const now = Date.parse(receivedAt);
  const parkedAt = ignitionChangedAt === null ? now : Date.parse(ignitionChangedAt);
  const rested = now - Math.max(parkedAt, history?.lastChargedAt ?? parkedAt) >= REST_MS;
  if (rested && hundredths(batteryV) >= ABOVE_ANY_REST) return { kind: 'onCharger' };
  return { kind: rested ? 'rested' : 'settling', percent: chargePercent(batteryV) };
}
