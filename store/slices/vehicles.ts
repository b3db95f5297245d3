import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Vehicle } from '@/domain/vehicle';
import { perVehicle } from './perVehicle';

export const vehiclesSlice = createSlice({
  name: 'vehicles',
  initialState: {} as Record<string, Vehicle>,
  reducers: {
    vehicleAdded(vehicles, { payload }: PayloadAction<Vehicle>) {
      vehicles[payload.id] = payload;
    },
    vehicleChanged(vehicles, { payload }: PayloadAction<Pick<Vehicle, 'id'> & Partial<Vehicle>>) {
      const vehicle = vehicles[payload.id];
      if (vehicle) Object.assign(vehicle, payload);
    },
  },
  extraReducers: (builder) => perVehicle(builder, 'vehicles'),
});

export const { vehicleAdded, vehicleChanged } = vehiclesSlice.actions;
