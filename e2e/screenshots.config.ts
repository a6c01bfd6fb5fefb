import { defineConfig } from '@playwright/test';
import flowsConfig from './playwright.config';
import { screenshotVariant } from './support/screenshotVariant';
import type { PhoneFixtureOptions } from './support/test';

export default defineConfig<PhoneFixtureOptions>(flowsConfig, {
  testMatch: 'e2e/screenshots/*.spec.ts',
  outputDir: '../test-results/screenshots',
  timeout: 180_000,
  // The files share the sample account, which has one valid sign-in code at a time.
  workers: 1,
  use: {
    deviceScaleFactor: 2,
    fontScale: screenshotVariant.fontScale,
    hasSystemTheme: true,
    viewport: screenshotVariant.viewport,
  },
});
