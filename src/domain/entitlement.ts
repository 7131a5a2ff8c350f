import type { Entitlement, RejectionCode, SyncMark, Vehicle } from './records';

const FREE_VEHICLE_LIMIT = 2;
const ENTITLEMENT_CACHE_TTL_MS = 7 * 24 * 60 * 60 * 1000;
/** Allows for the corrections that a phone makes to its own clock. */
const CLOCK_ROLLBACK_TOLERANCE_MS = 5 * 60 * 1000;

/** What the user tried to do when the Paywall opened. */
export type ProReason = 'vehicleLimit' | 'analytics' | 'export' | 'photos';

/** The server's last response. Times are epoch milliseconds of the device clock. */
export interface EntitlementCache {
  entitlement: Entitlement;
  fetchedAt: number;
  /** The highest clock value that the app has read since `fetchedAt`. */
  lastSeenAt: number;
}

/** `unconfirmed` is a cached Pro entitlement that is no longer trusted, and acts as `free`. */
export type Plan = 'free' | 'pro' | 'unconfirmed';

/**
 * A cached Pro entitlement holds for 7 days. A clock that is behind `lastSeenAt` says nothing about
 * the age of the cache, so the cache is then not trusted.
 */
export function resolvePlan(cache: EntitlementCache | undefined, now: number): Plan {
  if (cache?.entitlement.tier !== 'pro') return 'free';
  const isClockRolledBack = now < cache.lastSeenAt - CLOCK_ROLLBACK_TOLERANCE_MS;
  const age = Math.max(now, cache.lastSeenAt) - cache.fetchedAt;
  return isClockRolledBack || age > ENTITLEMENT_CACHE_TTL_MS ? 'unconfirmed' : 'pro';
}

/** Archived vehicles count toward the limit. */
export function canAddVehicle(vehicleCount: number, isPro: boolean): boolean {
  return isPro || vehicleCount < FREE_VEHICLE_LIMIT;
}

/** Unarchived first, then oldest, then by id. The server uses the same order. */
function compareEditPriority(first: Vehicle, second: Vehicle): number {
  return (
    Number(Boolean(first.archivedAt)) - Number(Boolean(second.archivedAt)) ||
    Date.parse(first.createdAt) - Date.parse(second.createdAt) ||
    (first.id < second.id ? -1 : 1)
  );
}

/**
 * A read-only vehicle can still be archived or deleted. A vehicle that the limit rejected is not on
 * the server, so it ranks after all others.
 */
export function isVehicleReadOnly(
  vehicleId: string,
  vehicles: readonly Vehicle[],
  isPro: boolean,
  syncMarks?: ReadonlyMap<string, SyncMark>,
): boolean {
  if (isPro || vehicles.length <= FREE_VEHICLE_LIMIT) return false;
  const isOverLimit = ({ id }: Vehicle) => {
    const mark = syncMarks?.get(id);
    return mark?.status === 'rejected' && mark.code === 'LIMIT_REACHED';
  };
  const rankedVehicles = [...vehicles].sort(
    (first, second) =>
      Number(isOverLimit(first)) - Number(isOverLimit(second)) ||
      compareEditPriority(first, second),
  );
  return rankedVehicles.findIndex(({ id }) => id === vehicleId) >= FREE_VEHICLE_LIMIT;
}

export function isRejectedForLackOfPro(code: RejectionCode | undefined): boolean {
  return code === 'LIMIT_REACHED' || code === 'VEHICLE_READ_ONLY' || code === 'PRO_REQUIRED';
}
