import { useTranslation } from 'react-i18next';

import { StatRow } from '../../components/StatRow';
import { calculateAverageConsumption } from '../../domain/consumption';
import { calculateCostPerDistance, sumMonthToDateCents } from '../../domain/costs';
import type { VehicleHistory } from '../../domain/records';
import { resolveVehicleUnits } from '../../domain/units';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';

export function CostSummary({ history }: { history: VehicleHistory }) {
  const { t } = useTranslation();
  const today = useToday();
  const { currencyLabel, formatAmount, formatNumber, formatCostPerDistance } = useFormat();
  const units = resolveVehicleUnits(history.vehicle);
  const consumption = calculateAverageConsumption(history.fuelEntries, units.consumption);
  const costPerDistance = calculateCostPerDistance(history);

  return (
    <StatRow
      stats={[
        {
          value: formatAmount(sumMonthToDateCents(history, today)),
          label: t('overview.costThisMonth', { currency: currencyLabel }),
        },
        {
          value:
            consumption === undefined ? t('common.notEnoughData') : formatNumber(consumption, 1),
          isPlaceholder: consumption === undefined,
          label: t(`units.consumption.${units.consumption}`),
        },
        {
          value: costPerDistance === undefined ? '–' : formatCostPerDistance(costPerDistance),
          label: t('units.perUnit', {
            numerator: currencyLabel,
            unit: t(`units.distance.${units.distance}`),
          }),
        },
      ]}
    />
  );
}
