import { screen, userEvent } from '@testing-library/react-native';

import { buildFuelEntry, buildVehicle } from '../../../../test/builders';
import { fillField, launchSignedInApp, openVehicle, pressButton } from '../../../../test/renderApp';
import { expectServerRecords } from '../../../../test/support/serverRecords';
import type { FuelEntry, Vehicle } from '../../../domain/records';

const LAST_FILL = buildFuelEntry({ odometer: 10_000, pricePerLitre: '2.33', station: 'Airport' });

async function openFuelTab(fuelEntries: FuelEntry[], vehicle: Partial<Vehicle> = {}) {
  const app = await launchSignedInApp({
    records: { vehicles: [buildVehicle(vehicle)], fuelEntries },
  });
  await openVehicle('Daily Corolla', vehicle.fuelType === 'electric' ? 'Charge' : 'Fuel');
  return app;
}

async function openNewFill() {
  const app = await openFuelTab([LAST_FILL]);
  await pressButton('Add fill-up');
  return app;
}

it('saves a usual fill-up from launch with three taps and two numbers', async () => {
  const { account } = await launchSignedInApp({
    records: { vehicles: [buildVehicle()], fuelEntries: [LAST_FILL] },
  });

  await pressButton('Quick add');
  await pressButton('Fill-up');
  expect(await screen.findByLabelText('Litres')).toHaveProp('autoFocus', true);
  await fillField('Litres', '٤٠٫٥');
  await fillField('Odometer', '10,600');
  await pressButton('Save');

  await expectServerRecords(account, 'fuelEntries', [
    LAST_FILL,
    { litres: '40.5', pricePerLitre: '2.33', total: '94.37', odometer: 10_600, fullTank: true },
  ]);
});

it('derives the volume from a typed total and the last price', async () => {
  await openNewFill();
  await fillField('Total', '100');
  expect(screen.getByLabelText('Litres')).toHaveDisplayValue('42.918');
});

it('shows the consumption and the distance while typing', async () => {
  await openNewFill();
  await fillField('Litres', '42');
  await fillField('Odometer', '10600');

  expect(screen.getByText('7.0 L/100 km since the last full tank')).toBeOnTheScreen();
  expect(screen.getByText('Last reading 10,000 km · +600 km')).toBeOnTheScreen();
});

it('fills the station from a recent one', async () => {
  await openNewFill();
  await pressButton('Airport');
  expect(screen.getByLabelText('Station')).toHaveDisplayValue('Airport');
});

it('shows an error for a volume of zero', async () => {
  await openNewFill();
  await fillField('Litres', '0');
  await pressButton('Save');
  expect(await screen.findByText('Enter a number above zero')).toBeOnTheScreen();
});

it('reopens a fill in gallons with the typed values', async () => {
  await openFuelTab([], { unit: 'mi' });
  await pressButton('Add fill-up');
  await fillField('US gallons', '10.5');
  await fillField('Price per US gal', '3.49');
  await fillField('Odometer', '300');
  await pressButton('Save');

  await pressButton(/10\.5 US gal/);

  expect(await screen.findByLabelText('US gallons')).toHaveDisplayValue('10.5');
  expect(screen.getByLabelText('Price per US gal')).toHaveDisplayValue('3.49');
  expect(screen.getByLabelText('Total')).toHaveDisplayValue('36.65');
});

it('keeps every untouched value exactly in an edit', async () => {
  const values = { litres: '40.123456', pricePerLitre: '0.987654', total: '12.34', notes: ' a ' };
  const { account } = await openFuelTab([buildFuelEntry(values)], { unit: 'mi' });

  await pressButton(/12\.34/);
  await fillField('Station', 'Exit 9');
  await pressButton('Save');

  await expectServerRecords(account, 'fuelEntries', [{ ...values, station: 'Exit 9' }]);
});

it('gives no consumption to a fill after a missed one', async () => {
  await openNewFill();
  await fillField('Litres', '42');
  await fillField('Odometer', '10600');
  await pressButton('Missed fill-up, notes, photos');
  await userEvent.press(screen.getByRole('switch', { name: /Missed a fill-up/ }));
  await pressButton('Save');

  const row = await screen.findByRole('button', { name: /After a gap/ });
  expect(row).not.toHaveTextContent(/L\/100 km/);
});

it('speaks of charging for an electric vehicle', async () => {
  await openFuelTab([], { fuelType: 'electric' });
  await pressButton('Add charge');

  expect(await screen.findByLabelText('Price per kWh')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: /Full charge/ })).toBeChecked();
});

describe('location', () => {
  it('is not requested before the user asks', async () => {
    const { device } = await openNewFill();
    await screen.findByLabelText('Litres');
    expect(device.location.requestCount).toBe(0);
  });

  it('is saved with the fill', async () => {
    const { account } = await openNewFill();
    await fillField('Litres', '42');
    await fillField('Odometer', '10600');

    await pressButton('Use current location');
    await pressButton('Save');

    await expectServerRecords(account, 'fuelEntries', [LAST_FILL, { lat: 24.7136, lng: 46.6753 }]);
  });

  it('can be removed from a stored fill', async () => {
    const { account } = await openFuelTab([buildFuelEntry({ lat: 1, lng: 2 })]);
    await pressButton(/94\.00/);

    await pressButton(/Remove location/);
    await fillField('Station', 'Exit 9');
    await pressButton('Save');

    const [fill] = await expectServerRecords(account, 'fuelEntries', [{ station: 'Exit 9' }]);
    expect(fill).not.toHaveProperty('lat');
  });

  it('stays empty with an explanation when it is denied', async () => {
    const { device } = await openNewFill();
    device.location.nextResult = { status: 'denied' };

    await pressButton('Use current location');

    expect(await screen.findByText(/Location access is off/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Remove location/ })).not.toBeOnTheScreen();
  });
});
