import { fireEvent, screen } from '@testing-library/react-native';

import { buildExpenseEntry, buildFuelEntry, buildVehicle } from '../../../../test/builders';
import {
  fillField,
  launchSignedInApp,
  pressButton,
  pressControl,
} from '../../../../test/renderApp';
import type { TestAccountOptions } from '../../../../test/support/testAccount';
import { toCalendarDate } from '../../../domain/dates';

const SECOND_ID = '22222222-2222-4222-8222-222222222222';
const TODAY = toCalendarDate(Date.now());

const RECORDS = {
  vehicles: [buildVehicle(), buildVehicle({ id: SECOND_ID, nickname: 'Hilux' })],
  fuelEntries: [
    buildFuelEntry({ date: '2020-03-01', odometer: 10_000, total: '90.00' }),
    buildFuelEntry({ date: TODAY, odometer: 10_600, litres: '42', total: '95.18' }),
  ],
  expenseEntries: [
    buildExpenseEntry({ vehicleId: SECOND_ID, date: TODAY, category: 'toll', amount: '4.10' }),
  ],
};

async function openAnalytics(options: TestAccountOptions = { tier: 'pro', records: RECORDS }) {
  await launchSignedInApp(options);
  await pressControl('tab', 'Analytics');
}

async function chooseDate(label: RegExp, date: string) {
  await pressButton(label);
  await fillField('YYYY-MM-DD', date);
  await pressButton('Done');
}

const findCostChart = (summary: RegExp) => screen.findByRole('adjustable', { name: summary });

describe('Analytics', () => {
  it('offers the upgrade and no chart on the free plan', async () => {
    await openAnalytics({ records: RECORDS });
    expect(await screen.findByRole('button', { name: 'Upgrade to Pro' })).toBeOnTheScreen();
    expect(screen.queryByRole('adjustable')).toBeNull();
  });

  it('starts with six months of all vehicles', async () => {
    await openAnalytics();
    expect(await screen.findByText('SAR 99.28')).toBeOnTheScreen();
  });

  it('narrows to one vehicle', async () => {
    await openAnalytics();
    await pressButton('Vehicle, All vehicles');
    await pressControl('radio', 'Hilux');
    expect(await findCostChart(/Total SAR 4\.10\./)).toBeOnTheScreen();
  });

  it('summarises the consumption chart in text', async () => {
    await openAnalytics();
    const summary = /^Consumption\. Average 7\.0 L\/100 km/;
    expect(await screen.findByRole('adjustable', { name: summary })).toBeOnTheScreen();
  });

  it("steps to a year's cost with a screen reader", async () => {
    await openAnalytics();
    await pressControl('radio', 'All time');
    const chart = await findCostChart(/^Cost by year/);
    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    expect(chart).toHaveAccessibilityValue({ text: '2020: SAR 90.00' });
  });

  it('totals a custom range', async () => {
    await openAnalytics();
    await pressControl('radio', 'Custom period');
    await chooseDate(/^From/, '2020-01-01');
    await chooseDate(/^To/, '2020-06-30');
    expect(await findCostChart(/^Cost by month\. Total SAR 90\.00\./)).toBeOnTheScreen();
  });

  it('moves the start along when the end is set before it', async () => {
    await openAnalytics();
    await pressControl('radio', 'Custom period');
    await chooseDate(/^To/, '2020-03-01');
    expect(await screen.findByRole('button', { name: 'From, 1 Mar 2020' })).toBeOnTheScreen();
  });

  it('offers all time when the period has no costs', async () => {
    const records = { vehicles: [buildVehicle()], fuelEntries: RECORDS.fuelEntries.slice(0, 1) };
    await openAnalytics({ tier: 'pro', records });
    await pressButton('Show all time');
    expect(await findCostChart(/Total SAR 90\.00\./)).toBeOnTheScreen();
  });
});
