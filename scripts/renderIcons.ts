/** Renders the logo to the app icon, splash and notification PNG files in assets/. */
import { chromium } from '@playwright/test';

import playwrightConfig from '../playwright.config';
import { LOGO } from '../src/theme/logo';
import { darkTheme } from '../src/theme/themes';

const { primary, onPrimary, onHero } = darkTheme.colors;

interface IconSpecification {
  fileName: string;
  size: number;
  /** The fraction of the image's width that the logo's square takes. */
  scale: number;
  color: string;
  background?: string;
}

// Android crops an adaptive icon to its middle 66%, and a splash icon to a circle.
const ICONS: IconSpecification[] = [
  { fileName: 'icon.png', size: 1024, scale: 1, color: onPrimary, background: primary },
  { fileName: 'adaptive-icon.png', size: 1024, scale: 0.62, color: onPrimary },
  { fileName: 'monochrome-icon.png', size: 1024, scale: 0.62, color: onHero },
  { fileName: 'splash-icon.png', size: 1024, scale: 1.2, color: onPrimary },
  { fileName: 'notification-icon.png', size: 96, scale: 1.35, color: onHero },
];

function createPage({ scale, color, background = 'none' }: IconSpecification): string {
  const viewSize = LOGO.size / scale;
  const origin = (LOGO.size - viewSize) / 2;
  return `<body style="margin: 0; background: ${background}">
    <svg style="display: block" viewBox="${origin} ${origin} ${viewSize} ${viewSize}">
      <path d="${LOGO.path}" fill="none" stroke="${color}" stroke-width="${LOGO.strokeWidth}"
        stroke-linecap="round" stroke-linejoin="round" />
    </svg>
  </body>`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  for (const icon of ICONS) {
    const page = await browser.newPage({ viewport: { width: icon.size, height: icon.size } });
    await page.setContent(createPage(icon));
    await page.screenshot({ path: `assets/${icon.fileName}`, omitBackground: !icon.background });
  }
  await browser.close();
}

void renderIcons();
