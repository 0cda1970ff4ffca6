import { defineConfig } from '@playwright/test';
import { launchOptions } from './support/chromium.js';

export default defineConfig({
  outputDir: '../test-results',
  timeout: 240_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: '50%',
  reporter: 'list',
  use: { actionTimeout: 15_000, launchOptions },
});
