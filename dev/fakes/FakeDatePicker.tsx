import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/Button';
import { Input } from '../../src/components/form/Input';
import { Sheet } from '../../src/components/overlay/Sheet';
import { isCalendarDate } from '../../src/domain/dates';
import type { DatePickerProps } from '../../src/services/datePicker/datePicker';

const FAKE_DATE_INPUT_LABEL = 'YYYY-MM-DD';

/** A sheet with a text box for the date and a Done button, for Jest and the browser preview. */
export function FakeDatePicker(props: DatePickerProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(props.value);
  const isValid = isCalendarDate(text) && text >= props.minimumDate && text <= props.maximumDate;
  return (
    <Sheet isVisible title={props.title} onClose={props.onDismiss}>
      <Input
        label={FAKE_DATE_INPUT_LABEL}
        placeholder={FAKE_DATE_INPUT_LABEL}
        value={text}
        onChangeText={setText}
        hasError={!isValid}
        isLeftToRight
      />
      <Button label={t('common.done')} isDisabled={!isValid} onPress={() => props.onSelect(text)} />
    </Sheet>
  );
}
