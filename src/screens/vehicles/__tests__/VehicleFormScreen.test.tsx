import { act, screen, waitFor } from '@testing-library/react-native';

import { buildFuelEntry, buildVehicle } from '../../../../test/builders';
import {
  fillField,
  launchSignedInApp,
  openVehicle,
  pressButton,
  pressControl,
} from '../../../../test/renderApp';
import { expectServerRecords } from '../../../../test/support/serverRecords';
import { pullRecords, pushRecords } from '../../../../test/support/testAccount';

const SECOND_ID = '22222222-2222-4222-8222-222222222222';
const THIRD_ID = '33333333-3333-4333-8333-333333333333';

async function openFilledAddForm(options?: Parameters<typeof launchSignedInApp>[0]) {
  const app = await launchSignedInApp(options);
  await pressButton('Add vehicle');
  await fillField('Nickname', ' Hilux ');
  await fillField('Year', '٢٠١٩');
  await fillField('Starting odometer', '48,250');
  return app;
}

async function openEditForm(
  options: Parameters<typeof launchSignedInApp>[0],
  nickname = 'Daily Corolla',
) {
  const app = await launchSignedInApp(options);
  await openVehicle(nickname);
  await pressButton('Edit vehicle');
  return app;
}

describe('adding a vehicle', () => {
  it('saves the parsed values', async () => {
    const { account } = await openFilledAddForm();
    await fillField('VIN', '1hg cm82633a004352');
    await pressButton('Save');
    await expectServerRecords(account, 'vehicles', [
      { nickname: 'Hilux', year: 2019, startOdometer: 48_250, vin: '1HGCM82633A004352' },
    ]);
  });

  it("opens the new vehicle's detail", async () => {
    await openFilledAddForm();
    await pressButton('Save');
    expect(await screen.findByRole('tab', { name: 'Overview' })).toBeOnTheScreen();
  });

  it('takes litres and UK mpg with miles in Britain', async () => {
    const { account } = await openFilledAddForm({
      configureDevice: (device) => (device.deviceLocale.region = 'GB'),
    });
    await pressControl('radio', 'Miles');
    await pressButton('Save');
    await expectServerRecords(account, 'vehicles', [
      { unit: 'mi', volumeUnit: 'litre', consumptionUnit: 'ukMpg' },
    ]);
  });

  it.each([
    ['Nickname', '  ', 'This field is required'],
    ['Nickname', 'x'.repeat(41), 'This text is too long'],
    ['Year', '1899', /^Enter a year from 1900 to/],
    ['Starting odometer', '12.5', 'Enter a whole number'],
    ['VIN', '1HGCM82633A00435O', /never I, O or Q/],
  ])('refuses the %s "%s"', async (label, text, expectedError) => {
    await openFilledAddForm();
    await fillField(label, text);
    await pressButton('Save');
    expect(await screen.findByRole('alert', { name: expectedError })).toBeOnTheScreen();
  });

  it('keeps the input and says why when the device cannot save', async () => {
    const { device } = await openFilledAddForm();
    device.files.isDiskFull = true;
    await pressButton('Save');
    expect(await screen.findByText(/^Could not save on this device/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Nickname')).toHaveDisplayValue(' Hilux ');
  });

  it('opens the Paywall when another device has reached the limit meanwhile', async () => {
    const { account, device } = await openFilledAddForm();
    await pushRecords(account, { vehicles: [buildVehicle(), buildVehicle({ id: SECOND_ID })] });
    act(() => device.appLifecycle.setState('active'));
    await screen.findAllByText('Daily Corolla', { includeHiddenElements: true });
    await pressButton('Save');
    expect(await screen.findByText('The free plan holds 2 vehicles')).toBeOnTheScreen();
  });
});

describe('editing a vehicle', () => {
  const records = {
    vehicles: [buildVehicle({ plate: 'RKD 4821' })],
    fuelEntries: [buildFuelEntry()],
  };

  it('removes a cleared plate', async () => {
    const { account } = await openEditForm({ records });
    await fillField('Plate', '');
    await pressButton('Save');
    await waitFor(async () =>
      expect((await pullRecords(account, 'vehicles'))[0]).not.toHaveProperty('plate'),
    );
  });

  it('changes the distance unit after a confirmation', async () => {
    const { account } = await openEditForm({ records });
    await pressControl('radio', 'Miles');
    await pressButton('Save');
    await pressButton('Change');
    await expectServerRecords(account, 'vehicles', [{ unit: 'mi' }]);
  });

  it('stays open when the unit change is declined', async () => {
    await openEditForm({ records });
    await pressControl('radio', 'Miles');
    await pressButton('Save');
    await pressButton('Cancel');
    expect(await screen.findByRole('radio', { name: 'Miles' })).toBeChecked();
  });

  it('asks before a starting odometer that is above a later record', async () => {
    await openEditForm({ records });
    await fillField('Starting odometer', '50000');
    await pressButton('Save');
    expect(await screen.findByText('Higher than a later reading')).toBeOnTheScreen();
  });

  it('archives', async () => {
    const { account } = await openEditForm({ records });
    await pressButton('Archive vehicle');
    await expectServerRecords(account, 'vehicles', [{ archivedAt: expect.any(String) }]);
  });

  it('unarchives', async () => {
    const vehicles = [buildVehicle({ archivedAt: '2026-02-01T08:00:00.000Z' })];
    const { account } = await openEditForm({ records: { vehicles } });
    await pressButton('Unarchive vehicle');
    await waitFor(async () =>
      expect((await pullRecords(account, 'vehicles'))[0]).not.toHaveProperty('archivedAt'),
    );
  });

  it('deletes without asking about unsaved changes', async () => {
    await openEditForm({ records });
    await fillField('Nickname', 'Sold');
    await pressButton('Delete vehicle');
    await pressButton('Delete');
    expect(await screen.findByText('Add your first vehicle')).toBeOnTheScreen();
  });
});

describe('a read-only vehicle', () => {
  const vehicles = [
    buildVehicle(),
    buildVehicle({ id: SECOND_ID }),
    buildVehicle({ id: THIRD_ID, nickname: 'Hilux' }),
  ];

  it('has no Save and takes no input', async () => {
    await openEditForm({ tier: 'lapsed', records: { vehicles } }, 'Hilux');
    expect(await screen.findByLabelText('Nickname')).toHaveProp('readOnly', true);
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  it('can be archived', async () => {
    const { account } = await openEditForm({ tier: 'lapsed', records: { vehicles } }, 'Hilux');
    await pressButton('Archive vehicle');
    await waitFor(async () =>
      expect(await pullRecords(account, 'vehicles')).toContainEqual(
        expect.objectContaining({ id: THIRD_ID, archivedAt: expect.any(String) }),
      ),
    );
  });

  it('can be deleted', async () => {
    const { account } = await openEditForm({ tier: 'lapsed', records: { vehicles } }, 'Hilux');
    await pressButton('Delete vehicle');
    await pressButton('Delete');
    await waitFor(async () => expect(await pullRecords(account, 'vehicles')).toHaveLength(2));
  });
});
