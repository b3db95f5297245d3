import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { addReading, EMPTY_TRACE, type BatteryTrace } from '@/domain/batteryTrace';
import type { Fault } from '@/domain/faults';
import { statusReceived, tokensRead, vehicleRemoved } from '../actions';

export type Phase = 'disconnected' | 'connecting' | 'connected';

/** What is true only of the present connection. None of it is stored. */
interface LiveState {
  vehicleId: string | null;
  phase: Phase;
  /** Why the last connection or attempt ended. */
  cause: Fault | null;
  /** The token book is the unit's list as it is now. */
  tokensCurrent: boolean;
  nearbySerials: string[];
  trace: BatteryTrace;
}

const IDLE: LiveState = {
  vehicleId: null,
  phase: 'disconnected',
  cause: null,
  tokensCurrent: false,
  nearbySerials: [],
  trace: EMPTY_TRACE,
};

export const liveSlice = createSlice({
  name: 'live',
  initialState: IDLE,
  reducers: {
    connecting: (_, { payload: vehicleId }: PayloadAction<string>): LiveState => ({
      ...IDLE,
      vehicleId,
      phase: 'connecting',
    }),
    disconnected: (_, { payload }: PayloadAction<{ vehicleId: string; cause: Fault }>) => ({
      ...IDLE,
      ...payload,
    }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(statusReceived, (draft, { payload: { snapshot, nearbySerials } }) => {
        const live = original(draft) ?? IDLE;
        const { vehicleId, batteryV, ignitionOn, receivedAt } = snapshot;
        return {
          vehicleId,
          phase: 'connected',
          cause: null,
          tokensCurrent: nearbySerials !== null,
          nearbySerials: nearbySerials ?? [],
          trace: addReading(live.trace, batteryV, ignitionOn, Date.parse(receivedAt)),
        };
      })
      .addCase(tokensRead, (live, { payload }) => {
        if (live.vehicleId === payload.vehicleId) live.tokensCurrent = live.phase === 'connected';
      })
      .addCase(vehicleRemoved, (live, { payload }) =>
        live.vehicleId === payload.id ? IDLE : live,
      ),
});

export const { connecting, disconnected } = liveSlice.actions;
