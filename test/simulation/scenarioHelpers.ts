import type { RecordWrite } from '../../src/domain/records';
import { buildFuelEntry, VEHICLE_ID } from '../builders';
import type { Account } from './account';
import { Device } from './device';

/** Returns a function that launches and syncs a new device, which is stopped after the test. */
export function createDeviceLauncher(): (account: Account) => Promise<Device> {
  const devices: Device[] = [];
  afterEach(() => devices.splice(0).forEach((device) => device.stop()));
  return async (account) => {
    const device = new Device(account);
    devices.push(device);
    await device.launch();
    await device.runSync();
    return device;
  };
}

export function writeFuel(odometer: number, vehicleId = VEHICLE_ID): RecordWrite {
  return { table: 'fuelEntries', record: buildFuelEntry({ odometer, vehicleId }) };
}

export function listOdometers(device: Device, vehicleId = VEHICLE_ID) {
  return device.records.histories.get(vehicleId)?.fuelEntries.map(({ odometer }) => odometer);
}
