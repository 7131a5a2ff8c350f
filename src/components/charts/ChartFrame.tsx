import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line } from 'react-native-svg';

import { useFormat } from '../../hooks/useFormat';
import { useIsRightToLeft } from '../../hooks/useIsRightToLeft';
import { spacing, typography, useLayout, useTheme } from '../../theme';
import { Text } from '../Text';
import { scaleValue, selectSpacedLabels, type AxisLabel, type ValueAxis } from './axis';
import { ChartTouchArea, type ChartSelection } from './ChartTouchArea';

const PLOT_HEIGHTS = { phone: 124, tablet: 200 };
const LABEL_HEIGHT = typography.small.lineHeight;
const LABEL_WIDTH = 96;
/** How far a time label may extend past the end of the plot, into the padding of its card. */
const MAX_LABEL_OVERFLOW = spacing.sm;
/** Centres the first and last value labels on their grid lines. */
const PLOT_INSET = LABEL_HEIGHT / 2;
/** An estimate of the average width of a label's characters. */
const CHARACTER_WIDTH = 7;

export interface PlotSize {
  width: number;
  height: number;
}

interface ChartFrameProps extends ChartSelection {
  axis: ValueAxis;
  /** Labels that do not fit are left out. */
  labels: readonly AxisLabel[];
  positions: readonly number[];
  /** Returns SVG elements, drawn for a left-to-right layout. */
  renderPlot: (size: PlotSize) => ReactNode;
}

function layOutTimeLabels(labels: readonly AxisLabel[], plotWidth: number): AxisLabel[] {
  const clampedLabels = labels.map(({ text, position }) => {
    const minEndDistance = (text.length * CHARACTER_WIDTH) / 2 - MAX_LABEL_OVERFLOW;
    return { text, position: Math.min(position, 1 - minEndDistance / plotWidth) };
  });
  const maxTextWidth = Math.max(...labels.map(({ text }) => text.length)) * CHARACTER_WIDTH;
  return selectSpacedLabels(clampedLabels, (maxTextWidth + spacing.xs) / plotWidth);
}

/**
 * The axes, grid and touch area of a chart. Time runs in the reading direction. Labels are native
 * text, because SVG text does not join Arabic letters on Android.
 */
export function ChartFrame({ axis, labels, renderPlot, ...touchProps }: ChartFrameProps) {
  const { colors } = useTheme();
  const format = useFormat();
  const isRightToLeft = useIsRightToLeft();
  const height = useLayout().isTablet ? PLOT_HEIGHTS.tablet : PLOT_HEIGHTS.phone;
  const [width, setWidth] = useState(0);
  const timeLabels = width > 0 ? layOutTimeLabels(labels, width) : [];
  const labelProps = { variant: 'small', color: 'textSecondary', allowFontScaling: false } as const;

  return (
    <View style={styles.frame}>
      <View aria-hidden style={[styles.valueLabels, { height: height + 2 * PLOT_INSET }]}>
        {axis.ticks.map((tick) => (
          <Text key={tick} {...labelProps}>
            {format.formatNumber(tick, axis.decimalPlaces)}
          </Text>
        ))}
      </View>
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <View
          aria-hidden
          style={[{ height: height + 2 * PLOT_INSET }, isRightToLeft && styles.mirrored]}
        >
          {width > 0 && (
            <Svg width="100%" height="100%">
              <G transform={`translate(0 ${PLOT_INSET})`}>
                {axis.ticks.map((tick) => {
                  const y = scaleValue(tick, axis, height);
                  return <Line key={tick} x1={0} x2={width} y1={y} y2={y} stroke={colors.border} />;
                })}
                {renderPlot({ width, height })}
              </G>
            </Svg>
          )}
        </View>
        <View aria-hidden style={styles.timeLabels}>
          {timeLabels.map((label) => (
            <View
              key={label.position}
              style={[styles.timeLabel, { start: label.position * width - LABEL_WIDTH / 2 }]}
            >
              <Text {...labelProps} numberOfLines={1}>
                {label.text}
              </Text>
            </View>
          ))}
        </View>
        <ChartTouchArea {...touchProps} width={width} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', gap: spacing.sm },
  valueLabels: { flexDirection: 'column-reverse', justifyContent: 'space-between' },
  plot: { flex: 1 },
  mirrored: { transform: [{ scaleX: -1 }] },
  timeLabels: { height: LABEL_HEIGHT },
  timeLabel: { position: 'absolute', width: LABEL_WIDTH, alignItems: 'center' },
});
