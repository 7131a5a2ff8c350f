import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { canAddVehicle, isVehicleReadOnly, type ProReason } from '../domain/entitlement';
import type { Vehicle } from '../domain/records';
import type { EntitlementState } from '../store/entitlementStore';
import type { RecordsState } from '../store/recordsStore';
import { useAppNavigation } from './useAppNavigation';
import { useRecords } from './useRecords';
import { useUserStores } from './useUserStores';

export function useEntitlement<Selected>(
  selector: (state: EntitlementState) => Selected,
): Selected {
  return useStore(useUserStores().entitlement, selector);
}

export function useIsPro(): boolean {
  return useEntitlement((state) => state.plan === 'pro');
}

export function useCanAddVehicle(): boolean {
  const isPro = useIsPro();
  return useRecords((state) => canAddVehicle(state.vehicles.length, isPro));
}

export function useIsVehicleReadOnly(vehicleId: string | undefined): boolean {
  const isPro = useIsPro();
  return useRecords(
    ({ vehicles, syncMarks }) =>
      vehicleId !== undefined && isVehicleReadOnly(vehicleId, vehicles, isPro, syncMarks),
  );
}

/** The vehicles that are neither read-only nor archived, oldest first. */
export function useEditableVehicles(): readonly Vehicle[] {
  const isPro = useIsPro();
  return useRecords(
    useShallow(({ vehicles, syncMarks }: RecordsState) =>
      vehicles.filter(
        ({ id, archivedAt }) => !archivedAt && !isVehicleReadOnly(id, vehicles, isPro, syncMarks),
      ),
    ),
  );
}

/** Returns a function that runs `action` now for a Pro user, and otherwise after the Paywall's upgrade. */
export function useRequirePro(): (reason: ProReason, action?: () => void) => void {
  const { entitlement, purchases } = useUserStores();
  const navigation = useAppNavigation();
  return useCallback(
    (reason, action) => {
      if (entitlement.getState().plan === 'pro') return action?.();
      purchases.getState().setContinuation(action);
      navigation.navigate('Paywall', { reason });
    },
    [entitlement, purchases, navigation],
  );
}

/** Returns a function that opens the vehicle form, by way of the Paywall at the free limit. */
export function useAddVehicle(): () => void {
  const isAllowed = useCanAddVehicle();
  const requirePro = useRequirePro();
  const navigation = useAppNavigation();
  return useCallback(() => {
    const openForm = () => navigation.navigate('VehicleForm');
    if (isAllowed) openForm();
    else requirePro('vehicleLimit', openForm);
  }, [isAllowed, requirePro, navigation]);
}
