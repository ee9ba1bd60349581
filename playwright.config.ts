import { defineConfig } from '@playwright/test';
import { launchOptions } from './scripts/chromium.js';

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 10_000 },
  fullyParallel: true,
  workers: '50%',
  // Gestures depend on timing, which a busy machine stretches. A test that needs a retry is reported as flaky.
  retries: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: { launchOptions: launchOptions(), actionTimeout: 15_000, screenshot: 'only-on-failure' },
});
