import { screen } from '@testing-library/react-native';

import { buildFuelEntry, buildOdometerReading, buildVehicle } from '../../../../test/builders';
import { fillField, launchSignedInApp, openVehicle, pressButton } from '../../../../test/renderApp';
import { expectServerRecords } from '../../../../test/support/serverRecords';
import type { RecordsByTable } from '../../../../test/support/testAccount';

const ERROR_MESSAGE = 'Reading lower than earlier record';

async function openOverview(records: RecordsByTable) {
  const app = await launchSignedInApp({ records: { vehicles: [buildVehicle()], ...records } });
  await openVehicle('Daily Corolla');
  return app;
}

async function updateOdometer(text: string) {
  await pressButton('Update odometer');
  await fillField('Odometer', text);
  await pressButton('Save');
}

it('saves a manual reading', async () => {
  const { account } = await openOverview({});
  await updateOdometer('٤٨٢٥٠');
  await expectServerRecords(account, 'odometerReadings', [{ value: 48_250, source: 'manual' }]);
});

it('saves a large increase after a confirmation', async () => {
  const { account } = await openOverview({});
  await updateOdometer('9999999');
  await pressButton('Save anyway');
  await expectServerRecords(account, 'odometerReadings', [{ value: 9_999_999 }]);
});

it('returns to the form when a large increase is to be corrected', async () => {
  await openOverview({});
  await updateOdometer('9999999');
  await pressButton('Correct it');
  expect(await screen.findByLabelText('Odometer')).toHaveDisplayValue('9,999,999');
});

it('clears the error when the value changes', async () => {
  await openOverview({ fuelEntries: [buildFuelEntry({ odometer: 20_000 })] });
  await updateOdometer('19500');
  await screen.findByText(ERROR_MESSAGE);

  await fillField('Odometer', '20500');

  expect(screen.queryByText(ERROR_MESSAGE)).not.toBeOnTheScreen();
});

it('keeps the typed value while the conflicting record is corrected through its link', async () => {
  const { account } = await openOverview({
    odometerReadings: [buildOdometerReading({ value: 190_000 })],
  });
  await updateOdometer('19500');

  await pressButton(/Open record/);
  await screen.findByRole('heading', { name: 'Edit reading' });
  await fillField('Odometer', '19000');
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Update odometer' });
  await pressButton('Save');

  await expectServerRecords(account, 'odometerReadings', [{ value: 19_000 }, { value: 19_500 }]);
});

it('lists each value in the history with its source', async () => {
  await openOverview({
    odometerReadings: [buildOdometerReading({ date: '2026-09-01', value: 9400 })],
    fuelEntries: [buildFuelEntry({ date: '2026-09-08', odometer: 10_000 })],
  });

  await pressButton('Odometer history');

  expect(await screen.findByRole('button', { name: /10,000 km/ })).toHaveTextContent(/Fuel\+600/);
  expect(screen.getByRole('button', { name: /9,400 km/ })).toHaveTextContent(/Manual reading/);
  expect(screen.getByRole('button', { name: /Starting odometer/ })).toBeOnTheScreen();
});
