import type { Entitlement, Vehicle } from '../src/domain/records';
import { buildVehicle } from './builders';

export function buildEntitlement(overrides: Partial<Entitlement> = {}): Entitlement {
  return {
    userId: '99999999-9999-4999-8999-999999999999',
    tier: 'pro',
    status: overrides.tier === 'free' ? 'expired' : 'active',
    source: 'store',
    verifiedAt: '2026-01-01T08:00:00.000Z',
    ...overrides,
  };
}

/** Returns one vehicle for each nickname, oldest first. */
export function buildGarage(...nicknames: string[]): Vehicle[] {
  return nicknames.map((nickname, index) =>
    buildVehicle({
      id: `00000000-0000-4000-8000-00000000000${index}`,
      createdAt: `2026-01-0${index + 1}T08:00:00.000Z`,
      nickname,
    }),
  );
}
