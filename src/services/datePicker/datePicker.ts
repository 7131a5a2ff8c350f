import type { ComponentType } from 'react';

import type { CalendarDate } from '../../domain/records';

export interface DatePickerProps {
  /** The label of the field that is being edited. */
  title: string;
  value: CalendarDate;
  minimumDate: CalendarDate;
  maximumDate: CalendarDate;
  /** A BCP 47 language tag. */
  locale: string;
  onSelect: (date: CalendarDate) => void;
  onDismiss: () => void;
}

/** Is open while it is mounted. The parent unmounts it after `onSelect` or `onDismiss`. */
export type DatePickerComponent = ComponentType<DatePickerProps>;
