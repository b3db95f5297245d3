import { once } from 'node:events';
import { promisify } from 'node:util';
import { AttErrors, BleManager } from 'ble-host';
import { openControllerSocket } from '@/tools/unit/controller';
import { AttError, type Radio, type RadioLink } from '../support/native/Radio';

const NEEDS_ENCRYPTION = [AttErrors.INSUFFICIENT_AUTHENTICATION, AttErrors.INSUFFICIENT_ENCRYPTION];

/** Turns ble-host's `(status, value)` callback into a promise. */
const att = (start) =>
  new Promise<Buffer>((resolve, reject) =>
    start((status, value) => (status ? reject(new AttError(status)) : resolve(value))),
  );

/** A GATT client on a ble-host connection. */
class HostLink implements RadioLink {
  /** What a phone does when an operation needs encryption. Off, the refusal reaches the caller. */
  encryptsOnDemand = true;
  closing = false;
  private readonly characteristics = new Map();

  constructor(
    readonly connection,
    private readonly radio: HostRadio,
  ) {}

  get mtu() {
    return this.connection.gatt.currentMtu;
  }

  /** ble-host asks for 517 whatever the app wants, as Android 14 does. */
  async exchangeMtu() {
    if (this.radio.exchangesMtu) await att((done) => this.connection.gatt.exchangeMtu(done));
  }

  async discover() {
    const services = await new Promise((r) => this.connection.gatt.discoverAllPrimaryServices(r));
    for (const service of services) {
      for (const found of await new Promise((r) => service.discoverCharacteristics(r))) {
        this.characteristics.set(`${service.uuid} ${found.uuid}`.toLowerCase(), found);
      }
    }
  }

  read(service, uuid) {
    return this.run((done) => this.find(service, uuid).read(done));
  }

  async write(service, uuid, value) {
    await this.run((done) => this.find(service, uuid).write(Buffer.from(value), done));
  }

  async subscribe(service, uuid, onValue) {
    const characteristic = this.find(service, uuid).on('change', (value) => onValue(value));
    await this.run((done) => characteristic.writeCCCD(true, false, done));
  }

  async close() {
    if (this.connection.disconnected) return;
    this.closing = true;
    this.connection.disconnect();
    await once(this.connection, 'disconnect');
  }

  /** Rejects with the SMP reason. */
  pair(features = {}) {
    const { smp, peerAddress } = this.connection;
    return new Promise<void>((resolve, reject) => {
      smp.once('pairingFail', reject).once('pairingComplete', () => {
        this.radio.bonds.add(peerAddress);
        resolve();
      });
      smp.sendPairingRequest(features);
    });
  }

  private find(service, uuid) {
    return this.characteristics.get(`${service} ${uuid}`);
  }

  private async run(operation) {
    try {
      return await att(operation);
    } catch (refusal) {
      if (!this.encryptsOnDemand || !NEEDS_ENCRYPTION.includes(refusal.status)) throw refusal;
      const { smp } = this.connection;
      if (!smp.hasLtk) await this.pair();
      else if (smp.startEncryption()) await once(smp, 'encrypt');
      return att(operation);
    }
  }
}

/** A ble-host central in the place of a phone's Bluetooth stack. */
export class HostRadio implements Radio {
  readonly bonds = new Set<string>();
  exchangesMtu = true;
  private link: HostLink | null = null;

  private constructor(private readonly manager) {
    // It reports the socket's closing, which is how each test ends, as an error.
    manager.on('error', () => {});
  }

  static async open(path: string) {
    return new HostRadio(await promisify(BleManager.create)(await openControllerSocket(path), {}));
  }

  scan(serviceUuid, onAdvertisement) {
    const scanFilters = [new BleManager.ServiceUUIDScanFilter(serviceUuid)];
    const scanner = this.manager.startScan({ scanFilters });
    scanner.on('report', ({ address, rssi, parsedDataItems }) =>
      onAdvertisement({ deviceId: address, name: parsedDataItems.localName ?? null, rssi }),
    );
    return () => scanner.stopScan();
  }

  connect(deviceId, onDrop = () => {}, signal?: AbortSignal) {
    return new Promise<HostLink>((resolve) => {
      const pending = this.manager.connect('public', deviceId, {}, (connection) => {
        const link = (this.link = new HostLink(connection, this));
        connection.on('disconnect', () => link.closing || onDrop());
        resolve(link);
      });
      signal?.addEventListener('abort', () => pending.cancel());
    });
  }

  bondedIds() {
    return [...this.bonds];
  }

  pair() {
    return this.link.pair();
  }

  unpair(deviceId) {
    this.manager.removeBond('public', deviceId);
    this.bonds.delete(deviceId);
  }
}
