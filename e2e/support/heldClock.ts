import { test as base } from './test';

/** 10:00 in the tests' time zone. */
const START = new Date('2026-03-10T09:00:00Z');

function keepRealClock() {
  const { setTimeout, clearTimeout, setInterval, clearInterval } = window;
  const { requestAnimationFrame, cancelAnimationFrame, performance } = window;
  window.realClock = {
    setTimeout,
    clearTimeout,
    drawing: {
      setInterval,
      clearInterval,
      requestAnimationFrame,
      cancelAnimationFrame,
      performance,
    },
    timeStamp: Object.getOwnPropertyDescriptor(Event.prototype, 'timeStamp'),
  };
}

function letDrawingRun() {
  const { setTimeout: realSet, clearTimeout: realClear, drawing, timeStamp } = window.realClock;
  const { setTimeout: heldSet, clearTimeout: heldClear } = window;
  const held = new Set();
  Object.assign(window, drawing, {
    setTimeout(task, ms = 0, ...rest) {
      if (ms < 1000) return realSet(task, ms, ...rest);
      const id = heldSet(task, ms, ...rest);
      held.add(id);
      return id;
    },
    clearTimeout: (id) => (held.delete(id) ? heldClear(id) : realClear(id)),
  });
  Object.defineProperty(Event.prototype, 'timeStamp', timeStamp);
}

/**
 * The date, and every timeout of a second or more, move only with `page.clock`, so that no toast or
 * countdown runs out on a slow machine. Frames and short timers run on, since lists, gestures and
 * animations need them.
 */
export const test = base.extend({
  context: async ({ context }, provide) => {
    await context.addInitScript(keepRealClock);
    await context.clock.install({ time: 0 });
    await context.clock.pauseAt(START);
    await context.addInitScript(letDrawingRun);
    await provide(context);
  },
});

export { expect } from './test';
