import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ChipGroup, type ChipOption } from '../../components/ChipGroup';
import { Input } from '../../components/form/Input';
import { IconButton } from '../../components/IconButton';
import { FIELD_LIMITS } from '../../domain/fieldLimits.gen';
import { ENTRY_TABLES, type Vehicle } from '../../domain/records';
import { spacing, useLayout } from '../../theme';
import type { TimelineFilter } from './useTimelineEntries';

const ALL = 'all';

interface TimelineFiltersProps {
  vehicles: readonly Vehicle[];
  filter: TimelineFilter;
  onChange: (change: Partial<TimelineFilter>) => void;
}

export function TimelineFilters({ vehicles, filter, onChange }: TimelineFiltersProps) {
  const { t } = useTranslation();
  const { gutter } = useLayout();
  const clearButton = (
    <IconButton
      icon="xmark"
      color="textSecondary"
      label={t('timeline.clearSearch')}
      onPress={() => onChange({ query: '' })}
    />
  );

  return (
    <View>
      <View style={[styles.search, { paddingHorizontal: gutter }]}>
        <Input
          label={t('timeline.search')}
          placeholder={t('timeline.searchPlaceholder')}
          icon="magnifying-glass"
          value={filter.query}
          onChangeText={(query) => onChange({ query })}
          maxLength={FIELD_LIMITS.ShortText.maxLength}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          trailing={filter.query !== '' && clearButton}
        />
      </View>
      {vehicles.length > 1 && (
        <FilterChips
          label={t('timeline.vehicleFilter')}
          allLabel={t('timeline.allVehicles')}
          options={vehicles.map(({ id, nickname }) => ({ value: id, label: nickname }))}
          value={filter.vehicleId}
          onChange={(vehicleId) => onChange({ vehicleId })}
        />
      )}
      <FilterChips
        label={t('timeline.kindFilter')}
        allLabel={t('timeline.allKinds')}
        options={ENTRY_TABLES.map((table) => ({
          value: table,
          label: t(`entries.tables.${table}`),
        }))}
        value={filter.table}
        onChange={(table) => onChange({ table })}
      />
    </View>
  );
}

interface FilterChipsProps<Value extends string> {
  label: string;
  /** Names the first chip, which sets the value to undefined. */
  allLabel: string;
  options: readonly ChipOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** One line of chips that scrolls to the edges of the screen. */
function FilterChips<Value extends string>({
  label,
  allLabel,
  options,
  value,
  onChange,
}: FilterChipsProps<Value>) {
  const { gutter } = useLayout();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: gutter }}
    >
      <ChipGroup<Value | typeof ALL>
        label={label}
        options={[{ value: ALL, label: allLabel }, ...options]}
        value={value ?? ALL}
        onChange={(selected) => onChange(selected === ALL ? undefined : selected)}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  search: { paddingBottom: spacing.sm },
});
