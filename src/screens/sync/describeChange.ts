import type { TFunction } from 'i18next';

import type { IconName } from '../../components/Icon';
import { ENTRY_TABLES, type TableName, type VehicleHistory } from '../../domain/records';
import { type Entry, getEntryCost, getEntryDate } from '../../domain/entries';
import { toCents } from '../../domain/money';
import type { Operation } from '../../domain/operations';
import { isTombstone } from '../../domain/recordTable';
import type { Formatters } from '../../i18n/formatters';
import type { Tone } from '../../theme';

const APPEARANCES: Record<TableName, { icon: IconName; tone: Tone }> = {
  settings: { icon: 'gear', tone: 'neutral' },
  vehicles: { icon: 'car', tone: 'accent' },
  odometerReadings: { icon: 'gauge-high', tone: 'neutral' },
  serviceEntries: { icon: 'wrench', tone: 'service' },
  fuelEntries: { icon: 'gas-pump', tone: 'fuel' },
  expenseEntries: { icon: 'receipt', tone: 'expense' },
  modifications: { icon: 'gears', tone: 'modification' },
  reminders: { icon: 'bell', tone: 'success' },
  attachments: { icon: 'image', tone: 'neutral' },
};

function isEntry(change: Operation): change is Operation & Entry {
  return ENTRY_TABLES.some((table) => table === change.table) && !isTombstone(change.record);
}

function getOwnName({ record }: Operation): string | undefined {
  if ('nickname' in record) return record.nickname;
  if ('title' in record) return record.title;
  return 'part' in record ? record.part : undefined;
}

/** Shows enough of a change to recognise it, and to enter it again if its vehicle is gone. */
export function describeChange(
  change: Operation,
  history: VehicleHistory | undefined,
  t: TFunction,
  format: Formatters,
) {
  const { table, record } = change;
  const tableName = t(`sync.tables.${table}`);
  const appearance = APPEARANCES[table];
  if (isTombstone(record)) return { ...appearance, title: tableName, subtitle: t('sync.deleted') };

  const ownName = getOwnName(change);
  const readingDate = 'date' in record ? record.date : undefined;
  const date = isEntry(change) ? getEntryDate(change) : readingDate;
  const details = [
    ownName && tableName,
    date && format.formatShortDate(date),
    table !== 'vehicles' && history && format.isolateUserText(history.vehicle.nickname),
  ];
  const readingValue = 'value' in record ? format.formatNumber(record.value) : undefined;
  return {
    ...appearance,
    title: ownName ? format.isolateUserText(ownName) : tableName,
    subtitle: details.filter(Boolean).join(' · '),
    value: isEntry(change) ? format.formatAmount(toCents(getEntryCost(change))) : readingValue,
  };
}
