import type { H4Socket } from '@/tools/unit/H4Socket';
import type { Air } from './Air';

const [COMMAND, ACL, EVENT] = [1, 2, 4];
const UNKNOWN_COMMAND = 0x01;
const UNKNOWN_CONNECTION = 0x02;
const KEY_MISSING = 0x06;
export const CONNECTION_TIMEOUT = 0x08;
const DISALLOWED = 0x0c;
const ENDED_BY_HOST = 0x16;
const MIC_FAILURE = 0x3d;
/** The smallest that a controller may have, so that long L2CAP packets really are cut up. */
const ACL_BYTES = 27;
const ACL_BUFFERS = 4;
export const RSSI = -48;

const u16 = (value: number) => [value & 0xff, value >> 8];

/** Reset, the two event masks, scan parameters, and clearing the accept list. */
const NO_EFFECT = [0x0c03, 0x0c01, 0x2001, 0x200b, 0x2010];

/** As much of an LE controller as ble-host uses: one link, legacy advertising, no real cipher. */
export class VirtualController {
  peer: VirtualController | null = null;
  encrypted = false;
  advertising = false;
  scanning = false;
  dialling: Buffer | null = null;
  private handle = 0;
  private advertisement: Buffer = Buffer.alloc(0);
  private scanResponse: Buffer = Buffer.alloc(0);
  private offeredKey: Buffer | null = null;

  constructor(
    private readonly air: Air,
    private readonly host: H4Socket,
    /** Least significant byte first, as HCI has it. */
    readonly address: Buffer,
  ) {
    host.on('data', (packet: Buffer) => {
      if (packet[0] === COMMAND) this.command(packet.readUInt16LE(1), packet.subarray(4));
      else this.relay(packet);
    });
    host.on('close', () => this.endLink(CONNECTION_TIMEOUT));
  }

  hear(advertiser: VirtualController) {
    const { address, advertisement, scanResponse } = advertiser;
    const report = (type: number, data: Buffer) =>
      this.leEvent(0x02, [1, type, 0, ...address, data.length, ...data, RSSI & 0xff]);
    if (this.scanning) {
      report(0x00, advertisement);
      report(0x04, scanResponse);
    }
    if (this.dialling?.equals(address)) {
      this.dialling = null;
      advertiser.advertising = false;
      advertiser.startLink(this, 1);
      this.startLink(advertiser, 0);
    }
  }

  endLink(reason: number, peersReason = reason) {
    const { peer } = this;
    if (!peer) return;
    this.peer = null;
    this.event(0x05, [0, ...u16(this.handle), reason]);
    peer.endLink(peersReason);
  }

  private startLink(peer: VirtualController, role: number) {
    this.peer = peer;
    this.encrypted = false;
    const timing = [...u16(24), ...u16(0), ...u16(500), 0];
    this.leEvent(0x01, [0, ...u16(++this.handle), role, 0, ...peer.address, ...timing]);
  }

  private command(opcode: number, data: Buffer) {
    const complete = (...result: number[]) => this.event(0x0e, [1, ...u16(opcode), ...result]);
    const begun = (status: number) => this.event(0x0f, [status, 1, ...u16(opcode)]);
    const linkStatus = this.peer ? 0 : UNKNOWN_CONNECTION;

    switch (opcode) {
      case 0x1009: // Read BD_ADDR
        return complete(0, ...this.address);
      case 0x2002: // Read Buffer Size
        return complete(0, ...u16(ACL_BYTES), ACL_BUFFERS);
      case 0x200f: // Read Filter Accept List Size
        return complete(0, 8);
      case 0x201c: // Read Supported States
        return complete(0, ...Buffer.alloc(8, 0xff));
      case 0x2006: // Set Advertising Parameters
        return complete(this.advertising ? DISALLOWED : 0);
      case 0x2008: // Set Advertising Data
        this.advertisement = data.subarray(1, 1 + data[0]);
        return complete(0);
      case 0x2009: // Set Scan Response Data
        this.scanResponse = data.subarray(1, 1 + data[0]);
        return complete(0);
      case 0x200a: // Set Advertising Enable
        this.advertising = data[0] === 1;
        return complete(0);
      case 0x200c: // Set Scan Enable
        this.scanning = data[0] === 1;
        return complete(0);
      case 0x200d: // Create Connection
        this.dialling = data.subarray(6, 12);
        return begun(0);
      case 0x200e: // Create Connection Cancel
        if (!this.dialling) return complete(DISALLOWED);
        this.dialling = null;
        complete(0);
        return this.leEvent(0x01, [UNKNOWN_CONNECTION, ...Buffer.alloc(17)]);
      case 0x0406: // Disconnect
        begun(linkStatus);
        return this.endLink(ENDED_BY_HOST, data[2]);
      case 0x2019: // Enable Encryption
        begun(linkStatus);
        this.offeredKey = data.subarray(12);
        return this.peer?.leEvent(0x05, [...u16(this.peer.handle), ...data.subarray(2, 12)]);
      case 0x201a: // Long Term Key Request Reply
        complete(linkStatus, ...u16(this.handle));
        if (!this.peer?.offeredKey?.equals(data.subarray(2))) return this.endLink(MIC_FAILURE);
        this.reportEncryption(0);
        return this.peer.reportEncryption(0);
      case 0x201b: // Long Term Key Request Negative Reply
        complete(linkStatus, ...u16(this.handle));
        return this.peer?.reportEncryption(KEY_MISSING);
      default:
        return complete(NO_EFFECT.includes(opcode) ? 0 : UNKNOWN_COMMAND);
    }
  }

  private reportEncryption(status: number) {
    this.encrypted = status === 0;
    this.event(0x08, [status, ...u16(this.handle), Number(this.encrypted)]);
  }

  private relay(packet: Buffer) {
    const { peer } = this;
    if (!peer || (packet.readUInt16LE(1) & 0xfff) !== this.handle) return;
    const continues = packet[2] & 0x10;
    if (!continues) this.air.overhear(packet.subarray(5), this.encrypted);
    const header = [ACL, ...u16(peer.handle | (continues ? 0x1000 : 0x2000))];
    peer.host.write(Buffer.from([...header, ...packet.subarray(3)]));
    this.event(0x13, [1, ...u16(this.handle), ...u16(1)]); // Number Of Completed Packets
  }

  private leEvent(subevent: number, data: number[]) {
    this.event(0x3e, [subevent, ...data]);
  }

  private event(code: number, data: number[]) {
    this.host.write(Buffer.from([EVENT, code, data.length, ...data]));
  }
}
