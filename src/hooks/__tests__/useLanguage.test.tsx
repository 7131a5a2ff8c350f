import { renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';

import { buildExpenseEntry, buildVehicle, VEHICLE_ID } from '../../../test/builders';
import { createSignedInDevice } from '../../../test/renderApp';
import { createStoresOpener, syncUserStores } from '../../../test/support/appStores';
import { createTestAccount } from '../../../test/support/testAccount';
import { AppStoresContext } from '../useAppStores';
import { useChangeLanguage } from '../useLanguage';

const openStores = createStoresOpener();

it('saves a deletion that can still be undone before it reloads the app', async () => {
  const expense = buildExpenseEntry();
  const account = await createTestAccount({
    records: { vehicles: [buildVehicle()], expenseEntries: [expense] },
  });
  const device = await createSignedInDevice(account);
  const stores = await openStores(device);
  const { records, pendingDeletions } = await syncUserStores(stores);
  const wrapper = ({ children }: PropsWithChildren) => (
    <AppStoresContext value={stores}>{children}</AppStoresContext>
  );
  const changeLanguage = renderHook(useChangeLanguage, { wrapper }).result.current;
  let expensesAtReload;
  device.layoutDirection.reloadWithDirection = () => {
    expensesAtReload = records.getState().histories.get(VEHICLE_ID)?.expenseEntries;
    return Promise.resolve();
  };
  pendingDeletions.getState().scheduleDeletion({
    table: 'expenseEntries',
    vehicleId: VEHICLE_ID,
    recordId: expense.id,
    message: 'Expense deleted',
  });

  await changeLanguage('ar');

  expect(expensesAtReload).toEqual([]);
});
