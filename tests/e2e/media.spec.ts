import type { Request } from '@playwright/test';

import { createStudent } from '@tests/support/realServer/accounts';
import { downloadDemoClip } from '@tests/support/realServer/demoClip';

import { expect, test } from './support/fixtures';
import { expectVideoToPlay, uploadVideo } from './support/video';

function isUploadRequest(request: Request): boolean {
  return request.method() === 'POST' && request.url().endsWith('/media');
}

test.beforeEach(async ({ app }) => {
  await app.open(await createStudent());
  await app.navigate('Media');
});

test('a student uploads a video and plays it', async ({ app, page }) => {
  await uploadVideo(app, await downloadDemoClip());

  await expect(page.getByRole('button', { name: 'Play Winning goal' })).toBeVisible();
  await app.expectNoAccessibilityViolations();
  await app.press('Play Winning goal');

  await expectVideoToPlay(app);
});

test('a truncated video fails with a reason', async ({ app }) => {
  const clip = await downloadDemoClip();

  await uploadVideo(app, clip.subarray(0, clip.length / 2));

  await expect(app.getText('This file is damaged or incomplete.')).toBeVisible();
});

test('an upload that a restart interrupted can be retried', async ({ app, page }) => {
  await app.stallRequests(/^\/media$/);
  await Promise.all([
    page.waitForRequest(isUploadRequest),
    uploadVideo(app, await downloadDemoClip()),
  ]);

  await page.reload();
  await page.unrouteAll();
  await page.waitForFunction(() => window.navigationRef?.isReady());
  await app.navigate('Media');
  await app.press('Retry Winning goal');

  await expect(page.getByRole('button', { name: 'Play Winning goal' })).toBeVisible();
});
