import type { AppSettings } from '@/domain/settings';
import { EMPTY_BOOK } from '@/domain/tokens';
import type { RowStorage } from '@/utils/services';
import { parseKey, rowKey } from './keys';
import { decodeRecord, FORMAT, VEHICLE_TABLES, type SavedState } from './records';

export interface Loaded {
  saved: SavedState;
  /** Each good row's value, by key. */
  values: Map<string, unknown>;
  /** Each damaged row's text, by key. */
  damaged: Map<string, string>;
}

/** Reads everything and changes nothing. */
export async function readRows(
  rows: RowStorage,
  firstSettings: () => AppSettings,
): Promise<Loaded | 'newerFormat'> {
  const keys = (await rows.getAllKeys()).filter((key) => parseKey(key)?.setAside === false);
  const values = new Map<string, unknown>();
  const damaged = new Map<string, string>();
  const vehicleIds: string[] = [];
  for (const [key, text] of keys.length ? await rows.multiGet(keys) : []) {
    const address = parseKey(key);
    if (!address || text === null) continue;
    const value = decodeRecord(address.table, text, address.vehicleId);
    if (value === undefined) damaged.set(key, text);
    else values.set(key, value);
    if (value && address.table === 'vehicles') vehicleIds.push(address.vehicleId!);
  }
  if (Number(values.get('format')) > FORMAT) return 'newerFormat';

  const tables = VEHICLE_TABLES.map((table) => {
    const entries = vehicleIds.flatMap((vehicleId) => {
      const key = rowKey({ table, vehicleId });
      // With the book lost no token can be vouched for, and an empty one has them all flagged.
      if (table === 'tokenBooks' && !values.has(key)) values.set(key, EMPTY_BOOK);
      const value = values.get(key);
      return value ? [[vehicleId, value]] : [];
    });
    return [table, Object.fromEntries(entries)];
  });
  const saved = {
    settings: values.get('settings') ?? firstSettings(),
    lockouts: values.get('lockouts') ?? {},
    ...Object.fromEntries(tables),
  } as SavedState;
  return { saved, values, damaged };
}
