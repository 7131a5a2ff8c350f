import type { TFunction } from 'i18next';

import type { IconName } from '../../components/Icon';
import { calculateConsumption } from '../../domain/consumption';
import type { Entry } from '../../domain/entries';
import type { FuelEntry } from '../../domain/records';
import { fromLitres, resolveVehicleUnits } from '../../domain/units';
import type { Formatters } from '../../i18n/formatters';
import {
  EXPENSE_CATEGORY_ICONS,
  getFuelKind,
  getRecordKind,
  SERVICE_TYPE_ICONS,
} from './recordKinds';
import type { EntryContext } from './useEntryContext';

export interface EntryDescription {
  icon: IconName;
  title: string;
  /** Follows the date. The odometer takes its place when it is absent. */
  measure?: string;
  /** The user's own text. */
  note?: string;
  badge?: string;
  consumption?: string;
}

interface DescriptionContext extends EntryContext {
  isMixedList: boolean;
  t: TFunction;
  format: Formatters;
}

export function describeEntry(entry: Entry, context: DescriptionContext): EntryDescription {
  const { t } = context;
  switch (entry.table) {
    case 'fuelEntries':
      return describeFill(entry.record, context);
    case 'serviceEntries':
      return {
        icon: SERVICE_TYPE_ICONS[entry.record.type],
        title: t(`entries.serviceTypes.${entry.record.type}`),
        note: entry.record.provider ?? entry.record.notes,
      };
    case 'expenseEntries':
      return {
        icon: EXPENSE_CATEGORY_ICONS[entry.record.category],
        title: t(`entries.expenseCategories.${entry.record.category}`),
        note: entry.record.notes,
      };
    case 'modifications':
      return {
        icon: getRecordKind(entry.table).icon,
        title: entry.record.part,
        note: entry.record.description,
      };
  }
}

function describeFill(
  fill: FuelEntry,
  { vehicle, interval, isMixedList, t, format }: DescriptionContext,
): EntryDescription {
  const { icon, name } = getFuelKind(vehicle);
  const units = resolveVehicleUnits(vehicle);
  const volume = format.formatVolume(fromLitres(fill.litres, units.volume), units.volume);
  if (isMixedList) {
    return { icon, title: t(`entries.kinds.${name}.name`), measure: volume, note: fill.station };
  }

  const consumption = interval && calculateConsumption(interval, units.consumption);
  const missedBadge = fill.hasMissedFill ? t('entries.missedBadge') : undefined;
  return {
    icon,
    title: volume,
    badge: fill.fullTank ? missedBadge : t('entries.partialBadge'),
    consumption:
      consumption === undefined
        ? undefined
        : format.formatConsumption(consumption, units.consumption),
  };
}
