import { createSlice } from '@reduxjs/toolkit';
import type { StatusSnapshot } from '@/domain/status';
import { statusReceived } from '../actions';
import { perVehicle } from './perVehicle';

export const snapshotsSlice = createSlice({
  name: 'snapshots',
  initialState: {} as Record<string, StatusSnapshot>,
  reducers: {},
  extraReducers: (builder) =>
    perVehicle(builder, 'snapshots').addCase(statusReceived, (snapshots, { payload }) => {
      snapshots[payload.snapshot.vehicleId] = payload.snapshot;
    }),
});
