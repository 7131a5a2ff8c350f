import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { MAX_DATE, MIN_DATE } from '../../domain/dates';
import type { CalendarDate } from '../../domain/records';
import { useFormat } from '../../hooks/useFormat';
import { useIsContentHidden } from '../../hooks/useIsContentHidden';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { spacing, useLayout } from '../../theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { EMPTY_VALUE } from './TextField';
import { useControlStyle } from './useControlStyle';

export interface DateInputOptions {
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  /** Adds a button that sets the value to an empty string. */
  isClearable?: boolean;
}

interface DateInputProps extends DateInputOptions {
  /** The name that screen readers announce. */
  label: string;
  /** A calendar date, or an empty string for none. */
  value: string;
  onChange: (value: string) => void;
  hasError?: boolean;
  isReadOnly?: boolean;
}

/** A date control that belongs to no form. Forms use `DateField`. */
export function DateInput({
  label,
  value,
  onChange,
  minimumDate = MIN_DATE,
  maximumDate = MAX_DATE,
  isClearable = false,
  hasError = false,
  isReadOnly = false,
}: DateInputProps) {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { isNarrow } = useLayout();
  const { DatePicker } = useServices();
  // Android's picker is a system dialog, which would stay above the lock screen.
  const isContentHidden = useIsContentHidden();
  const [isOpen, setIsOpen] = useState(false);
  const controlStyle = useControlStyle({ isFocused: isOpen, hasError, isReadOnly });
  const placeholder = isReadOnly ? EMPTY_VALUE : t('common.chooseDate');
  const text = value ? format.formatDate(value) : placeholder;
  const hasClearButton = isClearable && value !== '' && !isReadOnly;
  // Half of a narrow screen holds a date or the icon, but not both.
  const hasIcon = !isReadOnly && !hasClearButton && (!isNarrow || value === '');

  return (
    <View style={controlStyle}>
      <Touchable
        aria-label={`${label}, ${text}`}
        disabled={isReadOnly}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        style={styles.button}
      >
        <Text
          variant="bodyStrong"
          weight="regular"
          color={value ? 'text' : 'textSecondary'}
          style={styles.text}
        >
          {text}
        </Text>
        {hasIcon && <Icon name="calendar" size={14} color="textSecondary" style={styles.icon} />}
      </Touchable>
      {hasClearButton && (
        <IconButton
          icon="xmark"
          color="textSecondary"
          label={t('common.clearField', { label })}
          onPress={() => onChange('')}
        />
      )}
      {isOpen && !isContentHidden && (
        <DatePicker
          title={label}
          value={value || today}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          locale={i18n.language}
          onSelect={(date) => {
            setIsOpen(false);
            onChange(date);
          }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    paddingStart: 14,
  },
  text: { flex: 1, paddingVertical: spacing.sm },
  icon: { marginEnd: spacing.md },
});
