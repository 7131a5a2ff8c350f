import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ChipGroupProps } from '../../components/ChipGroup';
import { ChipMenu } from '../../components/ChipMenu';
import { ChipRow } from '../../components/ChipRow';
import { Input } from '../../components/form/Input';
import { IconButton } from '../../components/IconButton';
import { ScrollingChipGroup } from '../../components/ScrollingChipGroup';
import { FIELD_LIMITS } from '../../domain/fieldLimits.gen';
import { ENTRY_TABLES, type EntryTable, type Vehicle } from '../../domain/records';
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
  const { gutter, isNarrow, isCompact } = useLayout();
  const vehicleFilter: ChipGroupProps<string> = {
    label: t('timeline.vehicleFilter'),
    options: [
      { value: ALL, label: t('timeline.allVehicles') },
      ...vehicles.map(({ id, nickname }) => ({ value: id, label: nickname })),
    ],
    value: filter.vehicleId ?? ALL,
    onChange: (value) => onChange({ vehicleId: value === ALL ? undefined : value }),
  };
  const kindFilter: ChipGroupProps<EntryTable | typeof ALL> = {
    label: t('timeline.kindFilter'),
    options: [
      { value: ALL, label: t(isNarrow ? 'timeline.allEntries' : 'timeline.allKinds') },
      ...ENTRY_TABLES.map((table) => ({ value: table, label: t(`entries.tables.${table}`) })),
    ],
    value: filter.table ?? ALL,
    onChange: (value) => onChange({ table: value === ALL ? undefined : value }),
  };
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
          placeholder={t(isCompact ? 'timeline.search' : 'timeline.searchPlaceholder')}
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
      {isNarrow ? (
        <View style={{ paddingHorizontal: gutter }}>
          <ChipRow>
            {vehicles.length > 1 && <ChipMenu {...vehicleFilter} />}
            <ChipMenu {...kindFilter} />
          </ChipRow>
        </View>
      ) : (
        <>
          {vehicles.length > 1 && <ScrollingChipGroup {...vehicleFilter} />}
          <ScrollingChipGroup {...kindFilter} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  search: { paddingBottom: spacing.sm },
});
