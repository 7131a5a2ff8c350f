import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { StatRow, type Stat } from '../../../components/StatRow';
import { summarizeFuel } from '../../../domain/fuelSummary';
import type { VehicleHistory } from '../../../domain/records';
import { resolveVehicleUnits } from '../../../domain/units';
import { useFormat } from '../../../hooks/useFormat';
import { getFuelKind } from '../recordKinds';

export function FuelStats({ history: { vehicle, fuelEntries } }: { history: VehicleHistory }) {
  const { t } = useTranslation();
  const format = useFormat();
  const units = resolveVehicleUnits(vehicle);
  const { averageConsumption, averageUnitPrice, distancePerTank } = useMemo(
    () => summarizeFuel(fuelEntries, resolveVehicleUnits(vehicle)),
    [fuelEntries, vehicle],
  );

  const stats: Stat[] = [
    {
      label: t(`units.consumption.${units.consumption}`),
      value:
        averageConsumption === undefined
          ? t('common.notEnoughData')
          : format.formatNumber(averageConsumption, 1),
      isPlaceholder: averageConsumption === undefined,
    },
  ];
  if (averageUnitPrice !== undefined) {
    const unit = t(`units.volume.${units.volume}`);
    stats.push({
      label: t('units.perUnit', { numerator: format.currencyLabel, unit }),
      value: format.formatUnitPrice(averageUnitPrice),
    });
  }
  if (distancePerTank !== undefined) {
    const unit = t(`units.distance.${units.distance}`);
    stats.push({
      label: t(`entries.${getFuelKind(vehicle).name}.distancePerTank`, { unit }),
      value: format.formatNumber(distancePerTank),
    });
  }
  return <StatRow stats={stats} />;
}
