import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildReminder, buildVehicle } from '../../../../test/builders';
import {
  fillField,
  launchSignedInApp,
  openVehicle,
  pressButton,
  pressControl,
} from '../../../../test/renderApp';
import { expectServerRecords } from '../../../../test/support/serverRecords';
import { pullRecords } from '../../../../test/support/testAccount';
import type { Reminder } from '../../../domain/records';

const oilChange = buildReminder({ dueOdometer: 20_300, repeatDistance: 10_000 });

async function openReminders(...reminders: Reminder[]) {
  const app = await launchSignedInApp({
    records: { vehicles: [buildVehicle({ startOdometer: 20_000 })], reminders },
  });
  await openVehicle('Daily Corolla', 'Reminders');
  return app;
}

describe('the form', () => {
  it('saves a suggested reminder without any typing', async () => {
    const { account } = await openReminders();

    await pressButton('Add Tyre rotation reminder');
    await pressButton('Save');

    await expectServerRecords(account, 'reminders', [
      { title: 'Tyre rotation', category: 'tyres', dueOdometer: 30_000, repeatDistance: 10_000 },
    ]);
  });

  it('shows every missing field at once', async () => {
    await openReminders();

    await pressButton('Add reminder');
    await pressButton('Save');

    expect(await screen.findByText('This field is required')).toBeOnTheScreen();
    expect(screen.getByText('Set a due date, a due odometer or both')).toBeOnTheScreen();
  });

  it('keeps a typed title when a type fills the other fields', async () => {
    await openReminders();
    await pressButton('Add reminder');
    await fillField('Title', 'Front pads');

    await pressControl('radio', 'Brakes');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Front pads');
    expect(screen.getByLabelText('Due odometer')).toHaveDisplayValue('40,000');
  });

  it('saves an edited due odometer', async () => {
    await openReminders(oilChange);

    await pressButton(/Every 10,000 km/);
    await fillField('Due odometer', '25000');
    await pressButton('Save');

    expect(await screen.findByText('In 5,000 km')).toBeOnTheScreen();
  });
});

describe('notification permission', () => {
  it('is requested when the first reminder is saved, which is then scheduled', async () => {
    const { notifications } = (await openReminders()).device;
    await pressButton('Add Insurance reminder');
    expect(notifications.promptCount).toBe(0);

    await pressButton('Save');

    await waitFor(() => expect(notifications.scheduled).toHaveLength(2));
    expect(notifications.promptCount).toBe(1);
  });

  it('leads to the system settings once it was refused', async () => {
    const { device } = await openReminders();
    device.notifications.promptResult = 'denied';
    await pressButton('Add Insurance reminder');
    await pressButton('Save');

    await pressButton('Enable notifications');

    expect(device.links.appSettingsOpenCount).toBe(1);
  });
});

describe('Mark done', () => {
  it('rolls the reminder from the typed odometer and records that reading', async () => {
    const { account } = await openReminders(oilChange);

    await pressButton('Mark done: Oil change');
    await fillField('Odometer', '20350');
    expect(screen.getByText('Next due: 30,350 km')).toBeOnTheScreen();
    await pressButton('Save');

    await expectServerRecords(account, 'reminders', [{ dueOdometer: 30_350 }]);
    expect(await pullRecords(account, 'odometerReadings')).toMatchObject([{ value: 20_350 }]);
  });

  it('is undone together with its reading', async () => {
    await openReminders(oilChange);
    await pressButton('Mark done: Oil change');
    await fillField('Odometer', '20350');
    await pressButton('Save');

    await pressButton('Undo');

    expect(await screen.findByText('Due in 300 km')).toBeOnTheScreen();
  });

  it('refuses an odometer below an earlier record', async () => {
    await openReminders(oilChange);

    await pressButton('Mark done: Oil change');
    await fillField('Odometer', '19000');
    await pressButton('Save');

    expect(await screen.findByText('Reading lower than earlier record')).toBeOnTheScreen();
  });

  it('refuses a date before the last completion', async () => {
    await openReminders({ ...oilChange, lastCompletedDate: '2199-01-01' });

    await pressButton('Mark done: Oil change');
    await pressButton('Save');

    expect(await screen.findByText(/It was last done later: 1 Jan 2199/)).toBeOnTheScreen();
  });
});

describe('the list', () => {
  it('reopens a completed reminder', async () => {
    await openReminders(buildReminder({ dueOdometer: 21_000, status: 'done' }));

    await pressButton('Reopen: Oil change');

    expect(await screen.findByText('In 1,000 km')).toBeOnTheScreen();
    expect(screen.queryByText('Completed')).not.toBeOnTheScreen();
  });

  it('hides a deleted reminder until Undo restores it', async () => {
    await openReminders(oilChange);
    const card = await screen.findByRole('button', { name: /Every 10,000 km/ });

    fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
    expect(await screen.findByText('No reminders yet')).toBeOnTheScreen();
    await pressButton('Undo');

    expect(await screen.findByText('Due in 300 km')).toBeOnTheScreen();
  });
});
