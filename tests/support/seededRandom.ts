import { createHash } from 'node:crypto';

/** The same bytes for the same seed, on every run. */
export function seededBytes(seed) {
  let calls = 0;
  return (length) =>
    new Uint8Array(
      createHash('shake256', { outputLength: length }).update(`${seed} ${calls++}`).digest(),
    );
}
