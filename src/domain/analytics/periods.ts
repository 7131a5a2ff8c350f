import { addDays, addMonths, countDaysBetween, getMonthStart, type DateRange } from '../dates';
import { getEntryDate, listEntries } from '../entries';
import { getStartPoint } from '../odometer';
import { ENTRY_TABLES, type CalendarDate, type VehicleHistory } from '../records';

const PRESET_MONTH_COUNTS = { threeMonths: 3, sixMonths: 6, oneYear: 12 } as const;

type MonthPreset = keyof typeof PRESET_MONTH_COUNTS;

export type RangeSelection = MonthPreset | 'all' | DateRange;

export interface ReportPeriod {
  range: DateRange;
  /** The range of the same length that `range` is compared with. */
  previousRange?: DateRange;
}

/**
 * A preset is the current month so far and the whole months before it. Its previous range ends on
 * the same day of the month, so that a partial month is compared with a partial month.
 */
export function resolvePeriod(
  selection: RangeSelection,
  histories: readonly VehicleHistory[],
  today: CalendarDate,
): ReportPeriod {
  if (selection === 'all') return { range: findRecordedRange(histories, today) };

  if (typeof selection === 'string') {
    const monthCount = PRESET_MONTH_COUNTS[selection];
    const from = addMonths(getMonthStart(today), 1 - monthCount);
    return {
      range: { from, to: today },
      previousRange: { from: addMonths(from, -monthCount), to: addMonths(today, -monthCount) },
    };
  }

  const dayCount = countDaysBetween(selection.from, selection.to) + 1;
  return {
    range: selection,
    previousRange: { from: addDays(selection.from, -dayCount), to: addDays(selection.from, -1) },
  };
}

/** Returns the shortest range that holds `today` and every record. */
function findRecordedRange(histories: readonly VehicleHistory[], today: CalendarDate): DateRange {
  const dates = [today];
  for (const history of histories) {
    dates.push(getStartPoint(history.vehicle).date);
    dates.push(...pickEnds(history.odometerReadings).map(({ date }) => date));
    for (const table of ENTRY_TABLES) {
      dates.push(...pickEnds(listEntries(history, table)).map(getEntryDate));
    }
  }
  dates.sort();
  return { from: dates[0] ?? today, to: dates.at(-1) ?? today };
}

function pickEnds<Item>(items: readonly Item[]): Item[] {
  return [...items.slice(0, 1), ...items.slice(-1)];
}
