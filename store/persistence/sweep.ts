import type { Vehicle } from '@/domain/vehicle';
import type { RowStorage } from '@/utils/services';
import { parseKey } from './keys';
import type { Vault } from './Vault';

/** Removes the rows and secrets that no vehicle owns. A vehicle set aside as damaged owns its own. */
export async function sweep(
  rows: RowStorage,
  vault: Vault,
  vehicles: Record<string, Vehicle>,
  wantsPin: (vehicleId: string) => boolean,
): Promise<void> {
  const found = (await rows.getAllKeys()).map((key) => ({ key, ...parseKey(key) }));
  const stored = found.filter(({ table }) => table === 'vehicles');
  const owners = new Set([...Object.keys(vehicles), ...stored.map(({ vehicleId }) => vehicleId)]);

  await vault.keepOnly(
    (kind, id) => owners.has(id) && (kind !== 'pin' || !vehicles[id] || wantsPin(id)),
  );
  for (const { key, vehicleId } of found) {
    if (vehicleId && !owners.has(vehicleId)) await rows.removeItem(key);
  }
}
