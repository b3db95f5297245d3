import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

/** A value of fixed size in a frame. Integers are big-endian. */
export interface Field<Value> {
  size: number;
  read(source: Uint8Array, at: number): Value;
  write(target: Uint8Array, at: number, value: Value): void;
}

export type ValueOf<F> = F extends Field<infer Value> ? Value : never;

export function uint(size: number): Field<number> {
  return {
    size,
    read(source, at) {
      let value = 0;
      for (let index = 0; index < size; index++) value = value * 256 + source[at + index]!;
      return value;
    },
    write(target, at, value) {
      for (let index = 0; index < size; index++) {
        target[at + index] = value >>> (8 * (size - 1 - index));
      }
    },
  };
}

export function bytes(size: number): Field<Uint8Array> {
  return {
    size,
    read: (source, at) => source.slice(at, at + size),
    write: (target, at, value) => target.set(value, at),
  };
}

export function mapped<Raw, Value>(
  raw: Field<Raw>,
  decode: (raw: Raw) => Value,
  encode: (value: Value) => Raw,
): Field<Value> {
  return {
    size: raw.size,
    read: (source, at) => decode(raw.read(source, at)),
    write: (target, at, value) => raw.write(target, at, encode(value)),
  };
}

export function struct<Fields extends Record<string, Field<unknown>>>(
  fields: Fields,
): Field<{ [Name in keyof Fields]: ValueOf<Fields[Name]> }> {
  let size = 0;
  const members = Object.entries(fields).map(([name, field]) => {
    const offset = size;
    size += field.size;
    return { name, field, offset };
  });
  return {
    size,
    read(source, at) {
      const value: Record<string, unknown> = {};
      for (const { name, field, offset } of members) value[name] = field.read(source, at + offset);
      return value as { [Name in keyof Fields]: ValueOf<Fields[Name]> };
    },
    write(target, at, value) {
      for (const { name, field, offset } of members) field.write(target, at + offset, value[name]);
    },
  };
}

export function repeated<Value>(item: Field<Value>, count: number): Field<Value[]> {
  return {
    size: item.size * count,
    read: (source, at) =>
      Array.from({ length: count }, (_, i) => item.read(source, at + i * item.size)),
    write: (target, at, values) =>
      values.forEach((value, i) => item.write(target, at + i * item.size, value)),
  };
}

export function hex(size: number): Field<string> {
  return mapped(bytes(size), (raw) => bytesToHex(raw).toUpperCase(), hexToBytes);
}

/** One byte that counts through `names` from 0. Any other byte reads as `otherwise`. */
export function choice<const Name extends string, const Other extends string>(
  names: readonly Name[],
  otherwise: Other,
): Field<Name | Other> {
  return mapped<number, Name | Other>(
    uint(1),
    (code) => names[code] ?? otherwise,
    (name) => (names as readonly string[]).indexOf(name) & 0xff,
  );
}

/** One byte in which the listed items are set, the first of `items` being bit 0. */
export function bitSet<const Item>(items: readonly Item[]): Field<Item[]> {
  return mapped(
    uint(1),
    (bits) => items.filter((_, bit) => bits & (1 << bit)),
    (set) => items.reduce((bits, item, bit) => (set.includes(item) ? bits | (1 << bit) : bits), 0),
  );
}

const NO_READING = 0x7fff;

/** A signed 16-bit count of steps. Outside `min` to `max` it reads as no reading. */
export function measurement(stepsPerUnit: number, min: number, max: number): Field<number | null> {
  return mapped<number, number | null>(
    uint(2),
    (raw) => {
      const value = ((raw << 16) >> 16) / stepsPerUnit;
      return value >= min && value <= max ? value : null;
    },
    (value) => {
      const steps = value === null ? NO_READING : Math.round(value * stepsPerUnit);
      return Math.abs(steps) < NO_READING ? steps : NO_READING;
    },
  );
}
