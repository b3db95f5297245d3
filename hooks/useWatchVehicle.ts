import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { watchVehicle } from '@/store/thunks/connection';
import { useAppDispatch } from './useAppStore';

/** Connects to the vehicle, and keeps retrying for as long as this screen is in front. */
export function useWatchVehicle(vehicleId: string): void {
  const dispatch = useAppDispatch();
  useFocusEffect(useCallback(() => dispatch(watchVehicle(vehicleId)), [dispatch, vehicleId]));
}
