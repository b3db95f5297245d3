import { useSyncExternalStore } from 'react';
import { SECOND_MS } from '@/constants/timings';
import { waitLeftMs } from '@/domain/lockout';
import { Listeners } from '@/unit/Listeners';

const TICK_MS = 250;

const ticks = new Listeners();
let interval: ReturnType<typeof setInterval> | undefined;

function subscribe(onTick: () => void): () => void {
  if (ticks.size === 0) interval = setInterval(() => ticks.emit(), TICK_MS);
  const cancel = ticks.add(onTick);
  return () => {
    cancel();
    if (ticks.size === 0) clearInterval(interval);
  };
}

/** A value that depends on the time. The component renders again only when the value changes. */
export function useTicking<Value extends string | number>(read: (now: number) => Value): Value {
  return useSyncExternalStore(subscribe, () => read(Date.now()));
}

export function useSecondsUntil(deadline: number): number {
  return useTicking((now) => Math.ceil(waitLeftMs(deadline, now) / SECOND_MS));
}

/** The start of today, so that a time shown without its date gains one at midnight. */
export function useToday(): number {
  return useTicking((now) => new Date(now).setHours(0, 0, 0, 0));
}
