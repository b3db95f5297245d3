import { SECOND_MS } from '@/constants/timings';
import { bandOf, SUSTAINED_MS, type Band, type BatteryHistory } from './battery';

export const MAX_SPANS = 120;

/** The readings of one stretch of time. `at` counts from the connection's first reading. */
export interface Span {
  at: number;
  low: number;
  high: number;
  last: number;
}

/** A whole connection's voltage in bounded memory: spans widen as time goes on. */
export interface BatteryTrace extends BatteryHistory {
  spans: Span[];
  spanMs: number;
  elapsedMs: number;
  lastReadingAt: number | null;
  run: { band: Band; ignitionOn: boolean; since: number } | null;
}

export const EMPTY_TRACE: BatteryTrace = {
  spans: [],
  spanMs: SECOND_MS,
  elapsedMs: 0,
  lastReadingAt: null,
  run: null,
  sustained: null,
  lastChargedAt: null,
};

function withSpan(spans: Span[], next: Span, spanMs: number): Span[] {
  const last = spans[spans.length - 1];
  if (!last || Math.floor(last.at / spanMs) !== Math.floor(next.at / spanMs)) {
    return [...spans, next];
  }
  const [low, high] = [Math.min(last.low, next.low), Math.max(last.high, next.high)];
  return [...spans.slice(0, -1), { ...next, low, high }];
}

export function addReading(
  trace: BatteryTrace,
  volts: number | null,
  ignitionOn: boolean,
  now: number,
): BatteryTrace {
  if (volts === null) return { ...trace, run: null, sustained: null };
  // Summing forward steps keeps the trace in order when the phone's clock is set back.
  const elapsedMs = trace.elapsedMs + Math.max(0, now - (trace.lastReadingAt ?? now));

  let { spanMs } = trace;
  let spans = withSpan(
    trace.spans,
    { at: elapsedMs, low: volts, high: volts, last: volts },
    spanMs,
  );
  while (spans.length > MAX_SPANS) {
    const wider = (spanMs *= 2);
    spans = spans.reduce<Span[]>((merged, span) => withSpan(merged, span, wider), []);
  }

  const band = bandOf(volts);
  const sameIgnition = trace.run?.ignitionOn === ignitionOn;
  const run =
    sameIgnition && trace.run?.band === band ? trace.run : { band, ignitionOn, since: elapsedMs };
  const earlier = sameIgnition ? trace.sustained : null;
  return {
    spans,
    spanMs,
    elapsedMs,
    lastReadingAt: now,
    run,
    sustained: elapsedMs - run.since >= SUSTAINED_MS ? band : earlier,
    lastChargedAt: band === 'belowCharging' ? trace.lastChargedAt : now,
  };
}

export function extremes(spans: Span[]): { low: number; high: number } | null {
  if (spans.length === 0) return null;
  return {
    low: Math.min(...spans.map(({ low }) => low)),
    high: Math.max(...spans.map(({ high }) => high)),
  };
}
