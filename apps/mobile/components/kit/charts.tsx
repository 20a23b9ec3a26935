import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { usePalette } from '@/lib/theme';
import { Circle, Line, Polygon, Polyline, Svg } from './svg';
import { Text } from './text';
import { TONE_FILLS, type Tone } from './tones';

export interface ChartPoint {
  label: string;
  value: number;
  /** Shown in place of the bare number, such as "40%". */
  display?: string;
  tone?: Tone;
}

interface ChartProps {
  /** Screen readers hear it, followed by every figure. */
  label: string;
  points: readonly ChartPoint[];
  tone?: Tone;
}

const PLOT_HEIGHT = 120;
const INSET = 5;

const figure = ({ value, display }: ChartPoint): string => display ?? value.toLocaleString('en-US');
const highest = (points: readonly ChartPoint[], floor = 1): number =>
  Math.max(floor, ...points.map(({ value }) => value));

function described({ label, points }: ChartProps): { role: 'img'; accessible: true; 'aria-label': string } {
  const figures = points.map((point) => `${point.label}: ${figure(point)}`).join(', ');
  return { role: 'img', accessible: true, 'aria-label': `${label}. ${figures}` };
}

function AxisEnds({ points }: Pick<ChartProps, 'points'>): ReactElement {
  return (
    <View className="flex-row justify-between">
      <Text variant="small">{points[0]?.label}</Text>
      <Text variant="small">{points.at(-1)?.label}</Text>
    </View>
  );
}

/** Horizontal bars with their names and figures: a funnel, a pipeline or a ranking. */
export function BarChart({ max, ...chart }: ChartProps & { max?: number }): ReactElement {
  const top = max ?? highest(chart.points);
  return (
    <View {...described(chart)} className="gap-3">
      {chart.points.map((point) => (
        <View key={point.label} className="gap-1">
          <View className="flex-row justify-between gap-3">
            <Text variant="caption" tone="body" className="shrink">
              {point.label}
            </Text>
            <Text variant="label">{figure(point)}</Text>
          </View>
          <View className="h-2.5 overflow-hidden rounded-full bg-field">
            <View
              className={`h-full rounded-full ${TONE_FILLS[point.tone ?? chart.tone ?? 'accent']}`}
              style={{ width: `${(point.value / top) * 100}%` }}
            />
          </View>
        </View>
      ))}
    </View>
  );
}

/** Upright bars for up to about 14 periods, with an optional goal line. */
export function ColumnChart({ goal, ...chart }: ChartProps & { goal?: number }): ReactElement {
  const scale = PLOT_HEIGHT / highest(chart.points, goal || 1);
  return (
    <View {...described(chart)} className="gap-1.5">
      <View
        className="flex-row items-end gap-1.5 border-b border-line"
        style={{ minHeight: PLOT_HEIGHT + 20 }}
      >
        {goal ? (
          <View className="absolute left-0 right-0 h-px bg-input" style={{ bottom: goal * scale }} />
        ) : null}
        {chart.points.map((point) => (
          <View key={point.label} className="flex-1 items-center gap-0.5">
            {point.value > 0 && (
              <Text variant="small" tone="body" className="bg-card">
                {figure(point)}
              </Text>
            )}
            <View
              className={`w-full max-w-10 rounded-t-[6px] ${TONE_FILLS[point.tone ?? chart.tone ?? 'accent']}`}
              style={{ height: point.value * scale }}
            />
          </View>
        ))}
      </View>
      <AxisEnds points={chart.points} />
    </View>
  );
}

/** A figure over time, from zero. */
export function LineChart(chart: ChartProps): ReactElement {
  const { points, tone = 'accent' } = chart;
  const [width, setWidth] = useState(0);
  const palette = usePalette();
  const top = highest(points);
  const yOf = (value: number): number => PLOT_HEIGHT - INSET - (value / top) * (PLOT_HEIGHT - 2 * INSET);
  const spots = points.map(
    ({ value }, at) =>
      [INSET + (at / Math.max(points.length - 1, 1)) * (width - 2 * INSET), yOf(value)] as const,
  );
  const line = spots.map((spot) => spot.join(',')).join(' ');
  const last = spots.at(-1);
  return (
    <View {...described(chart)} className="flex-row gap-2">
      <View className="-mt-0.5 items-end justify-between" style={{ height: PLOT_HEIGHT + 4 }}>
        <Text variant="small">{top.toLocaleString('en-US')}</Text>
        <Text variant="small">0</Text>
      </View>
      <View className="flex-1 gap-1.5" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Svg width={width} height={PLOT_HEIGHT}>
          {[0, top / 2, top].map((value) => (
            <Line key={value} x1={0} x2={width} y1={yOf(value)} y2={yOf(value)} stroke={palette.line} />
          ))}
          {last && (
            <>
              <Polygon
                points={`${INSET},${yOf(0)} ${line} ${last[0]},${yOf(0)}`}
                fill={palette[tone]}
                fillOpacity={0.12}
              />
              <Polyline
                points={line}
                fill="none"
                stroke={palette[tone]}
                strokeWidth={2.5}
                strokeLinejoin="round"
                strokeLinecap="round"
              />
              <Circle cx={last[0]} cy={last[1]} r={4} fill={palette[tone]} />
            </>
          )}
        </Svg>
        <AxisEnds points={points} />
      </View>
    </View>
  );
}
