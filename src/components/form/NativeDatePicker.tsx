import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { toCalendarDate, toLocalDate } from '../../domain/dates';
import type { DatePickerProps } from '../../services/datePicker/datePicker';
import { useTheme } from '../../theme';
import { Button } from '../Button';
import { Sheet } from '../overlay/Sheet';

/** Android's date dialog, or iOS's calendar in a sheet. */
export function NativeDatePicker(props: DatePickerProps) {
  return Platform.OS === 'android' ? (
    <AndroidDatePicker {...props} />
  ) : (
    <IosDatePicker {...props} />
  );
}

function AndroidDatePicker(props: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalDate(props.value),
      minimumDate: toLocalDate(props.minimumDate),
      maximumDate: toLocalDate(props.maximumDate),
      onValueChange: (_event, date) => props.onSelect(toCalendarDate(date.getTime())),
      onDismiss: props.onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

function IosDatePicker(props: DatePickerProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  // The calendar also reports a change when its month or year wheel moves, so Done confirms.
  const [selectedDate, setSelectedDate] = useState(props.value);
  return (
    <Sheet isVisible title={props.title} onClose={props.onDismiss}>
      <DateTimePicker
        mode="date"
        display="inline"
        value={toLocalDate(selectedDate)}
        minimumDate={toLocalDate(props.minimumDate)}
        maximumDate={toLocalDate(props.maximumDate)}
        locale={`${props.locale}-u-ca-gregory-nu-latn`}
        accentColor={colors.accent}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, date) => setSelectedDate(toCalendarDate(date.getTime()))}
        style={{ alignSelf: 'center' }}
      />
      <Button label={t('common.done')} onPress={() => props.onSelect(selectedDate)} />
    </Sheet>
  );
}
