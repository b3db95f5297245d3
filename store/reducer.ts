import { combineSlices } from '@reduxjs/toolkit';
import { commandSlice } from './slices/command';
import { deviceSlice } from './slices/device';
import { liveSlice } from './slices/live';
import { lockoutsSlice } from './slices/lockouts';
import { parkingSlice } from './slices/parking';
import { settingsSlice } from './slices/settings';
import { snapshotsSlice } from './slices/snapshots';
import { toastSlice } from './slices/toast';
import { tokenBooksSlice } from './slices/tokenBooks';
import { vehiclesSlice } from './slices/vehicles';

export const reducer = combineSlices(
  vehiclesSlice,
  snapshotsSlice,
  tokenBooksSlice,
  parkingSlice,
  settingsSlice,
  lockoutsSlice,
  liveSlice,
  commandSlice,
  deviceSlice,
  toastSlice,
);

export type AppState = ReturnType<typeof reducer>;
