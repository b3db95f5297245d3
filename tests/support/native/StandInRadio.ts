import { sleep, Timer, type Clock } from '@/unit/Clock';
import { NOTIFY_UUID, SERVICE_UUID, SMALLEST_MTU, WRITE_UUID } from '@/unit/protocol/gatt';
import { PROTOCOL_VERSION } from '@/unit/protocol/messages';
import { deviceIdOf } from '@/unit/standIn/StandInLink';
import type { StandInUnit } from '@/unit/standIn/StandInUnit';
import { AttError, type Radio, type RadioLink } from './Radio';

const ADVERTISING_MS = 1000;
const INVALID_HANDLE = 1;
const INSUFFICIENT_AUTHENTICATION = 5;
const INVALID_LENGTH = 13;

export type Operation = 'connect' | 'exchangeMtu' | 'discover' | 'read' | 'subscribe' | 'write';

/** A `Radio` with stand-in units in reach, and the system's pairing dialog. */
export class StandInRadio implements Radio {
  readonly bonds = new Set<string>();
  /** Every operation so far, in order. */
  readonly log: Operation[] = [];
  /** Every packet that reached a unit. */
  readonly written: Uint8Array[] = [];
  dialogsShown = 0;
  /** The user in the pairing dialog: resolves true for Pair. */
  answerDialog = async () => true;
  /** Runs before each operation, and may delay it or throw. */
  before = async (_operation: Operation): Promise<void> => {};
  /** Notifies a packet of the test's own on the latest link. */
  notify = (_packet: Uint8Array): void => {};

  constructor(
    private readonly units: readonly StandInUnit[],
    private readonly clock: Clock,
    /** The largest that the units accept. */
    private readonly mtu: number,
  ) {}

  scan(serviceUuid, onAdvertisement) {
    const timer = new Timer(this.clock);
    const advertise = () => {
      timer.start(ADVERTISING_MS, advertise);
      for (const unit of serviceUuid === SERVICE_UUID ? this.units : []) {
        const { name, rssi, switches } = unit.memory;
        if (switches.inRange) onAdvertisement({ deviceId: deviceIdOf(unit), name, rssi });
      }
    };
    advertise();
    return () => timer.stop();
  }

  async connect(deviceId: string, onDrop: () => void, signal: AbortSignal) {
    await this.begin('connect');
    for (;;) {
      if (signal.aborted) throw signal.reason;
      const unit = this.units.find((candidate) => deviceIdOf(candidate) === deviceId);
      if (unit?.memory.switches.inRange) return this.linkTo(unit, onDrop);
      await sleep(this.clock, ADVERTISING_MS);
    }
  }

  bondedIds() {
    return [...this.bonds];
  }

  async pair(deviceId: string) {
    if (this.bonds.has(deviceId)) return;
    this.dialogsShown++;
    if (!(await this.answerDialog())) throw new AttError(INSUFFICIENT_AUTHENTICATION);
    this.bonds.add(deviceId);
  }

  unpair(deviceId: string) {
    this.bonds.delete(deviceId);
  }

  private begin(operation: Operation) {
    this.log.push(operation);
    return this.before(operation);
  }

  private linkTo(unit: StandInUnit, onDrop: () => void): RadioLink {
    let mtu = SMALLEST_MTU;
    // As on the air, whatever is notified before the subscription is lost.
    let onValue = (_packet: Uint8Array) => {};
    this.notify = (packet) => onValue(packet);
    const peer = unit.accept({
      get mtu() {
        return mtu;
      },
      notify: (packet) => onValue(packet),
      hangUp: onDrop,
    });
    const access = async (operation: Operation, service: string, uuid: string, wanted: string) => {
      await this.begin(operation);
      if (service !== SERVICE_UUID || uuid !== wanted) throw new AttError(INVALID_HANDLE);
      await this.pair(deviceIdOf(unit));
    };
    return {
      get mtu() {
        return mtu;
      },
      exchangeMtu: async (asked) => {
        await this.begin('exchangeMtu');
        mtu = Math.min(asked, this.mtu);
      },
      discover: () => this.begin('discover'),
      read: async (service, uuid) => {
        await access('read', service, uuid, NOTIFY_UUID);
        return Uint8Array.of(PROTOCOL_VERSION);
      },
      subscribe: async (service, uuid, listener) => {
        await access('subscribe', service, uuid, NOTIFY_UUID);
        onValue = listener;
      },
      write: async (service, uuid, packet) => {
        await access('write', service, uuid, WRITE_UUID);
        if (packet.length > mtu - 3) throw new AttError(INVALID_LENGTH);
        this.written.push(packet);
        peer.write(packet);
      },
      close: () => peer.close(),
    };
  }
}
