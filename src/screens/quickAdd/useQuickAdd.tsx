import { useState } from 'react';

import { findLastUsedVehicleId } from '../../domain/lastUsedVehicle';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAddVehicle, useEditableVehicles } from '../../hooks/useEntitlement';
import { useUserStores } from '../../hooks/useUserStores';
import { QuickAddSheet } from './QuickAddSheet';

export function useQuickAdd() {
  const navigation = useAppNavigation();
  const { records } = useUserStores();
  const vehicles = useEditableVehicles();
  const addVehicle = useAddVehicle();
  const [selectedVehicleId, setSelectedVehicleId] = useState<string>();
  const selectedVehicle = vehicles.find(({ id }) => id === selectedVehicleId);

  function openQuickAdd() {
    const { histories } = records.getState();
    const vehicleId = findLastUsedVehicleId(vehicles.flatMap(({ id }) => histories.get(id) ?? []));
    if (vehicleId) setSelectedVehicleId(vehicleId);
    else addVehicle();
  }

  const quickAddSheet = selectedVehicle && (
    <QuickAddSheet
      vehicles={vehicles}
      selectedVehicle={selectedVehicle}
      onSelectVehicle={setSelectedVehicleId}
      onSelectForm={(route) => {
        setSelectedVehicleId(undefined);
        navigation.navigate(route, { vehicleId: selectedVehicle.id });
      }}
      onClose={() => setSelectedVehicleId(undefined)}
    />
  );

  return { openQuickAdd, quickAddSheet };
}
