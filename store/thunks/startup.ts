import type { Thunk } from '../types';
import { checkPermissions } from './permissions';

export function loadApp(): Thunk<Promise<void>> {
  return async (dispatch, _, { persistence }) => {
    await persistence.load();
    await dispatch(checkPermissions());
  };
}
