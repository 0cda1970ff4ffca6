import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

const executablePath =
  process.env.CHROMIUM ??
  execSync('command -v chromium', { encoding: 'utf8' }).trim();

export default defineConfig({
  outputDir: '../test-results',
  timeout: 240_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: '50%',
  reporter: 'list',
  use: {
    actionTimeout: 15_000,
    launchOptions: { executablePath, args: ['--disable-quic'] },
  },
});
