import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './dev/chromium.js';

// A test's page closes before optimised code would repay the time spent compiling it.
const NO_OPTIMISING_COMPILERS = '--js-flags=--no-maglev --no-turbofan --liftoff-only';

const { executablePath, args } = chromiumOptions();
const launchOptions = { executablePath, args: [...args, NO_OPTIMISING_COMPILERS] };

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/globalSetup.js',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { launchOptions, actionTimeout: 15_000 },
});
