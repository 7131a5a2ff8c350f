import { useTranslation } from 'react-i18next';

import { StatRow } from '../../../components/StatRow';
import { sumEntryCents, sumYearToDateCents } from '../../../domain/costs';
import { listEntries } from '../../../domain/entries';
import type { EntryTable, VehicleHistory } from '../../../domain/records';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useToday';

interface CostStatsProps {
  history: VehicleHistory;
  table: Exclude<EntryTable, 'fuelEntries'>;
}

export function CostStats({ history, table }: CostStatsProps) {
  const { t } = useTranslation();
  const { currencyLabel: currency, formatAmount, formatNumber } = useFormat();
  const today = useToday();
  const entries = listEntries(history, table);
  return (
    <StatRow
      stats={[
        {
          label: t('entries.summary.thisYear', { currency }),
          value: formatAmount(sumYearToDateCents(history, today, table)),
        },
        {
          label: t('entries.summary.allTime', { currency }),
          value: formatAmount(sumEntryCents(entries)),
        },
        {
          label: t(`entries.summary.count.${table}`, { count: entries.length }),
          value: formatNumber(entries.length),
        },
      ]}
    />
  );
}
