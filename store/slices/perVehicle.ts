import type { ActionReducerMapBuilder } from '@reduxjs/toolkit';
import { savedStateLoaded, vehicleRemoved } from '../actions';
import type { SavedState, VehicleTable } from '../persistence/records';

/** What every table keyed by vehicle does: it loads from storage, and forgets a deleted vehicle. */
export function perVehicle<Table extends VehicleTable>(
  builder: ActionReducerMapBuilder<SavedState[Table]>,
  table: Table,
): ActionReducerMapBuilder<SavedState[Table]> {
  return builder
    .addCase(savedStateLoaded, (_, { payload }) => payload.saved[table])
    .addCase(vehicleRemoved, (rows, { payload }) => {
      delete (rows as Record<string, unknown>)[payload.id];
    });
}
