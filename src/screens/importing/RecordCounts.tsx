import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import type { ImportTable } from '../../domain/import/sourceFile';
import { ENTRY_TABLES } from '../../domain/records';
import { useFormat } from '../../hooks/useFormat';
import { spacing, useLayout } from '../../theme';
import { getRecordKind } from '../entries/recordKinds';

export type RecordCountsByTable = Partial<Record<ImportTable | 'vehicles', number>>;

const KINDS = [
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
  const { isCompact } = useLayout();
  return (
    <View>
      <SectionHeader title={title} />
      <Card style={styles.grid}>
        {KINDS.filter(({ table }) => counts[table]).map(({ table, icon, tone }) => (
          <View key={table} accessible style={[styles.count, isCompact && styles.fullWidth]}>
            <IconCircle icon={icon} tone={tone} />
            <View style={[styles.texts, isCompact && styles.line]}>
              <Text variant="caption" color="textSecondary" style={styles.label}>
                {t(`importing.table.${table}`)}
              </Text>
              <Text variant="bodyStrong">{formatNumber(counts[table] ?? 0)}</Text>
            </View>
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  count: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, width: '50%' },
  fullWidth: { width: '100%' },
  texts: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  label: { flexShrink: 1 },
});
