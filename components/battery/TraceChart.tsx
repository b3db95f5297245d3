import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { COLORS } from '@/constants/theme';
import type { Span } from '@/domain/batteryTrace';

const WIDTH = 300;
const HEIGHT = 140;
const MARGIN_V = 0.3;
/** The box is stretched to the card's width, and the lines must not stretch with it. */
const LINE = { fill: 'none', vectorEffect: 'non-scaling-stroke' } as const;

interface Props {
  spans: Span[];
  durationMs: number;
  low: number;
  high: number;
  threshold: number;
}

export function TraceChart({ spans, durationMs, low, high, threshold }: Props): ReactElement {
  const bottom = Math.min(low, threshold) - MARGIN_V;
  const top = Math.max(high, threshold) + MARGIN_V;
  const y = (volts: number): string => ((HEIGHT * (top - volts)) / (top - bottom)).toFixed(1);

  // A reading holds until the next, so the line steps, and visits each span's extremes.
  const steps = spans.map((span) => {
    const x = durationMs ? (WIDTH * span.at) / durationMs : 0;
    return `H${x.toFixed(1)}V${y(span.low)}V${y(span.high)}V${y(span.last)}`;
  });
  const line = `M0 ${y(spans[0]?.last ?? low)}${steps.join('')}H${WIDTH}`;
  return (
    <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
      <Path d={`${line}V${HEIGHT}H0Z`} fill={COLORS.gold} opacity={0.12} />
      <Path
        {...LINE}
        testID="threshold-line"
        d={`M0 ${y(threshold)}H${WIDTH}`}
        stroke={COLORS.redOnNavy}
        strokeDasharray="5 5"
      />
      <Path {...LINE} d={line} stroke={COLORS.gold} strokeWidth={2.5} strokeLinejoin="round" />
    </Svg>
  );
}
