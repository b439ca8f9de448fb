import { expect, type Locator } from '@playwright/test';
import path from 'node:path';

import { test as appTest } from '../../e2e/support/fixtures';
import { findControlFaults } from './controlFaults';
import { emulateFontScale } from './fontScale';
import { resetScroll, waitForStableLayout } from './layout';
import { findTextFaults } from './textFaults';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../screenshots');

const REGULAR_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };

const VARIANTS = [
  { variantName: 'dark', locale: 'en-US', colorScheme: 'dark', viewport: REGULAR_PHONE, fontScale: 1 },
  { variantName: 'light', locale: 'en-US', colorScheme: 'light', viewport: REGULAR_PHONE, fontScale: 1 },
  { variantName: 'es-320', locale: 'es-US', colorScheme: 'dark', viewport: SMALL_PHONE, fontScale: 1 },
  { variantName: 'zh-320', locale: 'zh-CN', colorScheme: 'light', viewport: SMALL_PHONE, fontScale: 1 },
  {
    variantName: 'es-320-text-200',
    locale: 'es-US',
    colorScheme: 'dark',
    viewport: SMALL_PHONE,
    fontScale: 2,
  },
] as const;

interface Fixtures {
  variantName: string;
  fontScale: number;
  /**
   * Waits for `landmark`, checks the layout and writes NAME.png. For a screen that scrolls it repeats this in a
   * viewport as tall as the content, and writes NAME-full.png.
   */
  captureState: (name: string, landmark: Locator) => Promise<void>;
}

export const test = appTest.extend<Fixtures>({
  variantName: ['', { option: true }],
  fontScale: [1, { option: true }],

  captureState: async ({ app: { page, screen }, variantName, fontScale }, provide) => {
    if (fontScale !== 1) await emulateFontScale(page, fontScale);

    async function captureViewport(name: string) {
      await screen.evaluate(waitForStableLayout);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variantName, `${name}.png`) });
      const faults = [
        ...(await screen.evaluate(findTextFaults)),
        ...(await screen.evaluate(findControlFaults)),
      ];
      expect.soft(faults, `layout faults in ${variantName}/${name}.png`).toEqual([]);
    }

    await provide(async (name, landmark) => {
      await expect(landmark).toBeVisible();
      await screen.evaluate(resetScroll);
      await captureViewport(name);

      const viewport = page.viewportSize()!;
      let { height } = viewport;
      // A virtualized list only estimates its height until all of its rows are mounted.
      for (let overflow; (overflow = await screen.evaluate(resetScroll)) > 0;) {
        height += overflow;
        await page.setViewportSize({ ...viewport, height });
        await screen.evaluate(waitForStableLayout);
      }
      if (height === viewport.height) return;
      await captureViewport(`${name}-full`);
      await page.setViewportSize(viewport);
      await screen.evaluate(waitForStableLayout);
    });
  },
});

/** Declares the tests of `declareTests` once for each variant. */
export function describeVariants(declareTests: () => void) {
  for (const variant of VARIANTS) {
    test.describe(variant.variantName, () => {
      test.use(variant);
      declareTests();
    });
  }
}
