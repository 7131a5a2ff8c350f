import { pickChangedFields } from '../changedFields';

it('returns only the fields that differ', () => {
  expect(pickChangedFields({ cost: '1.00', part: 'Mat' }, { cost: '2.00', part: 'Mat' })).toEqual({
    cost: '2.00',
  });
});

it('returns a removed field as undefined', () => {
  expect(pickChangedFields<{ notes?: string }>({ notes: 'Old' }, {})).toStrictEqual({
    notes: undefined,
  });
});
