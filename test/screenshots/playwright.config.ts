import {defineConfig} from '@playwright/test';
import e2eConfig from '../../playwright.config';

export default defineConfig({
  ...e2eConfig,
  testDir: '.',
  globalSetup: '../e2e/support/buildProduct.ts',
  workers: '100%',
  use: {...e2eConfig.use, viewport: {width: 390, height: 844}, reducedMotion: 'reduce'},
  projects: [
    {name: 'en', use: {language: 'en', locale: 'en-GB'}},
    {name: 'sl', use: {language: 'sl', locale: 'sl-SI'}},
  ],
});
