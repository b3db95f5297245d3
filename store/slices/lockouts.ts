import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { countWrongPin, NO_LOCKOUT, type PhoneLockout, type PinPurpose } from '@/domain/lockout';
import { savedStateLoaded, vehicleRemoved } from '../actions';

interface PinRefusal {
  deviceId: string;
  purpose: PinPurpose;
  /** False when the unit would not even look at the PIN. */
  wrong: boolean;
  announcedWaitMs: number;
  now: number;
}

/** By device id, since a unit does not tell its serial before auth. */
export const lockoutsSlice = createSlice({
  name: 'lockouts',
  initialState: {} as Record<string, PhoneLockout>,
  reducers: {
    pinRefused(lockouts, { payload }: PayloadAction<PinRefusal>) {
      const { deviceId, purpose, wrong, announcedWaitMs, now } = payload;
      const lockout = (lockouts[deviceId] ??= { ...NO_LOCKOUT, pairingLockedUntil: 0 });
      if (wrong) Object.assign(lockout, countWrongPin(lockout, now));
      const deadline = purpose === 'pairing' ? 'pairingLockedUntil' : 'lockedUntil';
      if (announcedWaitMs > 0) lockout[deadline] = now + announcedWaitMs;
    },
    pinAccepted(lockouts, { payload: deviceId }: PayloadAction<string>) {
      delete lockouts[deviceId];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(savedStateLoaded, (_, { payload }) => payload.saved.lockouts)
      .addCase(vehicleRemoved, (lockouts, { payload }) => {
        delete lockouts[payload.deviceId];
      }),
});

export const { pinRefused, pinAccepted } = lockoutsSlice.actions;
