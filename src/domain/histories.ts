import { memoizeByReference } from './memoize';
import type { ChildTable, Vehicle, VehicleHistory, VehicleRecords } from './records';
import { getGroup, type RecordTables, ROOT_GROUP } from './recordTable';

const sortByCreation = memoizeByReference((vehicles: readonly Vehicle[]) =>
  [...vehicles].sort((first, second) =>
    first.createdAt + first.id < second.createdAt + second.id ? -1 : 1,
  ),
);

/** Returns `previous` when it has the same items, so that nothing derived from it is recomputed. */
function reuseEqualArray<Items extends readonly unknown[]>(
  previous: Items | undefined,
  next: Items,
) {
  if (!previous || previous === next || previous.length !== next.length) return next;
  return previous.every((item, index) => item === next[index]) ? previous : next;
}

/** Oldest first. */
export function listVehicles(tables: RecordTables, previous?: readonly Vehicle[]) {
  return reuseEqualArray(previous, sortByCreation(getGroup(tables, 'vehicles', ROOT_GROUP)));
}

function buildHistory(
  tables: RecordTables,
  vehicle: Vehicle,
  previous: VehicleHistory | undefined,
): VehicleHistory {
  let hasChanged = previous?.vehicle !== vehicle;
  function getRecords<Table extends ChildTable>(table: Table) {
    const group = getGroup(tables, table, vehicle.id) as VehicleRecords[Table];
    const records = reuseEqualArray<VehicleRecords[Table]>(previous?.[table], group);
    hasChanged ||= records !== previous?.[table];
    return records;
  }
  const history = {
    vehicle,
    odometerReadings: getRecords('odometerReadings'),
    serviceEntries: getRecords('serviceEntries'),
    fuelEntries: getRecords('fuelEntries'),
    expenseEntries: getRecords('expenseEntries'),
    modifications: getRecords('modifications'),
    reminders: getRecords('reminders'),
    attachments: getRecords('attachments'),
  };
  return previous && !hasChanged ? previous : history;
}

/** By vehicle id, in the order of `vehicles`. Whatever has not changed keeps its identity. */
export function buildHistories(
  tables: RecordTables,
  vehicles: readonly Vehicle[],
  previous?: ReadonlyMap<string, VehicleHistory>,
): ReadonlyMap<string, VehicleHistory> {
  const histories = vehicles.map((vehicle) =>
    buildHistory(tables, vehicle, previous?.get(vehicle.id)),
  );
  const isUnchanged = (history: VehicleHistory) => previous?.get(history.vehicle.id) === history;
  if (previous?.size === histories.length && histories.every(isUnchanged)) return previous;
  return new Map(histories.map((history) => [history.vehicle.id, history]));
}
