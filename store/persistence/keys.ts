import { isTable, type Table } from './records';

const SET_ASIDE = 'damaged/';

export interface RowAddress {
  table: Table;
  vehicleId?: string;
}

export function rowKey({ table, vehicleId }: RowAddress): string {
  return vehicleId ? `${table}/${vehicleId}` : table;
}

export function setAsideKey(key: string, now: number): string {
  return `${SET_ASIDE}${now}/${key}`;
}

/** Null for a key that is not ours. */
export function parseKey(key: string): (RowAddress & { setAside: boolean }) | null {
  const setAside = key.startsWith(SET_ASIDE);
  const [table = '', vehicleId] = key.split('/').slice(setAside ? 2 : 0);
  return isTable(table) ? { table, vehicleId, setAside } : null;
}
