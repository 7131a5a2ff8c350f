import { G, Rect } from 'react-native-svg';

import { useTheme, type ColorName } from '../../theme';
import { createValueAxis, scaleValue } from './axis';
import { ChartFrame, type PlotSize } from './ChartFrame';
import type { ChartSelection } from './ChartTouchArea';

const MAX_BAR_WIDTH = 32;
const BAR_WIDTH_RATIO = 0.62;
/** Separates the segments, so that colour is not all that tells them apart. */
const SEGMENT_GAP = 1.5;
const UNSELECTED_OPACITY = 0.3;

export interface Bar {
  label: string;
  /** From the bottom up. */
  segments: readonly { value: number; color: ColorName }[];
}

function sumSegments(segments: Bar['segments']): number {
  return segments.reduce((sum, { value }) => sum + value, 0);
}

export function StackedBarChart({ bars, ...selection }: ChartSelection & { bars: readonly Bar[] }) {
  const { colors } = useTheme();
  const axis = createValueAxis(0, Math.max(...bars.map((bar) => sumSegments(bar.segments))), 1);
  const labels = bars.map((bar, index) => ({
    text: bar.label,
    position: (index + 0.5) / bars.length,
  }));

  function renderBars({ width, height }: PlotSize) {
    const slotWidth = width / bars.length;
    const barWidth = Math.min(slotWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
    return bars.map(({ segments }, barIndex) => {
      const isDimmed =
        selection.selectedIndex !== undefined && selection.selectedIndex !== barIndex;
      return (
        <G key={barIndex} opacity={isDimmed ? UNSELECTED_OPACITY : 1}>
          {segments.map(({ value, color }, index) => {
            if (value === 0) return null;
            const base = sumSegments(segments.slice(0, index));
            const top = scaleValue(base + value, axis, height);
            return (
              <Rect
                key={color}
                x={(barIndex + 0.5) * slotWidth - barWidth / 2}
                y={top}
                width={barWidth}
                height={Math.max(scaleValue(base, axis, height) - top - SEGMENT_GAP, 1)}
                rx={Math.min(3, barWidth / 4)}
                fill={colors[color]}
              />
            );
          })}
        </G>
      );
    });
  }

  return (
    <ChartFrame
      {...selection}
      axis={axis}
      labels={labels}
      positions={labels.map(({ position }) => position)}
      renderPlot={renderBars}
    />
  );
}
