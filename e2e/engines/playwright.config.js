import { defineConfig } from '@playwright/test';
import journeys from '../playwright.config.js';
import { ENGINES } from './engines.js';

// Playwright only runs the walk. It cannot drive Debian's WebKit or Firefox.
export default defineConfig({
  ...journeys,
  outputDir: '../../test-results/engines',
  testMatch: 'walk.js',
  projects: Object.keys(ENGINES).map((name) => ({ name })),
});
