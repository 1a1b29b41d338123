import { expect } from '@playwright/test';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/paths.cjs';
import { findAccessibilityViolations } from './accessibility.js';
import { waitUntilSettled } from './waitUntilSettled.js';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

const STANDARD_DISPLAY = { viewport: PHONE_VIEWPORT, colorScheme: 'light', fontScale: 1 };
const SCHEME_VARIANTS = { light: {}, dark: { colorScheme: 'dark' } };
const DENSE_VARIANTS = {
  narrow: { viewport: { width: 320, height: 693 } },
  'large-text': { fontScale: 2 },
};

async function applyDisplay(page, overrides) {
  const { viewport, colorScheme, fontScale } = { ...STANDARD_DISPLAY, ...overrides };
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await page.evaluate(scale => window.preview.setFontScale(scale), fontScale);
  await waitUntilSettled(page);
}

/**
 * Saves screenshots/<name>.<variant>.png in light and dark, and checks both with axe. `isDense`
 * adds a 320-point screen and 200% text. The page is left on the standard light display.
 */
export async function captureScreenshots(page, name, { isDense = false } = {}) {
  const variants = { ...SCHEME_VARIANTS, ...(isDense && DENSE_VARIANTS) };
  for (const [variantName, display] of Object.entries(variants)) {
    await applyDisplay(page, display);
    await page.screenshot({
      path: path.join(ROOT_DIRECTORY, 'screenshots', `${name}.${variantName}.png`),
    });
    if (variantName in SCHEME_VARIANTS) {
      // A soft assertion, so that the remaining screenshots are still saved.
      expect.soft(await findAccessibilityViolations(page), `${name}, ${variantName}`).toEqual([]);
    }
  }
  await applyDisplay(page, {});
}
