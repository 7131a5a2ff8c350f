import type { TFunction } from 'i18next';

import type { ImportError } from '../domain/import/importError';
import {
  MAX_COLUMN_COUNT,
  MAX_FILE_MEGABYTES,
  MAX_LINE_COUNT,
  MAX_VEHICLE_COUNT,
} from '../domain/import/limits';
import type { RowError } from '../domain/import/rowReports';

const MAX_QUOTED_LENGTH = 40;

export function describeImportError(t: TFunction, { code, line }: ImportError): string {
  return t(`importing.refusal.${code}`, {
    line,
    megabytes: MAX_FILE_MEGABYTES,
    lineCount: MAX_LINE_COUNT.toLocaleString('en-US'),
    columnCount: MAX_COLUMN_COUNT,
    vehicleCount: MAX_VEHICLE_COUNT,
  });
}

/** `isolateText` keeps the quoted cell from reordering the sentence around it. */
export function describeRowError(
  t: TFunction,
  { code, field, value = '' }: RowError,
  isolateText = (text: string) => text,
): string {
  const quotedValue =
    value.length > MAX_QUOTED_LENGTH ? `${value.slice(0, MAX_QUOTED_LENGTH)}…` : value;
  return t(`importing.rowError.${code}`, {
    field: field && t(`importing.field.${field}`),
    value: isolateText(quotedValue),
  });
}
