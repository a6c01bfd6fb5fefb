import { defineConfig } from '@playwright/test';
import { getChromiumOptions } from '../dev/chromium';

export default defineConfig({
  testMatch: 'e2e/{flows,sync}/*.spec.ts',
  outputDir: '../test-results/flows',
  globalSetup: './support/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 15_000,
    colorScheme: 'dark',
    launchOptions: getChromiumOptions(),
    locale: 'en-US',
    screenshot: 'only-on-failure',
    viewport: { width: 390, height: 844 },
  },
});
