import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Permission } from '@/utils/services';
import { savedStateLoaded } from '../actions';

export type RadioFault = 'bluetoothOff' | 'bluetoothDenied' | 'bluetoothUnsupported';
export type SaveProblem = 'full' | 'failed';

/** The state of the phone itself, and what the owner has yet to be told of it. */
interface DeviceState {
  startup: 'loading' | 'ready' | 'newerFormat' | 'unreadable';
  /** `granted`, or the first permission that is not. */
  permissions: 'unchecked' | 'granted' | Permission;
  radioFault: RadioFault | null;
  saveProblem: SaveProblem | null;
  damagedCount: number;
  alertsFailed: boolean;
  /** The name of a deleted vehicle whose bond the owner has to remove. */
  bondLeftFor: string | null;
  /** The vehicle whose notification was tapped, until its Dashboard is open. */
  requestedVehicleId: string | null;
}

const initialState: DeviceState = {
  startup: 'loading',
  permissions: 'unchecked',
  radioFault: null,
  saveProblem: null,
  damagedCount: 0,
  alertsFailed: false,
  bondLeftFor: null,
  requestedVehicleId: null,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceChanged(device, { payload }: PayloadAction<Partial<DeviceState>>) {
      Object.assign(device, payload);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(savedStateLoaded, (device, { payload }) => {
      device.startup = 'ready';
      device.damagedCount = payload.damagedCount;
    }),
});

export const { deviceChanged } = deviceSlice.actions;
