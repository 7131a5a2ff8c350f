import { createValueAxis, scaleValue } from '../../components/charts/axis';
import { countDaysBetween } from '../../domain/dates';
import type { OdometerPoint } from '../../domain/odometer';
import type { Formatters } from '../../i18n/formatters';
import { type Content, markup } from '../html';
import { CHART_COLOR } from './styles';

const PLOT = { x: 66, y: 10, width: 600, height: 130 };

/** Draws nothing for fewer than two dates. */
export function renderOdometerChart(points: readonly OdometerPoint[], format: Formatters): Content {
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last || first.date === last.date) return undefined;

  const values = points.map(({ value }) => value);
  const axis = createValueAxis(Math.min(...values), Math.max(...values), 1);
  const dayCount = countDaysBetween(first.date, last.date);
  const getX = (date: string) => (countDaysBetween(first.date, date) / dayCount) * PLOT.width;
  const getY = (value: number) => scaleValue(value, axis, PLOT.height);
  const line = points.map(({ date, value }) => `${getX(date)},${getY(value)}`).join(' ');
  const formatDate = (date: string) => format.isolateUserText(format.formatDate(date));
  const gridLines = axis.ticks.map(
    (tick) => markup`
      <line x2="${PLOT.width}" y1="${getY(tick)}" y2="${getY(tick)}"/>
      <text x="-8" y="${getY(tick) + 4}" text-anchor="end">${format.formatNumber(tick)}</text>`,
  );

  return markup`
    <figure><svg viewBox="0 0 680 166"><g transform="translate(${PLOT.x} ${PLOT.y})">
      ${gridLines}
      <polygon points="0,${PLOT.height} ${line} ${PLOT.width},${PLOT.height}"
        fill="${CHART_COLOR}" fill-opacity="0.1"/>
      <polyline points="${line}" fill="none" stroke="${CHART_COLOR}" stroke-width="2"/>
      <text y="${PLOT.height + 18}">${formatDate(first.date)}</text>
      <text x="${PLOT.width}" y="${PLOT.height + 18}" text-anchor="end">${formatDate(last.date)}</text>
    </g></svg></figure>`;
}
