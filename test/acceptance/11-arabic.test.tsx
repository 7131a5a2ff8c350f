import { screen } from '@testing-library/react-native';

import { launchSettings } from '../accountFlows';
import { buildVehicle } from '../builders';
import { openVehicle, pressButton, pressControl } from '../renderApp';

// Jest has no layout engine: e2e/flows/arabicLayout.spec.ts measures the mirrored positions.
test('check 11: Arabic turns the layout right to left, while plate and VIN stay left to right', async () => {
  const vehicle = buildVehicle({ plate: '4821 RKD', vin: '1HGCM82633A004352' });
  const { device } = await launchSettings({ records: { vehicles: [vehicle] } });

  await pressButton('Language, English');
  await pressControl('radio', 'العربية');

  expect(await screen.findByRole('tab', { name: 'المرآب' })).toBeOnTheScreen();
  expect(device.layoutDirection.isRightToLeft).toBe(true);
  expect(screen.getByRole('heading', { name: 'المرآب' })).toHaveStyle({ writingDirection: 'rtl' });
  expect(screen.getByText('\u20664821 RKD\u2069')).toHaveStyle({ writingDirection: 'ltr' });

  await openVehicle('Daily Corolla');
  await pressButton('تعديل المركبة');
  expect(await screen.findByDisplayValue('4821 RKD')).toHaveStyle({ writingDirection: 'ltr' });
  expect(screen.getByDisplayValue('1HGCM82633A004352')).toHaveStyle({ writingDirection: 'ltr' });
});
