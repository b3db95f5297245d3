import type { Clock } from '@/unit/Clock';

/** For native calls that may never settle. Resolves true if the work succeeded in time. */
export function waitAtMost(clock: Clock, ms: number, work: Promise<unknown>): Promise<boolean> {
  return new Promise((resolve) => {
    const stopTimer = clock.after(ms, () => resolve(false));
    const settle = (succeeded: boolean) => () => {
      stopTimer();
      resolve(succeeded);
    };
    work.then(settle(true), settle(false));
  });
}
