import { expect, test } from '@playwright/test';

import { toCalendarDate } from '../../src/domain/dates';
import { buildFuelEntry, buildVehicle } from '../../test/builders';
import { PreviewApp } from '../support/previewApp';

/** The share of the chart's width, from the left, at which the current month's bar stands. */
const CURRENT_MONTH_POSITIONS = { en: 0.92, ar: 0.08 };

for (const locale of ['en', 'ar'] as const) {
  test(`a drag to the last bar shows the current month (${locale})`, async ({ page }) => {
    const app = new PreviewApp(page, locale);
    const fill = buildFuelEntry({ date: toCalendarDate(Date.now()), total: '95.18' });
    await app.launchSignedIn({
      tier: 'pro',
      records: { vehicles: [buildVehicle()], fuelEntries: [fill] },
    });
    await app.pressTab(app.t('navigation.tabs.Analytics'));
    const chart = page.getByRole('slider').first();
    const { x, y, width } = await chart.evaluate((element) => {
      const { x, y, width } = element.getBoundingClientRect();
      return { x, y, width };
    });

    await chart.hover({ position: { x: width / 2, y: 40 } });
    await page.mouse.down();
    await page.mouse.move(x + width * CURRENT_MONTH_POSITIONS[locale], y + 40, { steps: 8 });
    await page.mouse.up();

    await expect(chart).toHaveAttribute('aria-valuenow', '6');
  });
}
