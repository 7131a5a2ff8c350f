import { act, screen } from '@testing-library/react-native';

import { buildReminder, buildVehicle, VEHICLE_ID } from '../../../test/builders';
import {
  fillField,
  launchApp,
  launchSignedInApp,
  openVehicle,
  pressButton,
} from '../../../test/renderApp';

const reminder = buildReminder({ title: 'Timing belt', dueOdometer: 90_000 });
const records = { vehicles: [buildVehicle()], reminders: [reminder] };
const target = { vehicleId: VEHICLE_ID, reminderId: reminder.id };

it('opens the reminder of the notification that launched the app', async () => {
  const { device } = await launchSignedInApp({ records });
  await screen.unmountAsync();

  device.notifications.emitTap(target);
  launchApp(device);

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Timing belt');
});

it('returns to a half-filled form after the reminder is closed', async () => {
  const { device } = await launchSignedInApp({ records });
  await openVehicle('Daily Corolla', 'Reminders');
  await pressButton('Add reminder');
  await fillField('Title', 'Wipers');

  act(() => device.notifications.emitTap(target));
  await screen.findByText('Edit reminder');
  await pressButton('Close');

  expect(await screen.findByDisplayValue('Wipers')).toBeOnTheScreen();
});

it('stays in the Garage when the reminder no longer exists', async () => {
  const { device } = await launchSignedInApp({ records });

  act(() => device.notifications.emitTap({ ...target, reminderId: 'deleted' }));

  expect(screen.getByRole('heading', { name: 'Garage' })).toBeOnTheScreen();
});
