import { useEffect, type ComponentType, type ReactElement } from 'react';
import { useAppSelector } from '@/hooks/useAppStore';
import type { ScreenProps, VehicleRoute, VehicleScreenProps } from './routes';

/** Hands a screen its vehicle, and goes back to the list when that vehicle is deleted. */
export function forVehicle(
  Screen: ComponentType<VehicleScreenProps>,
): ComponentType<ScreenProps<VehicleRoute>> {
  return function ForVehicle({ route, navigation }): ReactElement | null {
    const vehicle = useAppSelector((state) => state.vehicles[route.params.vehicleId]);
    useEffect(() => {
      if (!vehicle && navigation.isFocused()) navigation.popToTop();
    }, [vehicle, navigation]);
    return vehicle ? <Screen vehicle={vehicle} navigation={navigation} /> : null;
  };
}
