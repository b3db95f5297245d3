import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { SECOND_MS } from '@/constants/timings';
import type { StatusSnapshot } from './status';

export const PARKING_SOURCES = ['manual', 'auto'] as const;

/** A vehicle's sessions are kept oldest first, and only the last can be open. */
export interface ParkingSession {
  id: string;
  startedAt: string;
  endedAt: string | null;
  source: (typeof PARKING_SOURCES)[number];
}

/** The unit counts in whole seconds, and its clock and the phone's drift apart. */
const CLOCK_SLACK_MS = 5 * SECOND_MS;
const CLOCK_DRIFT = 1e-4;

export function openSession(sessions: ParkingSession[]): ParkingSession | undefined {
  const last = sessions[sessions.length - 1];
  return last?.endedAt === null ? last : undefined;
}

export function startSession(
  sessions: ParkingSession[],
  startedAt: string,
  source: ParkingSession['source'],
): ParkingSession[] {
  if (openSession(sessions)) return sessions;
  const id = String(Number(sessions[sessions.length - 1]?.id ?? 0) + 1);
  return [...sessions, { id, startedAt, endedAt: null, source }];
}

export function stopSession(sessions: ParkingSession[], at: string): ParkingSession[] {
  const open = openSession(sessions);
  if (!open) return sessions;
  return [
    ...sessions.slice(0, -1),
    { ...open, endedAt: at > open.startedAt ? at : open.startedAt },
  ];
}

/** As hh:mm:ss, with hours running past 24. */
export function formatDuration({ startedAt, endedAt }: ParkingSession, now: number): string {
  const total = Math.max(0, differenceInSeconds(endedAt ?? now, startedAt));
  return [Math.floor(total / 3600), Math.floor(total / 60) % 60, total % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

function changedSince(seenAt: string, changedAt: string, now: string): boolean {
  const lastSeen = Date.parse(seenAt);
  const slack = CLOCK_SLACK_MS + Math.abs(Date.parse(now) - lastSeen) * CLOCK_DRIFT;
  return Date.parse(changedAt) > lastSeen + slack;
}

/** Opens and closes auto sessions for what the ignition did between two snapshots. */
export function followIgnition(
  sessions: ParkingSession[],
  previous: StatusSnapshot | undefined,
  next: StatusSnapshot,
  autoStart: boolean,
): ParkingSession[] {
  if (!previous) return sessions;
  const changedAt = next.ignitionChangedAt ?? next.receivedAt;
  const stopAuto = (at: string): ParkingSession[] =>
    openSession(sessions)?.source === 'auto' ? stopSession(sessions, at) : sessions;
  const startAuto = (from: ParkingSession[]): ParkingSession[] =>
    autoStart ? startSession(from, changedAt, 'auto') : from;

  if (next.ignitionOn) return stopAuto(changedAt);
  if (previous.ignitionOn) return startAuto(sessions);
  const missedDrive =
    next.ignitionChangedAt && changedSince(previous.receivedAt, changedAt, next.receivedAt);
  if (!missedDrive) return sessions;
  // Parking is stored before the snapshot, so after a kill this drive may be on record already.
  const startedAt = openSession(sessions)?.startedAt;
  const recorded = startedAt && !changedSince(startedAt, changedAt, next.receivedAt);
  return recorded ? sessions : startAuto(stopAuto(previous.receivedAt));
}
