import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './dev/chromium.js';

// Software GPU emulation and each window's address bar renderers take a third of the tests' time.
const CHROMIUM_ARGS = [
  '--disable-gpu',
  '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,PreloadTopChromeWebUI',
];

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/globalSetup.js',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { launchOptions: { ...chromiumOptions(), args: CHROMIUM_ARGS }, actionTimeout: 15_000 },
});
