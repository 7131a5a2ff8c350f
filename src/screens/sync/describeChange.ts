import type { TFunction } from 'i18next';

import { type Entry, getEntryCost, getEntryDate } from '../../domain/entries';
import { toCents } from '../../domain/money';
import type { Operation } from '../../domain/operations';
import type { EntryTable, TableName, Vehicle } from '../../domain/records';
import { isTombstone } from '../../domain/recordTable';
import type { Formatters } from '../../i18n/formatters';
import { getRecordKind } from '../entries/recordKinds';

const OTHER_KINDS = {
  settings: { icon: 'gear', tone: 'neutral', route: undefined },
  vehicles: { icon: 'car', tone: 'accent', route: 'VehicleForm' },
  odometerReadings: getRecordKind('odometerReadings'),
  reminders: { icon: 'bell', tone: 'success', route: 'ReminderForm' },
  attachments: { icon: 'image', tone: 'neutral', route: undefined },
} as const;

const isEntryTable = (table: TableName): table is EntryTable => !(table in OTHER_KINDS);

function isEntry(change: Operation): change is Operation & Entry {
  return isEntryTable(change.table) && !isTombstone(change.record);
}

/** The icon, tone, name and form of a table's records. */
export function getChangeKind(table: TableName, vehicle: Vehicle | undefined, t: TFunction) {
  if (!isEntryTable(table)) return { ...OTHER_KINDS[table], label: t(`sync.tables.${table}`) };
  const kind = getRecordKind(table, vehicle);
  return { ...kind, label: t(`entries.kinds.${kind.name}.name`) };
}

function getOwnName({ record }: Operation): string | undefined {
  if ('nickname' in record) return record.nickname;
  if ('title' in record) return record.title;
  return 'part' in record ? record.part : undefined;
}

/** Shows enough of a change to recognise it, and to enter it again if its vehicle is gone. */
export function describeChange(
  change: Operation,
  vehicle: Vehicle | undefined,
  t: TFunction,
  format: Formatters,
) {
  const { table, record } = change;
  const { icon, tone, label } = getChangeKind(table, vehicle, t);
  if (isTombstone(record)) return { icon, tone, title: label, subtitle: t('sync.deleted') };

  const ownName = getOwnName(change);
  const readingDate = 'date' in record ? record.date : undefined;
  const date = isEntry(change) ? getEntryDate(change) : readingDate;
  const details = [
    ownName && label,
    date && format.formatShortDate(date),
    table !== 'vehicles' && vehicle && format.isolateUserText(vehicle.nickname),
  ];
  const readingValue = 'value' in record ? format.formatNumber(record.value) : undefined;
  return {
    icon,
    tone,
    title: ownName ? format.isolateUserText(ownName) : label,
    subtitle: details.filter(Boolean).join(' · '),
    value: isEntry(change) ? format.formatAmount(toCents(getEntryCost(change))) : readingValue,
  };
}
