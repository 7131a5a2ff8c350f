import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { G, Line } from 'react-native-svg';

import { useFormat } from '../../hooks/useFormat';
import { useIsRightToLeft } from '../../hooks/useIsRightToLeft';
import { spacing, typography, useLayout, useTheme } from '../../theme';
import { Text } from '../Text';
import { scaleValue, selectSpacedLabels, type AxisLabel, type ValueAxis } from './axis';
import { ChartTouchArea, type ChartSelection } from './ChartTouchArea';

const PLOT_HEIGHTS = { phone: 124, tablet: 200 };
/** Larger labels would leave no room for the plot. The card repeats a selected value at full scale. */
const MAX_LABEL_SCALE = 1.3;
const LABEL_WIDTH = 96;
/** How far a time label may extend past the end of the plot, into the padding of its card. */
const MAX_LABEL_OVERFLOW = spacing.sm;
/** An estimate of the average width of a label's characters at a font scale of 1. */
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

function layOutTimeLabels(
  labels: readonly AxisLabel[],
  plotWidth: number,
  labelScale: number,
): AxisLabel[] {
  const characterWidth = CHARACTER_WIDTH * labelScale;
  const clampedLabels = labels.map(({ text, position }) => {
    const minEndDistance = (text.length * characterWidth) / 2 - MAX_LABEL_OVERFLOW;
    return { text, position: Math.min(position, 1 - minEndDistance / plotWidth) };
  });
  const maxTextWidth = Math.max(...labels.map(({ text }) => text.length)) * characterWidth;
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
  const labelScale = Math.min(useWindowDimensions().fontScale, MAX_LABEL_SCALE);
  const labelHeight = typography.small.lineHeight * labelScale;
  const timeLabels = width > 0 ? layOutTimeLabels(labels, width, labelScale) : [];
  const labelProps = {
    variant: 'small',
    color: 'textSecondary',
    maxFontSizeMultiplier: MAX_LABEL_SCALE,
  } as const;

  return (
    <View style={styles.frame}>
      <View aria-hidden style={[styles.valueLabels, { height: height + labelHeight }]}>
        {axis.ticks.map((tick) => (
          <Text key={tick} {...labelProps}>
            {format.formatNumber(tick, axis.decimalPlaces)}
          </Text>
        ))}
      </View>
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <View
          aria-hidden
          style={[{ height: height + labelHeight }, isRightToLeft && styles.mirrored]}
        >
          {width > 0 && (
            <Svg width="100%" height="100%">
              {/* Centres the first and last value labels on their grid lines. */}
              <G transform={`translate(0 ${labelHeight / 2})`}>
                {axis.ticks.map((tick) => {
                  const y = scaleValue(tick, axis, height);
                  return <Line key={tick} x1={0} x2={width} y1={y} y2={y} stroke={colors.border} />;
                })}
                {renderPlot({ width, height })}
              </G>
            </Svg>
          )}
        </View>
        <View aria-hidden style={{ height: labelHeight }}>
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
  timeLabel: { position: 'absolute', width: LABEL_WIDTH, alignItems: 'center' },
});
