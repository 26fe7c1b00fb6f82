import which from 'which';
import { setting, setupError } from './environment.js';

const USUAL_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

// Software GPU emulation and each window's address bar renderers would compete with the app for CPU.
const CHROMIUM_ARGS = [
  '--disable-gpu',
  '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,PreloadTopChromeWebUI',
];

/** Playwright's launch options for the Chromium that is on this computer. */
export const chromiumOptions = () => {
  const named = setting('CHROMIUM_PATH');
  const executablePath = (named ? [named] : USUAL_NAMES)
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (executablePath) return { executablePath, args: CHROMIUM_ARGS };
  throw setupError(
    `Can't find Chromium ${named ? `at ${named}` : 'on PATH'}.`,
    'Install it, or give its path as CHROMIUM_PATH in the environment or in .env (see .env.example).',
  );
};

export const launchChromium = async () => {
  const { chromium } = await import('@playwright/test');
  return chromium.launch(chromiumOptions());
};

export const printToPdf = async (html) => {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    return await page.pdf({ format: 'A4', preferCSSPageSize: true, printBackground: true });
  } finally {
    await browser.close();
  }
};
