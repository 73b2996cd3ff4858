/** The `test` and `expect` of the screenshot run. */
import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { ROOT_DIRECTORY } from '../../scripts/support/commands.cjs';
import { test as baseTest, expect } from './fixtures';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots-output');
const BLOCKING_IMPACTS = ['serious', 'critical'];
// Covers the layout pass after a resize and the longest transition in the app.
const SETTLE_TIME_MS = 500;

async function listAccessibilityFindings(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => BLOCKING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
    );
}

function isVariantSelected({ name }) {
  return process.env.VARIANTS?.split(',').includes(name) ?? true;
}

export const test = baseTest.extend({
  textScale: [1, { option: true }],
  /** The appearances to capture. The page is left in the first one. */
  variants: [[], { option: true }],

  context: async ({ context, textScale }, provide) => {
    await context.addInitScript(
      (settings) => {
        if (globalThis.location.protocol !== 'http:') return;
        globalThis.localStorage.setItem('landfall/settings', JSON.stringify(settings));
      },
      { version: 1, data: { textScale } },
    );
    await provide(context);
  },

  /** Returns a function that saves the current screen in each variant, and checks it with axe. */
  captureScreen: async ({ page, variants }, provide, testInfo) => {
    const selectedVariants = variants.filter(isVariantSelected);
    testInfo.skip(selectedVariants.length === 0, 'VARIANTS selects no variant of this project.');
    const areaName = path.basename(testInfo.file, '.spec.js');

    async function applyVariant({ colorScheme, viewport }) {
      await page.emulateMedia({ colorScheme });
      await page.setViewportSize(viewport);
    }

    await provide(async (screenName) => {
      for (const variant of selectedVariants) {
        await applyVariant(variant);
        await page.waitForTimeout(SETTLE_TIME_MS);
        const fileName = `${screenName}.${variant.name}.png`;
        await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, areaName, fileName) });
        expect.soft(await listAccessibilityFindings(page), `axe on ${fileName}`).toEqual([]);
      }
      await applyVariant(variants[0]);
    });
  },
});

export { expect };
