import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { PRELOAD_MS } from '@/constants/timings';
import type { VehicleScreenProps } from './routes';

/** Builds the Tokens screen unseen while this one is in front, so that a tap has only to show it. */
export function useTokensPreload(
  navigation: VehicleScreenProps['navigation'],
  vehicleId: string,
): void {
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => navigation.preload('Tokens', { vehicleId }), PRELOAD_MS);
      return () => clearTimeout(timer);
    }, [navigation, vehicleId]),
  );
}
