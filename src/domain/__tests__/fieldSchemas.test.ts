import {
  createAmountSchema,
  createQuantitySchema,
  odometerSchema,
  optionalOdometerSchema,
  shortTextSchema,
  titleSchema,
} from '../fieldSchemas';

const SCHEMAS = {
  amount: createAmountSchema('.'),
  quantity: createQuantitySchema('.'),
  odometer: odometerSchema,
  optionalOdometer: optionalOdometerSchema,
  shortText: shortTextSchema,
  title: titleSchema,
};

it.each([
  ['amount', '0', '0.00'],
  ['amount', '1,000,000', '1000000.00'],
  ['quantity', '45.678', '45.678'],
  ['odometer', '0', 0],
  ['optionalOdometer', ' ', undefined],
  ['shortText', ' Ring\u0000 Road ', 'Ring Road'],
  ['shortText', '', undefined],
] as const)('parses the %s %j', (name, text, expected) => {
  expect(SCHEMAS[name].parse(text)).toBe(expected);
});

it.each([
  ['amount', '', 'required'],
  ['amount', '-1', 'invalidNumber'],
  ['amount', '1000000.01', 'tooLarge'],
  ['amount', '1.005', 'tooManyAmountPlaces'],
  ['quantity', '1.0005', 'tooManyQuantityPlaces'],
  ['odometer', '', 'required'],
  ['odometer', '12.5', 'invalidInteger'],
  ['odometer', '10000000', 'tooLarge'],
  ['shortText', 'a'.repeat(101), 'tooLong'],
  ['title', '  ', 'required'],
] as const)('rejects the %s %j as %s', (name, text, expected) => {
  const { error } = SCHEMAS[name].safeParse(text);
  expect(error?.issues.map(({ message }) => message)).toEqual([expected]);
});

it('counts text length in code points, as the server does', () => {
  expect(shortTextSchema.safeParse('🚗'.repeat(100)).success).toBe(true);
});

it('refuses a required text that holds only invisible direction marks', () => {
  expect(titleSchema.safeParse('\u200f \u061c').error?.issues).toMatchObject([
    { message: 'required' },
  ]);
});
