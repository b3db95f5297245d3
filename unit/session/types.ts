import type { Fault } from '@/domain/faults';
import type { StatusSnapshot } from '@/domain/status';
import type { UnitToken } from '@/domain/tokens';
import type { UnitFunctions } from '@/domain/vehicle';
import type { Clock } from '../Clock';
import type { UnitLink } from '../UnitLink';

export interface SessionParts {
  link: UnitLink;
  clock: Clock;
  randomBytes(length: number): Uint8Array;
}

export interface Target {
  vehicleId: string;
  deviceId: string;
  /** Null when the phone has no key for this unit. */
  loadKey(): Promise<Uint8Array | null>;
}

export interface PairedUnit {
  key: Uint8Array;
  unitSerial: string;
  functions: UnitFunctions;
  /** The list found at pairing. */
  tokens: UnitToken[];
}

export interface StatusReport {
  type: 'status';
  snapshot: Omit<StatusSnapshot, 'vehicleId'>;
  functions: UnitFunctions;
  /** Null while the last token list read is not the unit's current one. */
  nearbySerials: string[] | null;
}

/** What the unit has said over an authenticated connection. */
export type Report =
  | StatusReport
  | { type: 'tokens'; tokens: UnitToken[] }
  | { type: 'learning' }
  | { type: 'tokenAdded'; tokenSerial: string };

/** There is no event for Connected: a connection's first status is that event. */
export type SessionEvent = { vehicleId: string } & (
  Report | { type: 'connecting' } | { type: 'disconnected'; cause: Fault }
);
