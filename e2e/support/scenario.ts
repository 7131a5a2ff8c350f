import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

import type { Locale } from '../../src/domain/records';
import { PreviewApp } from './previewApp';

const OUTPUT_DIRECTORY = 'build/screenshots';
const HEIGHT_BY_WIDTH: Record<string, number> = { 320: 640, 390: 844, 820: 1180, 1180: 820 };
/** Virtualised lists and charts measure themselves in the frames after a resize. */
const LAYOUT_DELAY_MS = 250;

/** A comma-separated environment variable narrows each dimension. */
const LOCALES = (process.env.SCREENSHOT_LOCALES ?? 'en,ar').split(',') as Locale[];
const THEMES = (process.env.SCREENSHOT_THEMES ?? 'light,dark').split(',') as ('light' | 'dark')[];
const WIDTHS = (process.env.SCREENSHOT_WIDTHS ?? '320,390,820,1180').split(',');

/**
 * Saves the current state in both themes, and checks it with axe at the current width. `widths`
 * is for a state that exists only at some.
 */
export type CaptureState = (stateName: string, widths?: string[]) => Promise<void>;

async function findViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 240)}`),
  );
}

async function captureState(
  { page, locale }: PreviewApp,
  stateName: string,
  widths = WIDTHS,
): Promise<void> {
  const initialViewport = page.viewportSize();
  // A screen's content mounts one frame after the tap.
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.evaluate(() => document.fonts.ready);
  for (const width of widths) {
    await page.setViewportSize({ width: Number(width), height: HEIGHT_BY_WIDTH[width] ?? 844 });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    for (const colorScheme of THEMES) {
      await page.emulateMedia({ colorScheme });
      await page.evaluate(() => new Promise(requestAnimationFrame));
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${stateName}.${locale}.${colorScheme}.${width}.png`,
      });
    }
  }
  if (initialViewport) await page.setViewportSize(initialViewport);
  expect.soft(await findViolations(page), `axe violations in ${stateName}`).toEqual([]);
}

/** Defines a walk through the app that runs once in each language. */
export function defineScenario(
  title: string,
  run: (app: PreviewApp, capture: CaptureState) => Promise<void>,
): void {
  for (const locale of LOCALES) {
    test(`${title} (${locale})`, async ({ page }) => {
      const pageErrors: string[] = [];
      page.on('pageerror', (error) => pageErrors.push(error.message));
      const app = new PreviewApp(page, locale);
      await run(app, (stateName, widths) => captureState(app, stateName, widths));
      expect(pageErrors).toEqual([]);
    });
  }
}
