import { act, screen } from '@testing-library/react-native';

import {
  buildExpenseEntry,
  buildReminder,
  buildServiceEntry,
  buildVehicle,
} from '../../../../test/builders';
import {
  fillField,
  launchSignedInApp,
  openVehicle,
  pressButton,
  pressControl,
} from '../../../../test/renderApp';
import { expectServerRecords } from '../../../../test/support/serverRecords';
import {
  pushDeletion,
  pushRecords,
  type RecordsByTable,
} from '../../../../test/support/testAccount';

async function openTab(tabName: string, records: RecordsByTable = {}) {
  const app = await launchSignedInApp({ records: { vehicles: [buildVehicle()], ...records } });
  await openVehicle('Daily Corolla', tabName);
  return app;
}

it('saves a service with a recent provider', async () => {
  const earlierService = buildServiceEntry({ provider: 'City Auto Care' });
  const { account } = await openTab('Service', { serviceEntries: [earlierService] });

  await pressButton('Add service');
  await fillField('Cost', '620');
  await pressControl('radio', 'Brakes');
  await fillField('Odometer', '12000');
  await pressButton('City Auto Care');
  await pressButton('Save');

  await expectServerRecords(account, 'serviceEntries', [
    earlierService,
    { type: 'brakes', cost: '620.00', odometer: 12_000, provider: 'City Auto Care' },
  ]);
});

it('restores a reminder when the service that reset it is deleted', async () => {
  const reminder = buildReminder({ dueOdometer: 30_000, repeatDistance: 10_000 });
  const { account } = await openTab('Service', { reminders: [reminder] });
  await pressButton('Add service');
  await fillField('Cost', '180');
  await fillField('Odometer', '30100');
  await pressControl('radio', 'Reset Oil change');
  await pressButton('Save');
  await expectServerRecords(account, 'reminders', [{ dueOdometer: 40_100 }]);

  await pressButton(/180\.00/);
  await pressButton('Delete service');
  await pressButton('Delete');

  await expectServerRecords(account, 'reminders', [{ dueOdometer: 30_000 }]);
});

it('saves an expense without an odometer', async () => {
  const { account } = await openTab('Expenses');

  await pressButton('Add expense');
  await fillField('Amount', '15,5');
  await pressControl('radio', 'Parking');
  await pressButton('Save');

  await expectServerRecords(account, 'expenseEntries', [{ category: 'parking', amount: '15.50' }]);
});

it('saves a modification with its installation date', async () => {
  const { account } = await openTab('Mods');

  await pressButton('Add modification');
  await fillField('Cost', '450');
  await fillField('Part', 'Dash camera');
  await pressButton(/^Installed on/);
  await fillField('YYYY-MM-DD', '2026-03-01');
  await pressButton('Done');
  await pressButton('Save');

  await expectServerRecords(account, 'modifications', [
    { part: 'Dash camera', cost: '450.00', installedDate: '2026-03-01' },
  ]);
});

it('keeps the form and its text when the device cannot write', async () => {
  const { device } = await openTab('Expenses');
  await pressButton('Add expense');
  await fillField('Amount', '15');
  device.files.isDiskFull = true;

  await pressButton('Save');

  expect(await screen.findByText(/Could not save on this device/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('15.00');
});

it('keeps a field that another device changed while the form was open', async () => {
  const expense = buildExpenseEntry();
  const { account, device } = await openTab('Expenses', { expenseEntries: [expense] });
  await pressButton(/40\.00/);
  const updatedAt = new Date().toISOString();
  await pushRecords(account, { expenseEntries: [{ ...expense, updatedAt, notes: 'From tablet' }] });
  act(() => device.appLifecycle.setState('background'));
  act(() => device.appLifecycle.setState('active'));
  await screen.findAllByText(/From tablet/, { includeHiddenElements: true });

  await fillField('Amount', '45');
  await pressButton('Save');

  await expectServerRecords(account, 'expenseEntries', [{ amount: '45.00', notes: 'From tablet' }]);
});

it('keeps a photo that is added to an entry which another device deleted meanwhile', async () => {
  const expense = buildExpenseEntry();
  const records = { vehicles: [buildVehicle()], expenseEntries: [expense] };
  const { account } = await launchSignedInApp({ tier: 'pro', records });
  await openVehicle('Daily Corolla', 'Expenses');
  await pressButton(/40\.00/);
  await pushDeletion(account, 'expenseEntries', expense);
  await screen.findByText('No expenses yet', { includeHiddenElements: true });

  await pressButton('Add photo');
  await pressButton('Choose from library');
  await screen.findByRole('button', { name: 'View photo 1' });
  await pressButton('Save');

  await expectServerRecords(account, 'attachments', [{ ownerId: expense.id }]);
});
