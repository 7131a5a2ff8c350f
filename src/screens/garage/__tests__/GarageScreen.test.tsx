import { randomUUID } from 'node:crypto';

import { act, screen } from '@testing-library/react-native';

import { buildReminder, buildVehicle } from '../../../../test/builders';
import { launchSignedInApp } from '../../../../test/renderApp';
import { addDays, toCalendarDate } from '../../../domain/dates';

const DAY_MS = 86_400_000;
const LATER_TIMESTAMP = '2026-06-01T08:00:00.000Z';

it('shows the most urgent reminder beside a Good badge', async () => {
  await launchSignedInApp({
    records: {
      vehicles: [buildVehicle({ startOdometer: 48_250 })],
      reminders: [
        buildReminder({ title: 'Tyre rotation', dueOdometer: 52_000 }),
        buildReminder({ dueOdometer: 48_000 }),
      ],
    },
  });

  expect(screen.getByRole('button', { name: /Daily Corolla/ })).toHaveTextContent(
    /48,250 km.*75 · Good.*Oil change.*Overdue by 250 km/,
  );
});

it('updates the status when the app returns on a later day', async () => {
  const dueDate = addDays(toCalendarDate(Date.now()), 1);
  const { device } = await launchSignedInApp({
    records: { vehicles: [buildVehicle()], reminders: [buildReminder({ dueDate })] },
  });
  expect(screen.getByText('Due tomorrow')).toBeOnTheScreen();

  await act(async () => {
    device.appLifecycle.setState('background');
    device.clock.advance(3 * DAY_MS);
    device.appLifecycle.setState('active');
  });

  expect(await screen.findByText('Overdue by 2 days')).toBeOnTheScreen();
});

it('lists an archived vehicle last', async () => {
  const vehicles = [
    buildVehicle({ nickname: 'Sold car', archivedAt: LATER_TIMESTAMP }),
    buildVehicle({ id: randomUUID(), nickname: 'New car', createdAt: LATER_TIMESTAMP }),
  ];

  await launchSignedInApp({ records: { vehicles } });

  const [first, second] = screen.getAllByRole('button', { name: / car/ });
  expect(first).toHaveTextContent(/New car/);
  expect(second).toHaveTextContent(/Sold car.*Archived/);
});

it('marks the vehicle over the free limit as read-only', async () => {
  const vehicles = [
    buildVehicle(),
    buildVehicle({ id: randomUUID() }),
    buildVehicle({ id: randomUUID(), nickname: 'Third', createdAt: LATER_TIMESTAMP }),
  ];

  await launchSignedInApp({ tier: 'lapsed', records: { vehicles } });

  expect(screen.getByRole('button', { name: /Read-only/ })).toHaveTextContent(/Third/);
});
