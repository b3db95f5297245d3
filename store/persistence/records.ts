// The stored format. Changing it needs a new FORMAT and a migration from every earlier one.
import type { PhoneLockout } from '@/domain/lockout';
import { PARKING_SOURCES, type ParkingSession } from '@/domain/parking';
import { LANGUAGES, TEMP_UNITS, type AppSettings } from '@/domain/settings';
import { UNIT_STATES, type StatusSnapshot } from '@/domain/status';
import { REVIEWS, type Token, type TokenBook } from '@/domain/tokens';
import { UNIT_FUNCTIONS, type Vehicle } from '@/domain/vehicle';
import {
  dictionaryOf,
  isFlag,
  isNumber,
  isText,
  isTime,
  listOf,
  oneOf,
  orNull,
  shape,
  tupleOf,
  type Check,
} from './shapes';

export const FORMAT = 1;

export interface SavedState {
  settings: AppSettings;
  lockouts: Record<string, PhoneLockout>;
  vehicles: Record<string, Vehicle>;
  snapshots: Record<string, StatusSnapshot>;
  tokenBooks: Record<string, TokenBook>;
  parking: Record<string, ParkingSession[]>;
}

/**
 * These have a row per vehicle, written in this order. Parking follows from snapshots, so it goes
 * before them; the vehicle's own row goes last, since it is what makes the others count.
 */
export const VEHICLE_TABLES = ['parking', 'snapshots', 'tokenBooks', 'vehicles'] as const;
export type VehicleTable = (typeof VEHICLE_TABLES)[number];
export type Table = keyof SavedState | 'format';

/** A row that would tell a lie without the other is not written while the other cannot be. */
export const WAITS_FOR: Partial<Record<Table, VehicleTable>> = {
  snapshots: 'parking',
  vehicles: 'tokenBooks',
};

const isToken = shape<Token>({
  slot: isNumber,
  tokenSerial: isText,
  batteryOk: isFlag,
  label: isText,
  addedAt: isTime,
  review: orNull(oneOf(REVIEWS)),
});

const CHECKS: Record<Table, Check> = {
  format: (value) => Number.isInteger(value) && Number(value) >= 1,
  settings: shape<AppSettings>({
    language: oneOf(LANGUAGES),
    tempUnit: oneOf(TEMP_UNITS),
    onboarded: isFlag,
  }),
  lockouts: dictionaryOf(
    shape<PhoneLockout>({
      failures: isNumber,
      lockedUntil: isNumber,
      pairingLockedUntil: isNumber,
    }),
  ),
  vehicles: shape<Vehicle>({
    id: isText,
    name: isText,
    plate: isText,
    deviceId: isText,
    unitSerial: isText,
    functions: oneOf(UNIT_FUNCTIONS),
    pinSaved: isFlag,
    autoParkStart: isFlag,
    lowVoltageThreshold: isNumber,
    createdAt: isTime,
  }),
  snapshots: shape<StatusSnapshot>({
    vehicleId: isText,
    receivedAt: isTime,
    unitState: oneOf(UNIT_STATES),
    alarmEpisode: isNumber,
    doorFL: isFlag,
    doorFR: isFlag,
    doorRL: isFlag,
    doorRR: isFlag,
    trunk: isFlag,
    bonnet: isFlag,
    ignitionOn: isFlag,
    ignitionChangedAt: orNull(isTime),
    cabinTempC: orNull(isNumber),
    batteryV: orNull(isNumber),
    lastStartV: orNull(isNumber),
    firmware: isText,
  }),
  tokenBooks: shape<TokenBook>({
    tokens: listOf(isToken),
    vanished: listOf(isToken),
    adding: isFlag,
    addedSerial: orNull(isText),
    removingSerial: orNull(isText),
  }),
  parking: listOf(tupleOf(isText, isTime, orNull(isTime), oneOf(PARKING_SOURCES))),
};

/** Tuples halve the size of the one row that grows. */
type StoredSession = [string, string, string | null, ParkingSession['source']];

export function isTable(name: string): name is Table {
  return Object.keys(CHECKS).includes(name);
}

export function encodeRecord(table: Table, value: unknown): string {
  if (table !== 'parking') return JSON.stringify(value);
  const sessions = value as ParkingSession[];
  return JSON.stringify(
    sessions.map((s): StoredSession => [s.id, s.startedAt, s.endedAt, s.source]),
  );
}

/** Undefined for a damaged record. */
export function decodeRecord(table: Table, text: string, vehicleId?: string): unknown {
  try {
    const value: unknown = JSON.parse(text);
    if (!CHECKS[table](value)) return undefined;
    if (table === 'vehicles' && (value as Vehicle).id !== vehicleId) return undefined;
    if (table === 'snapshots' && (value as StatusSnapshot).vehicleId !== vehicleId)
      return undefined;
    if (table !== 'parking') return value;
    return Object.freeze(
      (value as StoredSession[]).map(([id, startedAt, endedAt, source]): ParkingSession => ({
        id,
        startedAt,
        endedAt,
        source,
      })),
    );
  } catch {
    return undefined;
  }
}
