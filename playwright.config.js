import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './dev/chromium.js';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/globalSetup.js',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { launchOptions: chromiumOptions(), actionTimeout: 15_000 },
});
