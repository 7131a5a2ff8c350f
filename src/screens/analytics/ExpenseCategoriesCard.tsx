import { useTranslation } from 'react-i18next';

import type { Costs } from '../../domain/analytics/costBreakdown';
import { FIELD_LIMITS } from '../../domain/fieldLimits.gen';
import { useFormat } from '../../hooks/useFormat';
import { BarListCard } from './BarListCard';

/** Renders nothing when `costs` has no expenses. */
export function ExpenseCategoriesCard({ costs, caption }: { costs: Costs; caption?: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const rows = FIELD_LIMITS.ExpenseCategory.enum
    .map((category) => ({
      key: category,
      label: t(`entries.expenseCategories.${category}`),
      value: costs.centsByExpenseCategory[category],
      valueText: format.formatAmount(costs.centsByExpenseCategory[category]),
    }))
    .filter(({ value }) => value > 0)
    .sort((first, second) => second.value - first.value);
  if (rows.length === 0) return null;
  return (
    <BarListCard title={t('analytics.expenses')} caption={caption} color="expenseBar" rows={rows} />
  );
}
