import { randomUUID } from 'node:crypto';

import type {
  ExpenseEntry,
  FuelEntry,
  Modification,
  OdometerReading,
  Reminder,
  ServiceEntry,
  Vehicle,
  VehicleHistory,
} from '../src/domain/records';

/** The id of a built vehicle, and the `vehicleId` of every other built record, unless overridden. */
export const VEHICLE_ID = '11111111-1111-4111-8111-111111111111';

const TIMESTAMP = '2026-01-01T08:00:00.000Z';
const DATE = '2026-09-08';

function buildChildFields() {
  return { id: randomUUID(), updatedAt: TIMESTAMP, vehicleId: VEHICLE_ID };
}

export function buildVehicle(overrides: Partial<Vehicle> = {}): Vehicle {
  return {
    id: VEHICLE_ID,
    updatedAt: TIMESTAMP,
    createdAt: TIMESTAMP,
    nickname: 'Daily Corolla',
    make: 'Toyota',
    model: 'Corolla',
    year: 2019,
    fuelType: 'petrol',
    unit: 'km',
    startOdometer: 0,
    ...overrides,
  };
}

export function buildOdometerReading(overrides: Partial<OdometerReading> = {}): OdometerReading {
  return { ...buildChildFields(), date: DATE, value: 10_000, source: 'manual', ...overrides };
}

export function buildFuelEntry(overrides: Partial<FuelEntry> = {}): FuelEntry {
  return {
    ...buildChildFields(),
    date: DATE,
    odometer: 10_000,
    litres: '40',
    pricePerLitre: '2.35',
    total: '94.00',
    fullTank: true,
    ...overrides,
  };
}

export function buildServiceEntry(overrides: Partial<ServiceEntry> = {}): ServiceEntry {
  return {
    ...buildChildFields(),
    date: DATE,
    odometer: 10_000,
    type: 'oil',
    cost: '180.00',
    ...overrides,
  };
}

export function buildExpenseEntry(overrides: Partial<ExpenseEntry> = {}): ExpenseEntry {
  return { ...buildChildFields(), date: DATE, category: 'wash', amount: '40.00', ...overrides };
}

export function buildModification(overrides: Partial<Modification> = {}): Modification {
  return {
    ...buildChildFields(),
    installedDate: DATE,
    part: 'Dash camera',
    cost: '450.00',
    ...overrides,
  };
}

/** The server requires `dueDate` or `dueOdometer`, which the caller supplies. */
export function buildReminder(overrides: Partial<Reminder>): Reminder {
  return {
    ...buildChildFields(),
    title: 'Oil change',
    notify: true,
    status: 'upcoming',
    ...overrides,
  };
}

/** The caller lists records in the order that `VehicleRecords` describes. */
export function buildHistory(overrides: Partial<VehicleHistory> = {}): VehicleHistory {
  return {
    vehicle: buildVehicle(),
    odometerReadings: [],
    serviceEntries: [],
    fuelEntries: [],
    expenseEntries: [],
    modifications: [],
    reminders: [],
    attachments: [],
    ...overrides,
  };
}
