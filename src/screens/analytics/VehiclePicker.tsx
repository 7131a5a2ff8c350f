import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { OptionSheet } from '../../components/overlay/OptionSheet';
import type { Vehicle } from '../../domain/records';

const ALL_VEHICLES = 'all';

interface VehiclePickerProps {
  vehicles: readonly Vehicle[];
  /** Undefined means all vehicles. */
  selectedVehicle: Vehicle | undefined;
  onSelect: (vehicleId: string | undefined) => void;
}

export function VehiclePicker({ vehicles, selectedVehicle, onSelect }: VehiclePickerProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = selectedVehicle?.nickname ?? t('analytics.allVehicles');
  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`${t('analytics.vehicle')}, ${label}`}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={t('analytics.vehicle')}
        options={[
          { value: ALL_VEHICLES, label: t('analytics.allVehicles'), icon: 'warehouse' },
          ...vehicles.map(({ id, nickname, fuelType }) => ({
            value: id,
            label: nickname,
            icon: fuelType === 'electric' ? ('charging-station' as const) : ('car-side' as const),
          })),
        ]}
        value={selectedVehicle?.id ?? ALL_VEHICLES}
        onSelect={(value) => onSelect(value === ALL_VEHICLES ? undefined : value)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
