import { useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateField } from '../../components/form/DateField';
import { FieldRow } from '../../components/form/FieldRow';
import { NumberField } from '../../components/form/NumberField';
import { Text } from '../../components/Text';
import type { DatedInput } from '../../domain/entryForms';
import { parseIntegerInput } from '../../domain/numberInput';
import { findLastReading } from '../../domain/odometerHistory';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';
import { spacing, useLayout } from '../../theme';
import { ConflictLink } from './ConflictLink';
import { useFormatDifference } from './useFormatDifference';
import type { OdometerGuard } from './useOdometerGuard';

interface OdometerFieldsProps {
  guard: OdometerGuard;
  dateLabel?: string;
  isOptional?: boolean;
  autoFocus?: boolean;
  showsLastReading?: boolean;
}

/** The `odometer` and `date` fields of the enclosing `FormProvider`, with the guard's refusal. */
export function OdometerFields({
  guard: { history, refusal },
  dateLabel,
  isOptional = false,
  autoFocus = false,
  showsLastReading = false,
}: OdometerFieldsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const formatDifference = useFormatDifference();
  const { isCompact } = useLayout();
  const today = useToday();
  const form = useFormContext<DatedInput>();
  const [odometer, date] = useWatch({ control: form.control, name: ['odometer', 'date'] });
  const { unit } = history.vehicle;
  const value = parseIntegerInput(odometer);
  const refusedCandidate = refusal?.candidate;
  const isRefused = refusedCandidate?.date === date && refusedCandidate.value === value;

  const { setFocus } = form;
  useEffect(() => {
    if (refusedCandidate) setFocus('odometer');
  }, [refusedCandidate, setFocus]);

  function describeLastReading(): string | undefined {
    const lastValue = showsLastReading ? findLastReading(history, date) : undefined;
    if (lastValue === undefined) return undefined;
    const text = t('odometer.lastReading', { distance: format.formatDistance(lastValue, unit) });
    if (value === undefined || value <= lastValue) return text;
    return `${text} · ${formatDifference(value - lastValue, unit)}`;
  }
  const hint = isRefused ? undefined : describeLastReading();

  return (
    <View style={styles.group}>
      <FieldRow>
        <NumberField
          form={form}
          name="odometer"
          kind="integer"
          label={t('entries.fields.odometer')}
          suffix={t(`units.distance.${unit}`)}
          error={isRefused ? t('odometer.lowerThanEarlier') : undefined}
          hint={isCompact ? hint : undefined}
          isOptional={isOptional}
          autoFocus={autoFocus}
        />
        <DateField
          form={form}
          name="date"
          label={dateLabel ?? t('entries.fields.date')}
          maximumDate={date > today ? date : today}
        />
      </FieldRow>
      {isRefused && refusal && <ConflictLink point={refusal.point} vehicle={history.vehicle} />}
      {hint !== undefined && !isCompact && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
});
