import { test as base, expect } from '@playwright/test';

import { PreviewApp } from './PreviewApp';

interface Fixtures {
  app: PreviewApp;
  /** A second phone, for a flow between two users. */
  otherApp: PreviewApp;
}

export const test = base.extend<Fixtures>({
  async app({ page }, provide) {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provide(new PreviewApp(page));
    expect(uncaughtErrors).toEqual([]);
  },
  async otherApp({ browser }, provide) {
    const context = await browser.newContext();
    await provide(new PreviewApp(await context.newPage()));
    await context.close();
  },
});

export { expect };
