import { Circle, Line, Polygon, Polyline } from 'react-native-svg';

import { useTheme, type Tone } from '../../theme';
import { createValueAxis, scaleValue } from './axis';
import { ChartFrame, type PlotSize } from './ChartFrame';
import type { ChartSelection } from './ChartTouchArea';

/** The fraction of the width at each end that keeps the marker and its label inside the plot. */
const EDGE_INSET = 0.04;

export interface LinePoint {
  /** Epoch milliseconds. */
  time: number;
  value: number;
  /** Of consecutive points with one label, only the first shows it. */
  label: string;
}

interface LineChartProps extends ChartSelection {
  /** At least one, oldest first. */
  points: readonly LinePoint[];
  tone: Tone;
  /** The smallest step of the value axis. */
  minStep: number;
}

export function LineChart({ points, tone, minStep, ...selection }: LineChartProps) {
  const { colors, tints } = useTheme();
  const values = points.map(({ value }) => value);
  // The margin keeps the line off the top and bottom grid lines.
  const margin = minStep / 4;
  const axis = createValueAxis(
    Math.max(Math.min(...values) - margin, 0),
    Math.max(...values) + margin,
    minStep,
  );
  const startTime = points[0]?.time ?? 0;
  const duration = (points.at(-1)?.time ?? 0) - startTime;

  function getPosition({ time }: LinePoint): number {
    if (duration === 0) return 0.5;
    return EDGE_INSET + ((time - startTime) / duration) * (1 - 2 * EDGE_INSET);
  }

  function renderLine({ width, height }: PlotSize) {
    const vertices = points.map((point) => ({
      x: getPosition(point) * width,
      y: scaleValue(point.value, axis, height),
    }));
    const line = vertices.map(({ x, y }) => `${x},${y}`).join(' ');
    const baseline = `${vertices.at(-1)?.x},${height} ${vertices[0]?.x},${height}`;
    const marker = vertices.at(selection.selectedIndex ?? -1);
    return (
      <>
        <Polygon points={`${line} ${baseline}`} fill={tints[tone]} />
        <Polyline
          points={line}
          fill="none"
          stroke={colors[tone]}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {marker && selection.selectedIndex !== undefined && (
          <Line x1={marker.x} x2={marker.x} y1={0} y2={height} stroke={colors.controlBorder} />
        )}
        {marker && <Circle cx={marker.x} cy={marker.y} r={5} fill={colors[tone]} />}
      </>
    );
  }

  return (
    <ChartFrame
      {...selection}
      axis={axis}
      labels={points
        .filter((point, index) => point.label !== points[index - 1]?.label)
        .map((point) => ({ text: point.label, position: getPosition(point) }))}
      positions={points.map(getPosition)}
      renderPlot={renderLine}
    />
  );
}
