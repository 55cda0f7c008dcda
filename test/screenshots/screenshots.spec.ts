import {expect} from '@playwright/test';
import {listAccessibilityViolations} from '../e2e/support/accessibility';
import {catalog} from './catalog';
import {test} from './fixtures';
import {stallRequests} from './network';
import {listOverflowingElements, listRawTranslationKeys} from './pageChecks';
import {waitUntilLoaded} from './steps';

// axe is the slowest step, so it runs on one variant of each color scheme and layout.
const VARIANTS = [
  {width: 390, height: 844, colorScheme: 'light'},
  {width: 390, height: 844, colorScheme: 'dark', isAudited: true},
  {width: 320, height: 640, colorScheme: 'dark'},
  {width: 320, height: 640, colorScheme: 'light'},
  {width: 1280, height: 800, colorScheme: 'light', isAudited: true},
  {width: 1280, height: 800, colorScheme: 'dark'},
];

/** A resize renders on the next frame, and the layout measurements it triggers on the one after. */
function waitForLayout(page) {
  return page.evaluate(async () => {
    await document.fonts.ready;
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}

for (const state of catalog) {
  test(state.name, async ({page, openState, language, t}) => {
    await openState(state);
    await page.mouse.move(0, 0);

    for (const {width, height, colorScheme, isAudited} of VARIANTS) {
      const variantName = `${language}-${width}-${colorScheme}`;
      await page.setViewportSize({width, height: state.isLong ? 2 * height : height});
      await page.emulateMedia({colorScheme});
      await waitForLayout(page);
      if (state.network !== stallRequests) {
        await waitUntilLoaded(page, t);
      }
      await page.screenshot({path: `screenshots/${state.name}/${variantName}.png`});

      expect.soft(await listOverflowingElements(page), variantName).toEqual([]);
      expect.soft(await listRawTranslationKeys(page), variantName).toEqual([]);
      if (isAudited) {
        expect.soft(await listAccessibilityViolations(page), variantName).toEqual([]);
      }
    }
    expect(await page.pageErrors()).toEqual([]);
  });
}
