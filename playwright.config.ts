import {defineConfig} from '@playwright/test';
import {chromiumLaunchOptions} from './test/e2e/support/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  globalSetup: './test/e2e/support/buildProduct.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 15_000},
  use: {
    launchOptions: chromiumLaunchOptions,
    actionTimeout: 20_000,
    locale: 'en-GB',
    timezoneId: 'Europe/Ljubljana',
    screenshot: 'only-on-failure',
  },
  // A test tagged @desktop runs at both widths, and one tagged @sidebar only at the desktop width.
  projects: [
    {name: 'phone', grepInvert: /@sidebar/, use: {viewport: {width: 390, height: 844}}},
    {name: 'desktop', grep: /@desktop|@sidebar/, use: {viewport: {width: 1280, height: 800}}},
  ],
});
