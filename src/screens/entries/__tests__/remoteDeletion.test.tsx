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

it('keeps the typed text, without Save, when the vehicle of the open form is deleted', async () => {
  const account = await openForm('Expenses', /Wash/);
  await fillField('Notes', 'Inside and out');

  await pushDeletion(account, 'vehicles', VEHICLE);

  expect(await screen.findByText('Vehicle deleted on another device')).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Inside and out');
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

it('returns to the Garage when the form of a deleted vehicle closes', async () => {
  const account = await openForm('Reminders', /One time/);
  await pushDeletion(account, 'vehicles', VEHICLE);
  await screen.findByText('Vehicle deleted on another device');

  await pressButton('Close');

  expect(await screen.findByText('Add your first vehicle')).toBeOnTheScreen();
});

it('offers no action that would restore a deleted vehicle from its own form', async () => {
  const account = await openForm('Overview', /Edit vehicle/);

  await pushDeletion(account, 'vehicles', VEHICLE);

  await screen.findByText('Vehicle deleted on another device');
  expect(screen.queryByRole('button', { name: /Save|Archive|Delete/ })).toBeNull();
});

it('returns to the Garage with the reason when the open vehicle is deleted', async () => {
  const { account } = await launchSignedInApp({ records: RECORDS });
  await openVehicle('Daily Corolla', 'Expenses');

  await pushDeletion(account, 'vehicles', VEHICLE);

  expect(await screen.findByText('This vehicle was deleted')).toBeOnTheScreen();
  expect(await screen.findByText('Add your first vehicle')).toBeOnTheScreen();
});
