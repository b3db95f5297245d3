import { FrameCodec } from '@/unit/protocol/FrameCodec';
import { SMALLEST_MTU } from '@/unit/protocol/gatt';
import { deriveSessionKeys, type SessionKeys } from '@/unit/protocol/keys';
import { encodeMessage, type WireMessage } from '@/unit/protocol/messages';
import { splitIntoPackets } from '@/unit/protocol/packets';
import type { Sender } from './samples';

export interface FrameVector {
  from: Sender;
  message: WireMessage;
  content: Uint8Array;
  frame: Uint8Array;
  packets: Uint8Array[];
}

export function frameVector(from: Sender, message: WireMessage, frame: Uint8Array): FrameVector {
  const packets = splitIntoPackets(frame, SMALLEST_MTU);
  return { from, message, content: encodeMessage(message), frame, packets };
}

export interface Transcript {
  sessionKeys: SessionKeys | null;
  frames: FrameVector[];
}

/** Reads the frames of one connection as their receivers did. */
export function transcribe(heard: [Sender, Uint8Array][], phoneKey: Uint8Array): Transcript {
  const readerOf = { phone: new FrameCodec('unit'), unit: new FrameCodec('phone') };
  let phoneNonce: Uint8Array | undefined;
  let sessionKeys: SessionKeys | null = null;

  const frames = heard.map(([from, frame]) => {
    const message = readerOf[from].decode(frame);
    if (!message) throw new Error(`The ${from} sent a bad frame.`);
    if (message.kind === 'hello') phoneNonce = message.nonce;
    if (message.kind === 'welcome' && phoneNonce) {
      sessionKeys = deriveSessionKeys(phoneKey, phoneNonce, message.nonce);
      readerOf.phone.seal(sessionKeys);
      readerOf.unit.seal(sessionKeys);
    }
    return frameVector(from, message, frame);
  });
  return { sessionKeys, frames };
}
