import path from 'node:path';

import { test as base } from '@tests/e2e/support/fixtures';

import { scaleText } from './scaleText';

const OUTPUT_DIRECTORY = 'screenshots';
const SMALL_PHONE = { width: 320, height: 568 };
const LARGE_TEXT_SCALE = 1.3;
const FULL_LENGTH = { width: 390, height: 1700 };
/** Sheets and charts animate from JavaScript, where Playwright cannot see them finish. */
const SETTLE_TIME_MS = 500;

interface CaptureOptions {
  /** Also saves `<name>-small.png` at 320 × 568, and `<name>-large-text.png` at 130% text size. */
  small?: boolean;
  /** Also saves `<name>-tall.png`, which shows a scrolling screen at full length. */
  tall?: boolean;
}

type Capture = (name: string, options?: CaptureOptions) => Promise<void>;

/** `capture(name)` saves `screenshots/<scenario file>/<name>.png` and runs axe on that screen. */
export const test = base.extend<{ capture: Capture }>({
  async capture({ app, page, viewport }, provide, testInfo) {
    const directory = path.join(OUTPUT_DIRECTORY, path.basename(testInfo.file, '.spec.ts'));

    async function saveScreenshot(name: string, size: typeof viewport) {
      if (size) await page.setViewportSize(size);
      await page.waitForTimeout(SETTLE_TIME_MS);
      await page.screenshot({ path: path.join(directory, `${name}.png`) });
    }

    await provide(async (name, { small = false, tall = false } = {}) => {
      if (small) await saveScreenshot(`${name}-small`, SMALL_PHONE);
      if (tall) await saveScreenshot(`${name}-tall`, FULL_LENGTH);
      await saveScreenshot(name, viewport);
      if (small) {
        const restoreText = await scaleText(page, LARGE_TEXT_SCALE);
        await saveScreenshot(`${name}-large-text`, viewport);
        await restoreText();
      }
      await app.expectNoAccessibilityViolations();
    });
  },
});

export { expect } from '@tests/e2e/support/fixtures';
