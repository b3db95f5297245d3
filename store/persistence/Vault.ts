import type { SecretStorage } from '@/utils/services';

export type SecretKind = 'pin' | 'key';

const INDEX = 'index';

/**
 * PINs and phone keys, in secure storage. That storage cannot be listed and outlives an uninstall
 * on iOS, so an index names each secret from before it is written until after it is removed.
 */
export class Vault {
  constructor(private readonly secrets: SecretStorage) {}

  read(kind: SecretKind, vehicleId: string): Promise<string | null> {
    return this.secrets.get(`${kind}.${vehicleId}`);
  }

  async write(kind: SecretKind, vehicleId: string, value: string): Promise<void> {
    const name = `${kind}.${vehicleId}`;
    const names = await this.readIndex();
    if (!names.includes(name)) await this.writeIndex([...names, name]);
    await this.secrets.set(name, value);
  }

  async keepOnly(isWanted: (kind: string, vehicleId: string) => boolean): Promise<void> {
    const names = await this.readIndex();
    const unwanted = names.filter((name) => {
      const [kind = '', vehicleId = ''] = name.split('.');
      return !isWanted(kind, vehicleId);
    });
    if (unwanted.length === 0) return;
    for (const name of unwanted) await this.secrets.remove(name);
    await this.writeIndex(names.filter((name) => !unwanted.includes(name)));
  }

  private async readIndex(): Promise<string[]> {
    return (await this.secrets.get(INDEX))?.split(' ') ?? [];
  }

  private writeIndex(names: string[]): Promise<void> {
    return names.length ? this.secrets.set(INDEX, names.join(' ')) : this.secrets.remove(INDEX);
  }
}
