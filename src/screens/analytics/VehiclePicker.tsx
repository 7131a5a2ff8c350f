import { useTranslation } from 'react-i18next';

import { ChipMenu } from '../../components/ChipMenu';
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
  return (
    <ChipMenu
      label={t('analytics.vehicle')}
      options={[
        { value: ALL_VEHICLES, label: t('analytics.allVehicles'), icon: 'warehouse' },
        ...vehicles.map(({ id, nickname, fuelType }) => ({
          value: id,
          label: nickname,
          icon: fuelType === 'electric' ? ('charging-station' as const) : ('car-side' as const),
        })),
      ]}
      value={selectedVehicle?.id ?? ALL_VEHICLES}
      onChange={(value) => onSelect(value === ALL_VEHICLES ? undefined : value)}
    />
  );
}
