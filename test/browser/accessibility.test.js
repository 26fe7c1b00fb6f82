import { AxeBuilder } from '@axe-core/playwright';
import { createSampleFamily } from '../../dev/sample/family.js';
import { SCREEN_GROUPS, SIGNED_OUT_SCREENS, visitScreens } from '../../dev/screenSequence.js';
import { TARGET } from '../../src/constants/tokens.js';
import { expect, test } from './fixtures.js';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const CONTROL_SELECTOR = '[role=button], [role=radio], [role=checkbox], [role=tab]';
const LONGEST_NAME = 'Wilhelmina-Josephine Marguerit';

// The smallest supported viewport is the hardest case for target size and overflow.
const PHONE_OPTIONS = { time: null, viewport: { width: 320, height: 568 } };

const findAxeViolations = async (page) => {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_TAGS)
    .analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
};

/** Returns the names of the visible controls that are under TARGET or overflow the viewport. */
const findMisfitControls = (page) =>
  page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter((control) => {
            const { width, height, right } = control.getBoundingClientRect();
            // A calendar row divides the viewport among seven days.
            const minWidth = Math.min(minSize, Math.floor(window.innerWidth / 7));
            return width < minWidth || height < minSize || right > window.innerWidth + 0.5;
          })
          .map((control) => control.ariaLabel ?? control.textContent),
      TARGET,
    );

const checkScreens = (phone, screens) =>
  visitScreens(phone, screens, async (screenName) => {
    expect.soft(await findAxeViolations(phone.page), screenName).toEqual([]);
    expect.soft(await findMisfitControls(phone.page), screenName).toEqual([]);
  });

test('the signed-out screens are accessible', async ({ launchPhone }) => {
  await checkScreens(await launchPhone(PHONE_OPTIONS), SIGNED_OUT_SCREENS);
});

for (const [groupName, screens] of Object.entries(SCREEN_GROUPS)) {
  test(`the ${groupName} screens are accessible`, async ({ stack, openPhone }) => {
    test.slow();
    const { owner } = await createSampleFamily(stack.api, { logins: {}, name: LONGEST_NAME });
    await checkScreens(await openPhone(owner, PHONE_OPTIONS), screens);
  });
}
