import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { buildExpenseEntry, buildVehicle } from '../../../../test/builders';
import { launchSignedInApp, openVehicle, pressButton } from '../../../../test/renderApp';
import { expectServerRecords } from '../../../../test/support/serverRecords';
import { addDays } from '../../../domain/dates';
import type { ExpenseEntry } from '../../../domain/records';

const WASH = buildExpenseEntry({ date: '2026-09-08', amount: '40.00' });
const TOLL = buildExpenseEntry({ date: '2026-09-01', category: 'toll', amount: '2.50' });
const TAX = buildExpenseEntry({ date: '2026-08-31', category: 'tax', amount: '300.00' });

async function openExpenses(expenseEntries: ExpenseEntry[]) {
  const app = await launchSignedInApp({ records: { vehicles: [buildVehicle()], expenseEntries } });
  await openVehicle('Daily Corolla', 'Expenses');
  return app;
}

async function deleteRow(name: RegExp) {
  const row = await screen.findByRole('button', { name });
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
}

it('shows a subtotal for each month', async () => {
  await openExpenses([WASH, TOLL, TAX]);

  await screen.findByRole('heading', { name: 'August 2026' });
  expect(screen.getByText('SAR 42.50')).toBeOnTheScreen();
  expect(screen.getByText('SAR 300.00')).toBeOnTheScreen();
});

it('renders only the rows near the top of a long list', async () => {
  await openExpenses(
    Array.from({ length: 1000 }, (_, index) =>
      buildExpenseEntry({ date: addDays('2026-09-08', -index) }),
    ),
  );

  expect((await screen.findAllByRole('button', { name: /Wash/ })).length).toBeLessThan(40);
});

it('leaves a deleted row out of the list and the subtotal at once', async () => {
  await openExpenses([WASH, TOLL]);

  await deleteRow(/Wash/);

  expect(await screen.findByText('SAR 2.50')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Wash/ })).not.toBeOnTheScreen();
});

it('leaves a deleted row out of the summary at once', async () => {
  await openExpenses([WASH, TOLL, TAX]);
  await screen.findAllByText('342.50');
  await deleteRow(/Wash/);

  expect(screen.queryAllByText('342.50')).toHaveLength(0);
  expect(screen.getAllByText('302.50')).not.toHaveLength(0);
});

it('marks only the row that has a photo', async () => {
  const { updatedAt, vehicleId } = WASH;
  const owner = { ownerTable: 'expenseEntries', ownerId: WASH.id, vehicleId } as const;
  const attachments = [{ ...owner, id: randomUUID(), createdAt: updatedAt, updatedAt }];
  await launchSignedInApp({
    tier: 'pro',
    records: { vehicles: [buildVehicle()], expenseEntries: [WASH, TOLL], attachments },
  });
  await openVehicle('Daily Corolla', 'Expenses');

  const washRow = await screen.findByRole('button', { name: /Wash/ });
  expect(screen.getByLabelText('Has a photo')).toBe(within(washRow).getByLabelText('Has a photo'));
});

it('brings a deleted row back on Undo', async () => {
  await openExpenses([WASH]);
  await deleteRow(/Wash/);

  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: /Wash/ })).toBeOnTheScreen();
});

it('saves a deletion when the app leaves the foreground', async () => {
  const { account, device } = await openExpenses([WASH, TOLL]);
  await deleteRow(/Wash/);

  act(() => device.appLifecycle.setState('background'));
  act(() => device.appLifecycle.setState('active'));

  expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
  await expectServerRecords(account, 'expenseEntries', [TOLL]);
});

describe('of a read-only vehicle', () => {
  async function openReadOnlyExpenses() {
    const olderVehicles = ['First', 'Second'].map((nickname) =>
      buildVehicle({ id: randomUUID(), nickname, createdAt: '2025-01-01T08:00:00.000Z' }),
    );
    await launchSignedInApp({
      tier: 'lapsed',
      records: { vehicles: [...olderVehicles, buildVehicle()], expenseEntries: [WASH] },
    });
    await openVehicle('Daily Corolla', 'Expenses');
  }

  it('offers neither adding nor deleting', async () => {
    await openReadOnlyExpenses();

    const row = await screen.findByRole('button', { name: /Wash/ });
    expect(row).not.toHaveProp('accessibilityActions');
    expect(screen.queryByRole('button', { name: 'Add expense' })).not.toBeOnTheScreen();
  });

  it('opens an entry without Save', async () => {
    await openReadOnlyExpenses();

    await pressButton(/Wash/);

    expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('40.00');
    expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
  });
});
