import {
  applyTypedAmount,
  NEW_ENTRY_TYPING_ORDER,
  STORED_ENTRY_TYPING_ORDER,
  type FuelAmountField,
  type FuelAmountsState,
} from '../fuelAmounts';

const PREFILLED: FuelAmountsState = {
  amounts: { volume: '', unitPrice: '2.33', total: '' },
  typingOrder: NEW_ENTRY_TYPING_ORDER,
};

function typeAmounts(initialState: FuelAmountsState, ...inputs: [FuelAmountField, string][]) {
  return inputs.reduce(
    (state, [field, text]) =>
      applyTypedAmount({ ...state, amounts: { ...state.amounts, [field]: text } }, field, '.'),
    initialState,
  ).amounts;
}

it('derives the total from the volume and the prefilled price', () => {
  expect(typeAmounts(PREFILLED, ['volume', '40']).total).toBe('93.20');
});

it('derives the volume from the total and the prefilled price', () => {
  expect(typeAmounts(PREFILLED, ['total', '100.00']).volume).toBe('42.918');
});

it('replaces the prefilled price when volume and total are typed', () => {
  expect(typeAmounts(PREFILLED, ['volume', '40'], ['total', '100']).unitPrice).toBe('2.5');
});

it('derives the least recently typed field when all three are typed', () => {
  expect(typeAmounts(PREFILLED, ['volume', '40'], ['unitPrice', '2'], ['total', '100'])).toEqual({
    volume: '50',
    unitPrice: '2',
    total: '100',
  });
});

it('derives a cleared field instead of a typed one', () => {
  expect(typeAmounts(PREFILLED, ['volume', '40'], ['unitPrice', ''], ['total', '100'])).toEqual({
    volume: '40',
    unitPrice: '2.5',
    total: '100',
  });
});

it('keeps the other fields when the derived field is cleared', () => {
  expect(typeAmounts(PREFILLED, ['volume', '40'], ['total', ''])).toEqual({
    volume: '40',
    unitPrice: '2.33',
    total: '',
  });
});

it('clears the derived field while an input is not a number', () => {
  expect(typeAmounts(PREFILLED, ['volume', '40'], ['volume', '40..']).total).toBe('');
});

it('keeps the stored volume when a stored total is corrected', () => {
  const stored = {
    amounts: { volume: '40', unitPrice: '2.35', total: '94.00' },
    typingOrder: STORED_ENTRY_TYPING_ORDER,
  };
  expect(typeAmounts(stored, ['total', '90'])).toMatchObject({ volume: '40', unitPrice: '2.25' });
});

it('writes the derived value with the decimal separator of the locale', () => {
  const state = { ...PREFILLED, amounts: { volume: '', unitPrice: '2,33', total: '100' } };
  expect(applyTypedAmount(state, 'total', ',').amounts.volume).toBe('42,918');
});
