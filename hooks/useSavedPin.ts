import { faultOf, type Fault } from '@/domain/faults';
import type { Vehicle } from '@/domain/vehicle';
import { useToast } from './useToast';

export interface PinNeeded {
  why?: Fault;
}

/**
 * Gives a function that runs a command on the saved PIN. That resolves with null when the command
 * is over, or says that the PIN must be asked for: none is saved, or the unit would not take it.
 */
export function useSavedPin(
  vehicle: Vehicle,
): (command: (pin: null) => Promise<void>) => Promise<PinNeeded | null> {
  const toast = useToast();
  return async (command) => {
    if (!vehicle.pinSaved) return {};
    try {
      await command(null);
    } catch (error) {
      const why = faultOf(error);
      if (why === 'savedPinRefused' || why === 'lockedOut') return { why };
      toast.fault(why);
    }
    return null;
  };
}
