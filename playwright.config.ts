import {availableParallelism} from 'node:os';
import {defineConfig} from '@playwright/test';
import {launchOptions} from './harness/chromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/setup.ts',
  outputDir: 'test-results/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  workers: Math.min(availableParallelism(), 4),
  reporter: 'list',
  timeout: 90_000,
  expect: {timeout: 10_000},
  use: {
    launchOptions: launchOptions(),
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    locale: 'en-US',
    timezoneId: 'America/Chicago',
  },
});
