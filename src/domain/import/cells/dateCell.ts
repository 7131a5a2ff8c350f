import { removeBidiControls } from '../../bidiControls';
import { addDays, isCalendarDate } from '../../dates';
import type { CalendarDate } from '../../records';
import { normalizeSearchText } from '../../search';
import { createKeywordMatcher } from './words';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** The date that a cell means in each order. Both are equal when the cell has one meaning. */
export type DateReadings = Partial<Record<DateOrder, CalendarDate>>;

const MAX_CELL_LENGTH = 64;
const SPREADSHEET_EPOCH = '1899-12-30';
/** A two-digit year below this is in the 2000s. */
const CENTURY_PIVOT = 70;

const TIME_OF_DAY = /[t\s,،]+\d{1,2}:\d{2}.*$/;
const YEAR_FIRST = /^(\d{4})(?:[-/.] ?(\d{1,2})[-/.] ?(\d{1,2})\.?|(\d{2})(\d{2}))$/;
const YEAR_LAST = /^(\d{1,2})[-/.] ?(\d{1,2})[-/.] ?(\d{4}|\d{2})\.?$/;
/** Days since the spreadsheet epoch, from 1954 to 2064, with an optional time of day. */
const SERIAL_NUMBER = /^([2-5]\d{4})(?:[.,]\d+)?$/;

const findMonth = createKeywordMatcher([
  ['1', 'jan january januar يناير'],
  ['2', 'feb february februar فبراير شباط'],
  ['3', 'mar march märz مارس آذار'],
  ['4', 'apr april أبريل نيسان'],
  ['5', 'may mai مايو أيار'],
  ['6', 'jun june juni يونيو حزيران'],
  ['7', 'jul july juli يوليو تموز'],
  ['8', 'aug august أغسطس آب'],
  ['9', 'sep sept september سبتمبر أيلول'],
  ['10', 'oct october okt oktober أكتوبر'],
  ['11', 'nov november نوفمبر'],
  ['12', 'dec december dez dezember ديسمبر'],
]);

function buildDate(year = '', month = '', day = ''): CalendarDate | undefined {
  const century = Number(year) < CENTURY_PIVOT ? '20' : '19';
  const fullYear = year.length === 2 ? century + year : year;
  const date = `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isCalendarDate(date) ? date : undefined;
}

function parseUnambiguousDate(text: string): CalendarDate | undefined {
  const yearFirst = YEAR_FIRST.exec(text);
  if (yearFirst) {
    return buildDate(yearFirst[1], yearFirst[2] ?? yearFirst[4], yearFirst[3] ?? yearFirst[5]);
  }
  const serialNumber = SERIAL_NUMBER.exec(text);
  if (serialNumber) return addDays(SPREADSHEET_EPOCH, Number(serialNumber[1]));

  const month = findMonth(text);
  const [first, second, ...otherNumbers] = text.match(/\d+/g) ?? [];
  if (!month || !first || !second || otherNumbers.length > 0) return undefined;
  return first.length === 4 ? buildDate(first, month, second) : buildDate(second, month, first);
}

/** A time of day is dropped, without converting its time zone. */
export function readDateCell(cell: string): DateReadings {
  if (cell.length > MAX_CELL_LENGTH) return {};
  const text = removeBidiControls(normalizeSearchText(cell)).replace(TIME_OF_DAY, '').trim();

  const yearLast = YEAR_LAST.exec(text);
  if (yearLast) {
    const [, first, second, year] = yearLast;
    return { dayFirst: buildDate(year, second, first), monthFirst: buildDate(year, first, second) };
  }
  const date = parseUnambiguousDate(text);
  return { dayFirst: date, monthFirst: date };
}

/** `order` decides only a cell that is a date in both orders. */
export function parseDateCell(cell: string, order: DateOrder): CalendarDate | undefined {
  const readings = readDateCell(cell);
  return readings[order] ?? readings.dayFirst ?? readings.monthFirst;
}
