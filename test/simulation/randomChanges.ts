import type { ChildTable, RecordChange, RecordWrite, Vehicle } from '../../src/domain/records';
import { toTimestamp } from '../../src/domain/timestamps';
import {
  buildExpenseEntry,
  buildFuelEntry,
  buildModification,
  buildOdometerReading,
  buildReminder,
  buildServiceEntry,
  buildVehicle,
} from '../builders';
import { CHILD_TABLES, type Device } from './device';
import type { Random } from './random';

/** `serial` goes into one field, so that no two writes have the same content. */
function buildChildWrite(
  table: ChildTable,
  keys: { id: string; vehicleId: string },
  serial: number,
): RecordWrite {
  const text = `ملاحظة ${serial}`;
  switch (table) {
    case 'odometerReadings':
      return { table, record: buildOdometerReading({ ...keys, value: serial }) };
    case 'serviceEntries':
      return { table, record: buildServiceEntry({ ...keys, notes: text }) };
    case 'fuelEntries':
      return { table, record: buildFuelEntry({ ...keys, odometer: serial }) };
    case 'expenseEntries':
      // One in ten has an amount that the server rejects.
      return {
        table,
        record: buildExpenseEntry({ ...keys, notes: text, amount: serial % 10 ? '5.00' : '-5' }),
      };
    case 'modifications':
      return { table, record: buildModification({ ...keys, part: text }) };
    case 'reminders':
      return { table, record: buildReminder({ ...keys, dueOdometer: serial }) };
    case 'attachments': {
      const owner = { ownerTable: 'vehicles', ownerId: keys.vehicleId } as const;
      return { table, record: { ...keys, ...owner, createdAt: toTimestamp(serial) } };
    }
  }
}

function pickVehicleChange(vehicle: Vehicle, random: Random, serial: number): RecordChange {
  if (random.nextBoolean(0.25)) return { table: 'vehicles', deletedId: vehicle.id };
  return { table: 'vehicles', record: buildVehicle({ id: vehicle.id, make: `Make ${serial}` }) };
}

/** Picks an addition, edit or deletion that the user of `device` could make now. */
export function pickChange(device: Device, random: Random, serial: number): RecordChange {
  const histories = [...device.records.histories.values()];
  if (histories.length === 0 || random.nextBoolean(0.08)) {
    const record = buildVehicle({ id: random.nextUuid(), make: `Make ${serial}` });
    return { table: 'vehicles', record };
  }
  if (random.nextBoolean(0.06)) {
    const values = { locale: 'en', theme: 'dark', currency: 'SAR', biometricLock: false } as const;
    const record = { ...values, id: device.account.userId, displayName: `User ${serial}` };
    return { table: 'settings', record };
  }

  const history = random.pickItem(histories);
  const vehicleId = history.vehicle.id;
  if (random.nextBoolean(0.12)) return pickVehicleChange(history.vehicle, random, serial);

  const existing = CHILD_TABLES.flatMap((table) => history[table].map(({ id }) => ({ table, id })));
  if (existing.length === 0 || random.nextBoolean(0.4)) {
    const keys = { id: random.nextUuid(), vehicleId };
    return buildChildWrite(random.pickItem(CHILD_TABLES), keys, serial);
  }
  const { table, id } = random.pickItem(existing);
  if (random.nextBoolean(0.3)) return { table, deletedId: id };
  return buildChildWrite(table, { id, vehicleId }, serial);
}
