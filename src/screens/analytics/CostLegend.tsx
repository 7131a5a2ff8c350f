import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '../../components/Text';
import { ENTRY_TABLES, type EntryTable } from '../../domain/records';
import { useFormat } from '../../hooks/useFormat';
import { radii, spacing, useLayout, useTheme, type ColorName } from '../../theme';

export const COST_COLORS: Record<EntryTable, ColorName> = {
  fuelEntries: 'fuelBar',
  serviceEntries: 'serviceBar',
  expenseEntries: 'expenseBar',
  modifications: 'modificationBar',
};

const CHARACTER_WIDTH = 7;
const SWATCH_SPACE = 22;

interface CostLegendProps {
  centsByTable: Record<EntryTable, number>;
  isElectric: boolean;
}

export function CostLegend({ centsByTable, isElectric }: CostLegendProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const { fontScale } = useWindowDimensions();
  const { isCompact } = useLayout();
  const items = ENTRY_TABLES.map((table) => ({
    table,
    name: t(
      isElectric && table === 'fuelEntries' ? 'analytics.cost.charging' : `entries.tables.${table}`,
    ),
    amount: format.formatAmount(centsByTable[table]),
  }));
  // One minimum width for all items keeps them in two aligned columns, or in one when two do not fit.
  const maxLength = Math.max(...items.map(({ name, amount }) => name.length + amount.length));
  const minWidth = isCompact ? '100%' : maxLength * CHARACTER_WIDTH * fontScale + SWATCH_SPACE;

  return (
    <View style={styles.legend}>
      {items.map(({ table, name, amount }) => (
        <View key={table} accessible style={[styles.item, { minWidth }]}>
          <View style={[styles.swatch, { backgroundColor: colors[COST_COLORS[table]] }]} />
          <Text variant="caption" style={styles.name}>
            {name}
          </Text>
          <Text variant="label">{amount}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
  item: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 6,
    flexGrow: 1,
    flexBasis: '40%',
  },
  swatch: { width: 9, height: 9, borderRadius: radii.pill },
  name: { flexGrow: 1 },
});
