import { shallowEqual } from 'react-redux';
import {
  batteryColour,
  batteryMeaning,
  type BatteryColour,
  type BatteryMeaning,
} from '@/domain/battery';
import type { StatusSnapshot } from '@/domain/status';
import type { Vehicle } from '@/domain/vehicle';
import type { AppState } from '@/store/reducer';
import { selectIsLive } from '@/store/selectors';
import { useAppSelector } from './useAppStore';

/**
 * Some fields of the latest snapshot and whether it is live, or null when there is none yet.
 * A heartbeat that leaves those fields as they were renders nothing.
 */
export function useSnapshot<Fields extends object>(
  vehicleId: string,
  pick: (snapshot: StatusSnapshot, live: boolean, state: AppState) => Fields,
): (Fields & { live: boolean }) | null {
  return useAppSelector((state) => {
    const snapshot = state.snapshots[vehicleId];
    const live = selectIsLive(state, vehicleId);
    return snapshot ? { ...pick(snapshot, live, state), live } : null;
  }, shallowEqual);
}

export type BatteryView = BatteryMeaning & {
  volts: number | null;
  colour: BatteryColour | null;
  lastStartV: number | null;
  live: boolean;
};

export function useBattery({ id, lowVoltageThreshold }: Vehicle): BatteryView | null {
  return useSnapshot(id, (snapshot, live, state) => {
    const { batteryV: volts, ignitionOn, lastStartV } = snapshot;
    return {
      ...batteryMeaning(snapshot, live ? state.live.trace : null),
      volts,
      colour: volts === null ? null : batteryColour(volts, ignitionOn, lowVoltageThreshold),
      lastStartV,
    };
  });
}
