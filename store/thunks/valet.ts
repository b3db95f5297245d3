import type { Fault } from '@/domain/faults';
import { valetRefusal } from '@/domain/valet';
import { selectIsLive } from '../selectors';
import type { Thunk } from '../types';
import { runCommand } from './runCommand';

/** Why valet cannot be switched now, to be told before any confirmation or PIN. */
export function valetObstacle(vehicleId: string, on: boolean): Thunk<Fault | null> {
  return (_, getState) => {
    const snapshot = getState().snapshots[vehicleId];
    if (!snapshot || !selectIsLive(getState(), vehicleId)) return 'notConnected';
    return on ? valetRefusal(snapshot) : null;
  };
}

export function setValet(vehicleId: string, on: boolean, pin: string | null): Thunk<Promise<void>> {
  return async (dispatch, _, { confirmByTouch }) => {
    await dispatch(
      runCommand(vehicleId, 'valet', pin, (commands, authority) =>
        commands.setValet(on, authority),
      ),
    );
    confirmByTouch();
  };
}
