import { expect, type Locator, test } from '@playwright/test';

import { buildVehicle } from '../../test/builders';
import { PreviewApp } from '../support/previewApp';

/** In a right-to-left paragraph, these two words swap places unless they are isolated. */
const PLATE = '4821 RKD';
const VIN = '1HGCM82633A004352';

async function listTabNamesLeftToRight({ page }: PreviewApp): Promise<string[]> {
  const tabs = await page.getByRole('tab').evaluateAll((elements) =>
    elements.map((element) => ({
      name: element.getAttribute('aria-label') ?? '',
      x: element.getBoundingClientRect().x,
    })),
  );
  return tabs.sort((first, second) => first.x - second.x).map(({ name }) => name);
}

/** Returns the letters and digits of an element in the order in which they are drawn. */
function readCharactersLeftToRight(locator: Locator): Promise<string> {
  return locator.evaluate((element) => {
    const characters = [...element.childNodes].flatMap((node) =>
      Array.from(node.textContent ?? '', (character, index) => {
        const range = document.createRange();
        range.setStart(node, index);
        range.setEnd(node, index + 1);
        return { character, x: range.getBoundingClientRect().x };
      }),
    );
    return characters
      .filter(({ character }) => /\w/.test(character))
      .sort((first, second) => first.x - second.x)
      .map(({ character }) => character)
      .join('');
  });
}

async function launchAndSwitchToArabic(app: PreviewApp): Promise<void> {
  await app.launchSignedIn({ records: { vehicles: [buildVehicle({ plate: PLATE, vin: VIN })] } });
  await app.pressTab('Settings');
  expect(await listTabNamesLeftToRight(app)).toEqual([
    'Garage',
    'Timeline',
    'Analytics',
    'Settings',
  ]);
  await app.pressButton('Language, English');
  await app.getControl('radio', 'العربية').click();
  await expect(app.getControl('tab', 'المرآب')).toBeVisible();
}

test('switching to Arabic reverses the order of both tab bars', async ({ page }) => {
  const app = new PreviewApp(page);

  await launchAndSwitchToArabic(app);

  expect(await listTabNamesLeftToRight(app)).toEqual(['الإعدادات', 'التحليلات', 'السجل', 'المرآب']);
  await app.openVehicle('Daily Corolla');
  await expect
    .poll(() => listTabNamesLeftToRight(app))
    .toEqual(['التذكيرات', 'التعديلات', 'المصاريف', 'الوقود', 'الصيانة', 'نظرة عامة']);
});

test('the plate and the VIN stay left to right in Arabic', async ({ page }) => {
  const app = new PreviewApp(page);

  await launchAndSwitchToArabic(app);

  expect(await readCharactersLeftToRight(page.getByText(PLATE))).toBe('4821RKD');
  await app.openVehicle('Daily Corolla');
  await app.pressButton('تعديل المركبة');
  for (const value of [PLATE, VIN]) {
    await expect(page.locator(`input[value="${value}"]`)).toHaveCSS('direction', 'ltr');
  }
});
