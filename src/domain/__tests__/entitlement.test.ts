import { buildVehicle } from '../../../test/builders';
import { buildEntitlement } from '../../../test/proBuilders';
import {
  canAddVehicle,
  type EntitlementCache,
  isVehicleReadOnly,
  resolvePlan,
} from '../entitlement';
import type { SyncMark, Vehicle } from '../records';

const MINUTE_MS = 60 * 1000;
const DAY_MS = 24 * 60 * MINUTE_MS;

describe('resolvePlan', () => {
  const cache: EntitlementCache = { entitlement: buildEntitlement(), fetchedAt: 0, lastSeenAt: 0 };

  test('is free without a cache', () => {
    expect(resolvePlan(undefined, 0)).toBe('free');
  });

  test('is free when the server said so', () => {
    expect(resolvePlan({ ...cache, entitlement: buildEntitlement({ tier: 'free' }) }, 0)).toBe(
      'free',
    );
  });

  test('trusts Pro for exactly 7 days', () => {
    expect(resolvePlan(cache, 7 * DAY_MS)).toBe('pro');
    expect(resolvePlan(cache, 7 * DAY_MS + 1)).toBe('unconfirmed');
  });

  test('does not trust Pro after the clock was set back', () => {
    expect(resolvePlan({ ...cache, lastSeenAt: 6 * DAY_MS }, DAY_MS)).toBe('unconfirmed');
  });

  test('tolerates a small correction of the clock', () => {
    expect(resolvePlan({ ...cache, lastSeenAt: DAY_MS }, DAY_MS - MINUTE_MS)).toBe('pro');
  });

  test('does not revive an expired cache after a small correction', () => {
    const expired = { ...cache, lastSeenAt: 7 * DAY_MS + 1 };
    expect(resolvePlan(expired, 7 * DAY_MS - MINUTE_MS)).toBe('unconfirmed');
  });
});

test.each([
  [1, false, true],
  [2, false, false],
  [50, true, true],
])('canAddVehicle with %i vehicles and isPro %s is %s', (vehicleCount, isPro, expected) => {
  expect(canAddVehicle(vehicleCount, isPro)).toBe(expected);
});

describe('isVehicleReadOnly', () => {
  const createVehicle = (id: string, year: number, archivedAt?: string) =>
    buildVehicle({ id, createdAt: `${year}-01-01T00:00:00.000Z`, archivedAt });
  const listReadOnlyIds = (vehicles: Vehicle[], isPro = false) =>
    vehicles.map(({ id }) => id).filter((id) => isVehicleReadOnly(id, vehicles, isPro));

  test('leaves the two oldest vehicles editable', () => {
    const vehicles = [createVehicle('a', 2026), createVehicle('b', 2024), createVehicle('c', 2025)];
    expect(listReadOnlyIds(vehicles)).toEqual(['a']);
  });

  test('puts unarchived vehicles before an older archived one', () => {
    const archived = createVehicle('a', 2020, '2026-01-01T00:00:00.000Z');
    expect(listReadOnlyIds([archived, createVehicle('b', 2024), createVehicle('c', 2025)])).toEqual(
      ['a'],
    );
  });

  test('orders vehicles of the same age by id', () => {
    expect(listReadOnlyIds(['c', 'a', 'b'].map((id) => createVehicle(id, 2026)))).toEqual(['c']);
  });

  test('puts a vehicle that the limit rejected after those that the server holds', () => {
    const vehicles = [createVehicle('a', 2020), createVehicle('b', 2024), createVehicle('c', 2025)];
    const syncMarks = new Map<string, SyncMark>([
      ['a', { status: 'rejected', code: 'LIMIT_REACHED' }],
    ]);
    const readOnlyVehicles = vehicles.filter(({ id }) =>
      isVehicleReadOnly(id, vehicles, false, syncMarks),
    );
    expect(readOnlyVehicles).toMatchObject([{ id: 'a' }]);
  });

  test('leaves every vehicle editable with Pro', () => {
    expect(
      listReadOnlyIds(
        ['a', 'b', 'c'].map((id) => createVehicle(id, 2026)),
        true,
      ),
    ).toEqual([]);
  });
});
