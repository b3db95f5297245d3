import { setTimeout as sleep } from 'node:timers/promises';

const POLL_MS = 25;
/** Only so that a failure shows its expectation, where Jest's own timeout would not. */
const PATIENCE_MS = 40_000;

/** Waits for an expectation to hold. */
export async function until(expectation: () => void) {
  const giveUpAt = Date.now() + PATIENCE_MS;
  for (;;) {
    try {
      return expectation();
    } catch (failure) {
      if (Date.now() > giveUpAt) throw failure;
      await sleep(POLL_MS);
    }
  }
}
