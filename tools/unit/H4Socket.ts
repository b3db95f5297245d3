import { EventEmitter } from 'node:events';
import type { Socket } from 'node:net';

/** By packet type: where the header's length field starts, and its size. */
const LENGTH_FIELDS: Record<number, [at: number, size: number]> = {
  1: [3, 1], // command
  2: [3, 2], // ACL data
  4: [2, 1], // event
};

/** Cuts a socket's byte stream into the whole HCI packets that ble-host expects. */
export class H4Socket extends EventEmitter {
  private pending = Buffer.alloc(0);

  constructor(private readonly socket: Socket) {
    super();
    socket.on('data', (chunk) => this.receive(chunk));
    // Every error is followed by `close`.
    socket.on('error', () => {});
    socket.on('close', () => this.emit('close'));
  }

  write(packet: Buffer): void {
    this.socket.write(packet);
  }

  private receive(chunk: Buffer): void {
    this.pending = Buffer.concat([this.pending, chunk]);
    while (this.pending.length > 0) {
      const field = LENGTH_FIELDS[this.pending.readUInt8(0)];
      // H4 has no way to find the next packet's start.
      if (!field) return void this.socket.destroy();
      const [at, size] = field;
      if (this.pending.length < at + size) return;
      const end = at + size + this.pending.readUIntLE(at, size);
      if (this.pending.length < end) return;
      const packet = this.pending.subarray(0, end);
      this.pending = this.pending.subarray(end);
      this.emit('data', packet);
    }
  }
}
