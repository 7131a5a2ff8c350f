import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { ENTRY_TABLES, type EntryTable } from '../../domain/records';
import { useFormat } from '../../hooks/useFormat';
import { radii, spacing, useTheme, type Tone } from '../../theme';

export const COST_TONES: Record<EntryTable, Tone> = {
  fuelEntries: 'fuel',
  serviceEntries: 'service',
  expenseEntries: 'expense',
  modifications: 'modification',
};

interface CostLegendProps {
  centsByTable: Record<EntryTable, number>;
  isElectric: boolean;
}

export function CostLegend({ centsByTable, isElectric }: CostLegendProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  return (
    <View style={styles.legend}>
      {ENTRY_TABLES.map((table) => (
        <View key={table} accessible style={styles.item}>
          <View style={[styles.swatch, { backgroundColor: colors[COST_TONES[table]] }]} />
          <Text variant="caption" style={styles.name}>
            {isElectric && table === 'fuelEntries'
              ? t('analytics.cost.charging')
              : t(`entries.tables.${table}`)}
          </Text>
          <Text variant="label">{format.formatAmount(centsByTable[table])}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
  // Two items share a line while both fit.
  item: { flexDirection: 'row', alignItems: 'center', gap: 6, flexGrow: 1, minWidth: '46%' },
  swatch: { width: 9, height: 9, borderRadius: radii.pill },
  name: { flexGrow: 1 },
});
