// Writes the README's screenshots to docs/screenshots, from the app running with sample data.
import path from 'node:path';
import { DAY } from '@cradlenote/core/time.js';
import sharp from 'sharp';
import { launchChromium } from './chromium.js';
import { PHONE_CONTEXT_OPTIONS, createDriver } from './driver.js';
import { ROOT } from './environment.js';
import { buildPreview } from './previewBuild.js';
import { createSampleFamily } from './sample/family.js';
import { SCREEN_GROUPS, visitScreens } from './screenSequence.js';
import { startStack } from './stack.js';

const OUTPUT_DIRECTORY = path.join(ROOT, 'docs/screenshots');
const SCREEN_NAMES_BY_SCHEME = { light: ['today', 'week', 'growth'], dark: ['entry-formula'] };
const RENDER_DELAY_MS = 500;

// Yesterday afternoon, so that Today is well filled whenever this script runs.
const now = new Date(Date.now() - DAY).setHours(16, 20, 0, 0);

await buildPreview();
const [stack, browser] = await Promise.all([startStack(), launchChromium()]);
try {
  const { owner } = await createSampleFamily(stack.api, { now });
  for (const [colorScheme, screenNames] of Object.entries(SCREEN_NAMES_BY_SCHEME)) {
    const displayOptions = { colorScheme, deviceScaleFactor: 2, reducedMotion: 'reduce' };
    const page = await browser.newPage({ ...PHONE_CONTEXT_OPTIONS, ...displayOptions });
    await page.clock.setFixedTime(now);
    await page.goto(stack.appUrl);
    const driver = createDriver(page);
    await driver.signIn(owner);
    await driver.getButton('Sync: synced').waitFor();

    const screens = [...SCREEN_GROUPS.graphsAndDiary, ...SCREEN_GROUPS.today];
    await visitScreens(driver, screens, async (screenName) => {
      if (!screenNames.includes(screenName)) return;
      await page.waitForTimeout(RENDER_DELAY_MS);
      const outputPath = path.join(OUTPUT_DIRECTORY, `${screenName}-${colorScheme}.png`);
      await sharp(await page.screenshot())
        .png({ palette: true })
        .toFile(outputPath);
    });
  }
} finally {
  await Promise.all([browser.close(), stack.close()]);
}
