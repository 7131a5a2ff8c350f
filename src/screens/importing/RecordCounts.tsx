import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import type { ImportTable } from '../../domain/import/sourceFile';
import { ENTRY_TABLES } from '../../domain/records';
import { useFormat } from '../../hooks/useFormat';
import { getRecordKind } from '../entries/recordKinds';

export type RecordCountsByTable = Partial<Record<ImportTable | 'vehicles', number>>;

const ROWS = [
  { table: 'vehicles', icon: 'car', tone: 'neutral' },
  ...[...ENTRY_TABLES, 'odometerReadings' as const].map((table) => ({
    table,
    ...getRecordKind(table),
  })),
  { table: 'reminders', icon: 'bell', tone: 'accent' },
] as const;

/** Lists each kind of record that `counts` has at least one of. */
export function RecordCounts({ title, counts }: { title: string; counts: RecordCountsByTable }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return (
    <ListGroup title={title}>
      {ROWS.filter(({ table }) => counts[table]).map(({ table, icon, tone }) => (
        <ListRow
          key={table}
          icon={icon}
          tone={tone}
          title={t(`importing.table.${table}`)}
          value={formatNumber(counts[table] ?? 0)}
        />
      ))}
    </ListGroup>
  );
}
