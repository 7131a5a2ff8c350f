import { useRef } from 'react';
import { useFormContext } from 'react-hook-form';

import {
  applyTypedAmount,
  deriveAmount,
  NEW_ENTRY_TYPING_ORDER,
  STORED_ENTRY_TYPING_ORDER,
  type FuelAmountField,
} from '../../../domain/fuelAmounts';
import type { FuelInput } from '../../../domain/fuelForm';
import type { FormTarget } from '../form/RecordLoader';

/** Keeps the least recently typed of volume, price and total derived from the other two. */
export function useFuelAmounts({ stored, inputContext }: FormTarget) {
  const form = useFormContext<FuelInput>();
  const typingOrder = useRef(stored ? STORED_ENTRY_TYPING_ORDER : NEW_ENTRY_TYPING_ORDER);
  const { decimalSeparator } = inputContext;

  function setAmount(field: FuelAmountField, text: string) {
    if (text === form.getValues(field)) return;
    const shouldValidate = form.getFieldState(field).invalid;
    form.setValue(field, text, { shouldDirty: true, shouldValidate });
  }

  return {
    deriveAfterTyping(typedField: FuelAmountField) {
      const state = { amounts: form.getValues(), typingOrder: typingOrder.current };
      const nextState = applyTypedAmount(state, typedField, decimalSeparator);
      typingOrder.current = nextState.typingOrder;
      for (const field of nextState.typingOrder) setAmount(field, nextState.amounts[field]);
    },
    deriveIfEmpty(field: FuelAmountField) {
      const amounts = form.getValues();
      if (amounts[field] === '') setAmount(field, deriveAmount(amounts, field, decimalSeparator));
    },
  };
}
