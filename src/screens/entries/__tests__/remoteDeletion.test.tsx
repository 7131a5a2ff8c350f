import { screen } from '@testing-library/react-native';

import { buildExpenseEntry, buildReminder, buildVehicle } from '../../../../test/builders';
import { fillField, launchSignedInApp, openVehicle, pressButton } from '../../../../test/renderApp';
import { expectServerRecords } from '../../../../test/support/serverRecords';
import { pushDeletion } from '../../../../test/support/testAccount';

const VEHICLE = buildVehicle();
const EXPENSE = buildExpenseEntry();
const REMINDER = buildReminder({ dueOdometer: 30_000 });
const RECORDS = { vehicles: [VEHICLE], expenseEntries: [EXPENSE], reminders: [REMINDER] };

async function openForm(tabName: string, rowName: RegExp) {
  const { account } = await launchSignedInApp({ records: RECORDS });
  await openVehicle('Daily Corolla', tabName);
  await pressButton(rowName);
  await screen.findByRole('button', { name: 'Save' });
  return account;
}

it('restores an entry on Save, after saying that it was deleted', async () => {
  const account = await openForm('Expenses', /Wash/);
  await fillField('Amount', '45');

  await pushDeletion(account, 'expenseEntries', EXPENSE);
  await screen.findByText('Deleted on another device');
  await pressButton('Save');

  await expectServerRecords(account, 'expenseEntries', [{ id: EXPENSE.id, amount: '45.00' }]);
});

it('says that the open reminder was deleted', async () => {
  const account = await openForm('Reminders', /One time/);

  await pushDeletion(account, 'reminders', REMINDER);

  expect(await screen.findByText('Deleted on another device')).toBeOnTheScreen();
});

it('returns to the Garage with the reason when the open vehicle is deleted', async () => {
  const account = await openForm('Expenses', /Wash/);
  await fillField('Amount', '45');

  await pushDeletion(account, 'vehicles', VEHICLE);

  expect(await screen.findByText('This vehicle was deleted')).toBeOnTheScreen();
  expect(await screen.findByText('Add your first vehicle')).toBeOnTheScreen();
});

it('says that the record no longer exists when the vehicle of a Quick add form is deleted', async () => {
  const { account } = await launchSignedInApp({ records: RECORDS });
  await pressButton('Quick add');
  await pressButton('Expense');
  await fillField('Amount', '45');

  await pushDeletion(account, 'vehicles', VEHICLE);

  expect(await screen.findByText('This record no longer exists')).toBeOnTheScreen();
});
