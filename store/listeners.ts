import type { AdapterState } from '@/unit/UnitLink';
import { VEHICLE_TABLES } from './persistence/records';
import type { AppState } from './reducer';
import { selectLiveVehicle, selectVehicleByDevice } from './selectors';
import { deviceChanged, type RadioFault } from './slices/device';
import { watchVehicle } from './thunks/connection';
import { checkPermissions } from './thunks/permissions';
import { reportAlertFailure, takeSessionEvent } from './thunks/sessionEvents';
import { cancelLearning } from './thunks/tokens';
import type { AppDispatch, Extra } from './types';

interface Store {
  dispatch: AppDispatch;
  getState(): AppState;
  subscribe(listener: () => void): unknown;
}

const RADIO_FAULTS: Record<AdapterState, RadioFault | null> = {
  on: null,
  unknown: null,
  off: 'bluetoothOff',
  unauthorized: 'bluetoothDenied',
  unsupported: 'bluetoothUnsupported',
};

/** Calls `react` whenever any of the selected values changes. */
function follow(store: Store, select: (state: AppState) => unknown[], react: () => void): void {
  let last = select(store.getState());
  store.subscribe(() => {
    const next = select(store.getState());
    if (next.every((value, index) => value === last[index])) return;
    last = next;
    react();
  });
}

/** Touching the link raises iOS's Bluetooth prompt, so this waits for the permissions. */
function listenToRadio({ dispatch, getState }: Store, { link, session }: Extra): void {
  link.onAdapterState((adapter) => {
    const radioFault = RADIO_FAULTS[adapter];
    dispatch(deviceChanged({ radioFault }));
    session.setRadioFault(radioFault);
    if (adapter === 'unauthorized') void dispatch(checkPermissions());
  });
  link.onRestore((deviceId) => {
    const vehicle = selectVehicleByDevice(getState(), deviceId);
    if (!vehicle || getState().live.vehicleId) return;
    const stopRetrying = dispatch(watchVehicle(vehicle.id));
    stopRetrying();
  });
}

/** Joins the store to the session, to storage and to the phone, for the life of the app. */
export function startListeners(store: Store, extra: Extra): void {
  const { dispatch, getState } = store;
  const { session, persistence, alerts } = extra;

  session.events.add((event) => dispatch(takeSessionEvent(event)));
  alerts.onOpen((requestedVehicleId) => dispatch(deviceChanged({ requestedVehicleId })));

  extra.onVisibility((visible) => {
    session.setVisible(visible);
    if (visible) return void dispatch(checkPermissions());
    dispatch(cancelLearning());
    void persistence.saveAll();
  });

  follow(
    store,
    (state) => [
      state.settings,
      state.lockouts,
      selectLiveVehicle(state),
      ...VEHICLE_TABLES.map((table) => state[table]),
    ],
    () => void persistence.save(),
  );

  follow(
    store,
    (state) => [selectLiveVehicle(state)?.id, selectLiveVehicle(state)?.name],
    () => {
      const vehicle = selectLiveVehicle(getState());
      const watched = vehicle ? { id: vehicle.id, name: vehicle.name } : null;
      dispatch(reportAlertFailure(alerts.keepWatch(watched)));
    },
  );

  let listeningToRadio = false;
  follow(
    store,
    (state) => [state.device.permissions],
    () => {
      if (getState().device.permissions !== 'granted') return session.release();
      if (listeningToRadio) return;
      listeningToRadio = true;
      listenToRadio(store, extra);
    },
  );
}
