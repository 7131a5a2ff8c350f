import { randomUUID } from 'node:crypto';

import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import {
  buildExpenseEntry,
  buildFuelEntry,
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

const VAN = buildVehicle({ id: randomUUID(), nickname: 'Van' });
const RECORDS = {
  vehicles: [buildVehicle(), VAN],
  fuelEntries: [buildFuelEntry({ station: 'محطة الأمل', total: '1.00' })],
  serviceEntries: [buildServiceEntry({ cost: '2.00' })],
  expenseEntries: [buildExpenseEntry({ vehicleId: VAN.id, amount: '4.00' })],
};

/** Each combination of the records has its own subtotal. */
async function expectSubtotal(amount: string) {
  expect(await screen.findByText(`SAR ${amount}`)).toBeOnTheScreen();
}

async function openTimeline() {
  await launchSignedInApp({ records: RECORDS });
  await pressControl('tab', 'Timeline');
}

it('lists the entries of every vehicle', async () => {
  await openTimeline();
  await expectSubtotal('7.00');
});

it('filters by vehicle', async () => {
  await openTimeline();
  await pressControl('radio', 'Van');
  await expectSubtotal('4.00');
});

it('filters by kind', async () => {
  await openTimeline();
  await pressControl('radio', 'Service');
  await expectSubtotal('2.00');
});

it('filters by kind from a menu on a narrow phone', async () => {
  const window = Dimensions.get('window');
  Dimensions.set({ window: { ...window, width: 320, fontScale: 1 } });
  try {
    await openTimeline();
    await pressButton('Kind of entry, All entries');
    await pressControl('radio', 'Service');
    await expectSubtotal('2.00');
  } finally {
    act(() => Dimensions.set({ window }));
  }
});

it.each([
  ['a station with another alef', 'الامل', '1.00'],
  ['the name of a service type', 'OIL', '2.00'],
])('finds %s', async (_description, query, expected) => {
  await openTimeline();
  await fillField('Search entries', query);
  await expectSubtotal(expected);
});

it('offers to show everything when nothing matches', async () => {
  await openTimeline();
  await fillField('Search entries', 'windscreen');
  await pressButton('Show everything');
  await expectSubtotal('7.00');
});

it('stays open after one of its entries is saved', async () => {
  await openTimeline();
  await pressButton(/Wash/);
  await fillField('Amount', '5');
  await pressButton('Save');

  await expectSubtotal('8.00');
});

it('selects the vehicle whose Overview opened it', async () => {
  await launchSignedInApp({ records: RECORDS });
  await openVehicle('Van');
  await pressButton('See all');
  await expectSubtotal('4.00');
});
