import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './support/chromium';
import { PHONE_VIEWPORT } from './support/previewPage';

export default defineConfig({
  testMatch: '*.spec.js',
  globalSetup: './support/globalSetup.js',
  outputDir: '../test-results',
  reporter: 'list',
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120000,
  expect: { timeout: 15000 },
  use: {
    launchOptions: getLaunchOptions(),
    viewport: PHONE_VIEWPORT,
    actionTimeout: 20000,
    screenshot: 'only-on-failure',
  },
});
