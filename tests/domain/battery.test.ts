import { batteryColour, batteryMeaning, chargePercent, isWeakStart } from '@/domain/battery';
import { addReading, EMPTY_TRACE, extremes, MAX_SPANS } from '@/domain/batteryTrace';

const HOUR = 3_600_000;
const START = Date.UTC(2027, 0, 6);

/** The meaning after one reading a second, `hoursSinceChange` after the ignition changed. */
function meaningAfter(readings, ignitionOn, hoursSinceChange = 0) {
  const trace = readings.reduce(
    (soFar, volts, second) => addReading(soFar, volts, ignitionOn, START + second * 1000),
    EMPTY_TRACE,
  );
  const snapshot = {
    batteryV: readings.at(-1),
    ignitionOn,
    receivedAt: new Date(trace.lastReadingAt ?? START).toISOString(),
    ignitionChangedAt:
      hoursSinceChange === null ? null : new Date(START - hoursSinceChange * HOUR).toISOString(),
  };
  return batteryMeaning(snapshot, trace);
}
const held = (volts, seconds = 10) => Array(seconds + 1).fill(volts);

test.each([
  [11.79, false, 11.8, 'red'],
  [11.8, false, 11.8, 'amber'],
  [12.39, false, 11.8, 'amber'],
  [12.4, false, 11.8, 'green'],
  [11.79, true, 11.8, 'red'],
  [11.8, true, 11.8, 'amber'],
  [13.19, true, 11.8, 'amber'],
  [13.2, true, 11.8, 'green'],
  [12.6, false, 13, 'red'],
  [13, false, 13, 'green'],
  [9.99, false, 10, 'red'],
  [10, false, 10, 'amber'],
  [0, false, 10, 'red'],
  [20, true, 11.8, 'green'],
  [12.1 + 0.3, false, 11.8, 'green'],
  [12.6 - 0.8, false, 11.8, 'amber'],
])('%p V with ignition %p and threshold %p is %s', (volts, ignitionOn, threshold, colour) => {
  expect(batteryColour(volts, ignitionOn, threshold)).toBe(colour);
});

test.each([
  [0, 0],
  [11.8, 0],
  [12, 25],
  [12.2, 50],
  [12.4, 75],
  [12.56, 95],
  [12.6, 100],
  [12.84, 100],
])('%p V at rest is about %p per cent', (volts, percent) => {
  expect(chargePercent(volts)).toBe(percent);
});

test.each([
  [9.59, true],
  [9.6, false],
])('a start that dips to %p V is weak: %p', (volts, weak) => {
  expect(isWeakStart(volts)).toBe(weak);
});

test.each([
  ['rested', [12.4], 6],
  ['settling', [12.4], 5.99],
  ['settling', [12.4], null],
  ['rested', [12.99], 6],
  ['onCharger', [13], 6],
  ['settling', [13.19], 0.1],
  ['onCharger', [13.2], 0.1],
  ['settling', [13.8, 12.7], 24],
  ['onCharger', held(15.01, 9), 24],
  ['tooHigh', held(15.01), 24],
  ['noReading', [12.4, null], 6],
])('parked, the meaning is %s after %j and %p hours', (kind, readings, hours) => {
  expect(meaningAfter(readings, false, hours).kind).toBe(kind);
});

test.each([
  ['checking', held(14.2, 9)],
  ['charging', held(14.2)],
  ['belowCharging', held(13.19)],
  ['charging', held(13.2)],
  ['charging', held(15)],
  ['tooHigh', held(15.01)],
  ['charging', [...held(14.2), ...held(15.5, 9)]],
  ['tooHigh', [...held(14.2), ...held(15.5)]],
  ['charging', [12.3, 8.9, 13.1, ...held(14.2)]],
  ['checking', [...held(14.2), null, 14.2]],
])('with the ignition on, the meaning is %s (case %#)', (kind, readings) => {
  expect(meaningAfter(readings, true).kind).toBe(kind);
});

test('a verdict does not carry over a change of the ignition', () => {
  const parked = [0, 20_000].reduce((trace, at) => addReading(trace, 12.5, false, at), EMPTY_TRACE);
  expect(parked.sustained).toBe('belowCharging');
  expect(addReading(parked, 12.5, true, 21_000).sustained).toBeNull();
});

test('a day of readings stays bounded and keeps its extremes', () => {
  let trace = EMPTY_TRACE;
  for (let second = 0; second < 86_400; second += 2) {
    trace = addReading(trace, { 10: 8.91, 5000: 14.72 }[second] ?? 12.5, false, second * 1000);
  }
  expect(trace.spans.length).toBeLessThanOrEqual(MAX_SPANS);
  expect(extremes(trace.spans)).toEqual({ low: 8.91, high: 14.72 });
});

test('the trace stays in order when the clock is set back', () => {
  const trace = [9000, 11_000, 2000, 4000].reduce(
    (soFar, at) => addReading(soFar, 12.5, false, at),
    EMPTY_TRACE,
  );
  expect(trace.spans.map(({ at }) => at)).toEqual([0, 2000, 4000]);
});
