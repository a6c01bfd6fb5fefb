import path from 'node:path';
import type { Page } from '@playwright/test';
import { ROOT_DIRECTORY } from '../../dev/paths';
import { screenshotVariant } from './screenshotVariant';

// Reanimated and Animated run in JavaScript, where Playwright cannot finish them. None lasts longer.
const MAX_ANIMATION_MS = 600;
const THEME_CHANGE_MS = 200;

/** Writes screenshots/<variant>/<name>.png in both themes, and leaves the page dark. */
export async function captureScreen(page: Page, name: string) {
  // A pointer left over a control would show its hover state.
  await page.mouse.move(0, 0);
  await page.waitForTimeout(MAX_ANIMATION_MS);
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(THEME_CHANGE_MS);
    const variant = [colorScheme, ...screenshotVariant.nameParts].join('-');
    await page.screenshot({
      path: path.join(ROOT_DIRECTORY, 'screenshots', variant, `${name}.png`),
    });
  }
}
