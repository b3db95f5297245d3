import { configureStore, type Store } from '@reduxjs/toolkit';
import { UnitSession } from '@/unit/session/UnitSession';
import type { Services } from '@/utils/services';
import { startListeners } from './listeners';
import { Persistence } from './persistence/Persistence';
import { reducer, type AppState } from './reducer';
import { loadApp } from './thunks/startup';
import type { AppDispatch, Extra } from './types';

export type AppStore = Store<AppState> & { dispatch: AppDispatch };

/** Makes the store and starts loading what was saved. */
export function createStore(services: Services): AppStore {
  const extra: Extra = {
    ...services,
    session: new UnitSession(services),
    persistence: new Persistence(services, {
      getState: () => store.getState(),
      dispatch: (action) => store.dispatch(action),
    }),
  };
  const store: AppStore = configureStore({
    reducer,
    devTools: false,
    // Both checks walk the whole state on every frame from the unit.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: extra },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  startListeners(store, extra);
  void store.dispatch(loadApp());
  return store;
}
