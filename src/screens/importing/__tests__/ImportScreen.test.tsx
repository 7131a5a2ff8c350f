import { screen, userEvent, waitFor, within } from '@testing-library/react-native';

import { buildFuelEntry, buildVehicle, VEHICLE_ID } from '../../../../test/builders';
import {
  FUELIO_LINES,
  FUELLY_LINES,
  LUBELOGGER_SERVICE_LINES,
} from '../../../../test/fixtures/importSamples';
import { buildGarage } from '../../../../test/proBuilders';
import {
  fillField,
  launchSignedInApp,
  pressButton,
  pressControl,
} from '../../../../test/renderApp';
import { expectServerRecords } from '../../../../test/support/serverRecords';
import {
  pullRecords,
  type TestAccount,
  type TestAccountOptions,
} from '../../../../test/support/testAccount';
import type { TableName } from '../../../domain/records';

/** Launches the app, opens Import from Settings and picks a file with `lines`. */
async function launchAndChooseFile(lines: string[], options?: TestAccountOptions) {
  const app = await launchSignedInApp(options);
  app.device.documentPicker.nextDocument = { name: 'history.csv', content: lines.join('\n') };
  await pressControl('tab', 'Settings');
  await pressButton('Import');
  await pressButton('Choose file');
  return app;
}

async function previewAndImport(): Promise<void> {
  await pressButton('Preview');
  await pressButton(/^Import \d+ records?$/);
  await screen.findByRole('heading', { name: 'Import complete' });
}

async function waitForServerCount(account: TestAccount, table: TableName, expected: number) {
  await waitFor(async () => expect(await pullRecords(account, table)).toHaveLength(expected));
}

async function undoImport(): Promise<void> {
  await pressButton('Undo import');
  await pressButton('Delete records');
  await screen.findByRole('button', { name: 'Choose file' });
}

it('previews the counts, cost, agreeing figures and rejected rows before saving', async () => {
  const { account } = await launchAndChooseFile(FUELIO_LINES);

  await pressButton('Preview');

  expect(await screen.findByRole('heading', { name: '8 records' })).toBeOnTheScreen();
  expect(screen.getByText('1 Mar 2025 – 22 Mar 2025')).toBeOnTheScreen();
  expect(screen.getByText('SAR 1,138.10')).toBeOnTheScreen();
  expect(screen.getByText(/figures in the file that agree with Sijil’s: 1 of 1/)).toBeOnTheScreen();
  expect(screen.getByText('Line 23')).toBeOnTheScreen();
  expect(screen.getByText('It is income, not a cost')).toBeOnTheScreen();
  expect(await pullRecords(account, 'vehicles')).toEqual([]);
});

it('imports offline, and the records reach the server afterwards', async () => {
  const { account, device } = await launchAndChooseFile(FUELIO_LINES);
  device.network.setOnline(false);

  await previewAndImport();
  device.network.setOnline(true);

  await waitForServerCount(account, 'fuelEntries', 3);
  expect(await pullRecords(account, 'vehicles')).toMatchObject([{ nickname: 'Family Estate' }]);
  expect(await pullRecords(account, 'reminders')).toMatchObject([{ title: 'Yearly test' }]);
});

it('adds nothing when the same file is imported again', async () => {
  await launchAndChooseFile(FUELIO_LINES);
  await previewAndImport();
  await pressButton('Done');

  await pressButton('Import');
  await pressButton('Choose file');
  await pressButton('Preview');

  expect(await screen.findByRole('heading', { name: 'Nothing new to add' })).toBeOnTheScreen();
  expect(screen.getByText('Duplicates, left out: 8')).toBeOnTheScreen();
});

it('undoes an import into a new vehicle on the server too', async () => {
  const { account } = await launchAndChooseFile(FUELIO_LINES);
  await previewAndImport();
  await waitForServerCount(account, 'fuelEntries', 3);

  await undoImport();

  await waitForServerCount(account, 'vehicles', 0);
  expect(await pullRecords(account, 'fuelEntries')).toEqual([]);
});

it('keeps the earlier records of an existing vehicle after an undo', async () => {
  const earlierFill = buildFuelEntry();
  const records = { vehicles: [buildVehicle()], fuelEntries: [earlierFill] };
  const { account } = await launchAndChooseFile(FUELIO_LINES, { records });
  await pressControl('radio', 'Daily Corolla');
  await previewAndImport();
  await waitForServerCount(account, 'fuelEntries', 4);

  await undoImport();

  await expectServerRecords(account, 'fuelEntries', [{ id: earlierFill.id }]);
});

it("applies the user's answers and converts to the vehicle's unit", async () => {
  const { account } = await launchAndChooseFile(LUBELOGGER_SERVICE_LINES, {
    records: { vehicles: [buildVehicle()] },
  });

  await pressControl('radio', 'Month first: 4 Mar 2025');
  await pressControl('radio', 'Miles');
  await pressButton('Continue');
  await pressControl('radio', 'Daily Corolla');
  await previewAndImport();

  await expectServerRecords(account, 'serviceEntries', [
    { vehicleId: VEHICLE_ID, date: '2025-03-04', odometer: 10461 },
  ]);
});

it('keeps the answers when the user goes back', async () => {
  await launchAndChooseFile(LUBELOGGER_SERVICE_LINES);
  await pressControl('radio', 'Miles');
  await pressButton('Continue');
  await screen.findByRole('button', { name: 'Preview' });

  await pressButton('Back');

  expect(await screen.findByRole('radio', { name: 'Miles' })).toBeChecked();
});

it('imports a spreadsheet once the user has matched its columns', async () => {
  const { account } = await launchAndChooseFile(['When,Spent', '2025-01-03,12.5']);
  expect(await screen.findByRole('button', { name: 'Continue' })).toBeDisabled();

  await pressButton('When, Don’t import');
  await pressControl('radio', 'Date');
  await pressButton('Spent, Don’t import');
  await pressControl('radio', 'Cost');
  await pressButton('Continue');
  await previewAndImport();

  await expectServerRecords(account, 'expenseEntries', [{ amount: '12.50' }]);
});

it('creates the new vehicle with the details that the user enters', async () => {
  const { account } = await launchAndChooseFile(FUELIO_LINES);

  await pressButton('Edit details of Family Estate');
  await fillField('Nickname', 'Blue Octavia');
  await fillField('Year', '2018');
  await pressButton('Done');
  await previewAndImport();

  await expectServerRecords(account, 'vehicles', [
    { nickname: 'Blue Octavia', year: 2018, plate: 'KX 4821' },
  ]);
});

it('holds a free user to the vehicle limit until a vehicle of the file is left out', async () => {
  await launchAndChooseFile(FUELLY_LINES, { records: { vehicles: buildGarage('Corolla') } });
  await pressButton('Continue');
  expect(await screen.findByText('The free plan holds 2 vehicles')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Preview' })).toBeDisabled();

  await userEvent.press(
    within(screen.getByLabelText('Scooter 2021')).getByRole('radio', { name: 'Don’t import' }),
  );
  await pressButton('Preview');

  expect(await screen.findByText('Left out, as you chose: Scooter 2021')).toBeOnTheScreen();
});

it('saves nothing on a full disk, and imports on the next try', async () => {
  const { account, device } = await launchAndChooseFile(FUELIO_LINES);
  await pressButton('Preview');
  device.files.isDiskFull = true;
  await pressButton('Import 8 records');
  expect(await screen.findByText(/Could not save on this device/)).toBeOnTheScreen();

  device.files.isDiskFull = false;
  await pressButton('Import 8 records');

  await waitForServerCount(account, 'fuelEntries', 3);
  expect(await pullRecords(account, 'vehicles')).toHaveLength(1);
});

it('opens the records check from the result', async () => {
  await launchAndChooseFile(FUELIO_LINES);
  await previewAndImport();

  await pressButton('Check records of Family Estate');

  expect(await screen.findByRole('heading', { name: 'Records check' })).toBeOnTheScreen();
});

it.each([
  [{ byteCount: 21 * 1024 * 1024, shouldFailToRead: true }, /larger than 20 MB/],
  [{ content: [0x44, 0xe9, 0x2c, 0x41] }, /save it as CSV UTF-\u20608/],
  [{ shouldFailToRead: true }, /could not be opened/],
])('names the cause of a refused file (case %#)', async (document, expected) => {
  const { device } = await launchAndChooseFile([]);
  device.documentPicker.nextDocument = { name: 'next.csv', content: '', ...document };

  await pressButton('Choose another file');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
