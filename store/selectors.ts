import { createSelector } from '@reduxjs/toolkit';
import type { Fault } from '@/domain/faults';
import type { ParkingSession } from '@/domain/parking';
import { EMPTY_BOOK, type TokenBook } from '@/domain/tokens';
import type { Vehicle } from '@/domain/vehicle';
import type { AppState } from './reducer';
import type { Phase } from './slices/live';

const NO_SESSIONS: ParkingSession[] = [];

export const selectVehicleList = createSelector(
  (state: AppState) => state.vehicles,
  (vehicles): Vehicle[] =>
    Object.values(vehicles).sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt)),
);

export function selectPhase({ live }: AppState, vehicleId: string): Phase {
  return live.vehicleId === vehicleId ? live.phase : 'disconnected';
}

export function selectIsLive(state: AppState, vehicleId: string): boolean {
  return selectPhase(state, vehicleId) === 'connected';
}

export function selectLiveVehicle({ live, vehicles }: AppState): Vehicle | undefined {
  return live.phase === 'connected' && live.vehicleId ? vehicles[live.vehicleId] : undefined;
}

export function selectTokensCurrent(state: AppState, vehicleId: string): boolean {
  return selectIsLive(state, vehicleId) && state.live.tokensCurrent;
}

export function selectTokenBook(state: AppState, vehicleId: string): TokenBook {
  return state.tokenBooks[vehicleId] ?? EMPTY_BOOK;
}

export function selectSessions(state: AppState, vehicleId: string): ParkingSession[] {
  return state.parking[vehicleId] ?? NO_SESSIONS;
}

export function selectVehicleByDevice(state: AppState, deviceId: string): Vehicle | undefined {
  return selectVehicleList(state).find((vehicle) => vehicle.deviceId === deviceId);
}

export function selectDisconnectCause({ live }: AppState, vehicleId: string): Fault | null {
  return live.vehicleId === vehicleId ? live.cause : null;
}
