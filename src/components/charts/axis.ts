export interface ValueAxis {
  min: number;
  max: number;
  /** Evenly spaced from `min` to `max`. */
  ticks: number[];
  /** The decimal places that tell the ticks apart. */
  decimalPlaces: number;
}

export interface AxisLabel {
  /** From 0 at the start of the axis to 1 at its end. */
  position: number;
  text: string;
}

const MAX_INTERVAL_COUNT = 3;
const STEP_MULTIPLIERS = [1, 2, 5];
/** Keeps a value that is on a tick from adding another through floating-point error. */
const ROUNDING_TOLERANCE = 1e-6;

/** Returns round ticks that enclose the values, at least `minStep` apart. */
export function createValueAxis(minValue: number, maxValue: number, minStep: number): ValueAxis {
  const roughStep = Math.max((maxValue - minValue) / MAX_INTERVAL_COUNT, minStep);
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = (STEP_MULTIPLIERS.find((value) => value * magnitude >= roughStep) ?? 10) * magnitude;

  let firstIndex = Math.floor(minValue / step + ROUNDING_TOLERANCE);
  let lastIndex = Math.ceil(maxValue / step - ROUNDING_TOLERANCE);
  if (firstIndex === lastIndex) {
    firstIndex = Math.max(firstIndex - 1, 0);
    lastIndex += 1;
  }

  const decimalPlaces = Math.max(0, -Math.floor(Math.log10(step)));
  const getTick = (index: number) => Number((index * step).toFixed(decimalPlaces));
  return {
    min: getTick(firstIndex),
    max: getTick(lastIndex),
    ticks: Array.from({ length: lastIndex - firstIndex + 1 }, (_, i) => getTick(firstIndex + i)),
    decimalPlaces,
  };
}

/** Returns the distance of `value` from the top of a plot of `height`. */
export function scaleValue(value: number, axis: ValueAxis, height: number): number {
  return ((axis.max - value) / (axis.max - axis.min)) * height;
}

/** Keeps the last label and, going back, each one at least `minGap` before the last one kept. */
export function selectSpacedLabels(labels: readonly AxisLabel[], minGap: number): AxisLabel[] {
  const selected: AxisLabel[] = [];
  for (const label of [...labels].reverse()) {
    const next = selected[0];
    if (!next || next.position - label.position >= minGap) selected.unshift(label);
  }
  return selected;
}

export function findNearestIndex(positions: readonly number[], target: number): number {
  const distances = positions.map((position) => Math.abs(position - target));
  return distances.indexOf(Math.min(...distances));
}
