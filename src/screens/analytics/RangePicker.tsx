import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateInput } from '../../components/form/DateInput';
import { FieldFrame } from '../../components/form/FieldFrame';
import { FieldRow } from '../../components/form/FieldRow';
import { ScrollingChipGroup } from '../../components/ScrollingChipGroup';
import type { RangeSelection } from '../../domain/analytics/periods';
import type { DateRange } from '../../domain/dates';
import { sizes, spacing, useLayout } from '../../theme';

const OPTIONS = ['threeMonths', 'sixMonths', 'oneYear', 'all', 'custom'] as const;

interface RangePickerProps {
  selection: RangeSelection;
  /** The dates of `selection`, which a custom range starts from. */
  range: DateRange;
  onChange: (selection: RangeSelection) => void;
}

export function RangePicker({ selection, range, onChange }: RangePickerProps) {
  const { t } = useTranslation();
  const { gutter } = useLayout();
  const isCustom = typeof selection !== 'string';
  const [fromLabel, toLabel] = [t('analytics.range.from'), t('analytics.range.to')];

  // A date that passes the other end takes that end along, so the range is never reversed.
  const changeFrom = (from: string) => onChange({ from, to: from > range.to ? from : range.to });
  const changeTo = (to: string) => onChange({ from: to < range.from ? to : range.from, to });

  return (
    <View style={styles.picker}>
      <View style={{ marginHorizontal: -gutter }}>
        <ScrollingChipGroup
          label={t('analytics.range.label')}
          options={OPTIONS.map((value) => ({
            value,
            label: t(`analytics.range.short.${value}`),
            accessibilityLabel: t(`analytics.range.long.${value}`),
          }))}
          value={isCustom ? 'custom' : selection}
          onChange={(value) => onChange(value === 'custom' ? range : value)}
        />
      </View>
      {isCustom && (
        <FieldRow>
          <FieldFrame label={fromLabel}>
            <DateInput label={fromLabel} value={range.from} onChange={changeFrom} />
          </FieldFrame>
          <FieldFrame label={toLabel}>
            <DateInput label={toLabel} value={range.to} onChange={changeTo} />
          </FieldFrame>
        </FieldRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.xs, maxWidth: sizes.formColumn, marginTop: -spacing.xs },
});
