export const UNIT_FUNCTIONS = ['immobilizer', 'antiHijack', 'both'] as const;
export type UnitFunctions = (typeof UNIT_FUNCTIONS)[number];

export const DEFAULT_LOW_VOLTAGE = 11.8;

/** When the vehicle was last seen is its snapshot's `receivedAt`. */
export interface Vehicle {
  id: string;
  name: string;
  /** Empty when the vehicle has none. */
  plate: string;
  deviceId: string;
  unitSerial: string;
  functions: UnitFunctions;
  pinSaved: boolean;
  autoParkStart: boolean;
  lowVoltageThreshold: number;
  createdAt: string;
}
