import { startSession, stopSession, type ParkingSession } from '@/domain/parking';
import { selectSessions } from '../selectors';
import { sessionsReplaced } from '../slices/parking';
import type { Thunk } from '../types';

export function changeSessions(
  vehicleId: string,
  change: (sessions: ParkingSession[], now: string) => ParkingSession[],
): Thunk {
  return (dispatch, getState, { clock }) => {
    if (!getState().vehicles[vehicleId]) return;
    const before = selectSessions(getState(), vehicleId);
    const sessions = change(before, new Date(clock.now()).toISOString());
    if (sessions !== before) dispatch(sessionsReplaced({ vehicleId, sessions }));
  };
}

export const startParking = (vehicleId: string): Thunk =>
  changeSessions(vehicleId, (sessions, now) => startSession(sessions, now, 'manual'));

export const stopParking = (vehicleId: string): Thunk => changeSessions(vehicleId, stopSession);

export const deleteSession = (vehicleId: string, sessionId: string): Thunk =>
  changeSessions(vehicleId, (sessions) => sessions.filter(({ id }) => id !== sessionId));

export const discardRunningSession = (vehicleId: string): Thunk =>
  changeSessions(vehicleId, (sessions) => sessions.filter(({ endedAt }) => endedAt !== null));

export const deletePastSessions = (vehicleId: string): Thunk =>
  changeSessions(vehicleId, (sessions) => sessions.filter(({ endedAt }) => endedAt === null));
