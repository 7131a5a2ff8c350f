import { buildReminder } from '../../../../test/builders';
import type { Reminder } from '../../records';
import {
  buildEditedReminder,
  buildNewReminder,
  createReminderSchema,
  toReminderFormValues,
  type ReminderFormValues,
} from '../reminderForm';

const schema = createReminderSchema('dueRequired');
const start = { startDate: '2026-09-08', startOdometer: 20_000 };
const blankValues = toReminderFormValues({ title: 'Oil change' });

describe('createReminderSchema', () => {
  it.each<[Partial<ReminderFormValues>, string, string]>([
    [{}, 'dueDate', 'dueRequired'],
    [{ title: ' ', dueOdometer: '100' }, 'title', 'required'],
    [{ dueDate: '2026-02-30' }, 'dueDate', 'invalidDate'],
    [{ dueOdometer: '10000000' }, 'dueOdometer', 'tooLarge'],
    [{ repeatMonths: '0' }, 'repeatMonths', 'notPositive'],
    [{ repeatMonths: '241' }, 'repeatMonths', 'tooLarge'],
    [{ repeatDistance: 'often' }, 'repeatDistance', 'invalidInteger'],
  ])('rejects %j', (values, field, message) => {
    expect(schema.safeParse({ ...blankValues, ...values }).error?.issues).toMatchObject([
      { path: [field], message },
    ]);
  });

  it('accepts Arabic-Indic digits', () => {
    expect(schema.parse({ ...blankValues, dueOdometer: '٤٨٢٥٠' }).dueOdometer).toBe(48_250);
  });
});

describe('buildNewReminder', () => {
  it('counts an interval that has no due point from today and the current odometer', () => {
    const fields = schema.parse({ ...blankValues, repeatMonths: '6', repeatDistance: '5000' });

    expect(buildNewReminder({ id: 'reminder', vehicleId: 'vehicle' }, fields, start)).toMatchObject(
      {
        dueDate: '2027-03-08',
        dueOdometer: 25_000,
      },
    );
  });
});

describe('buildEditedReminder', () => {
  const rolled = buildReminder({
    dueDate: '2027-02-28',
    anchorDayOfMonth: 31,
    repeatMonths: 1,
    lastServiceId: 'service',
    previousDueDate: '2027-01-31',
  });

  function editReminder(
    baseline: Reminder,
    values: Partial<ReminderFormValues>,
    stored = baseline,
  ) {
    const fields = schema.parse({ ...toReminderFormValues(baseline), ...values });
    return buildEditedReminder(stored, baseline, fields, start);
  }

  it('keeps the last completion when only the title changes', () => {
    expect(editReminder(rolled, { title: 'Wash' })).toEqual({ ...rolled, title: 'Wash' });
  });

  it('detaches the last service and the anchor day when the due date changes', () => {
    expect(editReminder(rolled, { dueDate: '2027-03-15' })).toMatchObject({
      anchorDayOfMonth: undefined,
      lastServiceId: undefined,
      previousDueDate: undefined,
    });
  });

  it('keeps a roll that another device made while the form was open', () => {
    const stored = { ...rolled, dueDate: '2027-03-31' };

    expect(editReminder(rolled, { title: 'Wash' }, stored).dueDate).toBe('2027-03-31');
  });

  it('reopens a done reminder that gets a new due date', () => {
    const done = buildReminder({ dueDate: '2026-01-01', status: 'done' });

    expect(editReminder(done, { dueDate: '2027-01-01' }).status).toBe('upcoming');
  });
});
