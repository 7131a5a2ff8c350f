import { act, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { buildExpenseEntry, buildVehicle } from '../../../../test/builders';
import { launchSignedInApp, openVehicle } from '../../../../test/renderApp';
import { pushRecords } from '../../../../test/support/testAccount';
import type { TestDevice } from '../../../../test/support/testDevice';

/** The server refuses this path, so no live signal starts a sync round. */
function disableLiveUpdates(device: TestDevice) {
  const { openWebSocket } = device;
  device.openWebSocket = (url) => openWebSocket(`${url}/disabled`);
}

/** A refresh control has no role. The last one belongs to the screen that was opened last. */
function getRefreshProps() {
  return screen.UNSAFE_getAllByType(RefreshControl).at(-1)?.props as RefreshControlProps;
}

it.each([
  ['an empty list', []],
  ['a list with rows', [buildExpenseEntry()]],
])('pulling %s brings the entry of another device', async (_description, expenseEntries) => {
  const { account } = await launchSignedInApp({
    records: { vehicles: [buildVehicle()], expenseEntries },
    configureDevice: disableLiveUpdates,
  });
  await openVehicle('Daily Corolla', 'Expenses');
  await pushRecords(account, { expenseEntries: [buildExpenseEntry({ category: 'toll' })] });

  act(() => getRefreshProps().onRefresh?.());

  expect(getRefreshProps().refreshing).toBe(true);
  expect(await screen.findByRole('button', { name: /Toll/ })).toBeOnTheScreen();
  await waitFor(() => expect(getRefreshProps().refreshing).toBe(false));
});
