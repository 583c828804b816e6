import type { Request } from '@playwright/test';

import { listProfileMedia } from '@/api/generated';
import { createStudent, getDemoAccount, getProfileId } from '@tests/support/realServer/accounts';

import { expect, test } from './support/fixtures';
import type { PreviewApp } from './support/PreviewApp';

/** The demo student's generated clip serves as the file on the phone. */
async function downloadDemoClip(): Promise<Buffer> {
  const account = getDemoAccount('student');
  const { client } = account;
  const path = { profile_id: await getProfileId(account) };
  const { data } = await listProfileMedia({ client, path });
  const response = await fetch(`${client.getConfig().baseURL}${data.items[0].streamUrl}`);
  return Buffer.from(await response.arrayBuffer());
}

function isUploadRequest(request: Request): boolean {
  return request.method() === 'POST' && request.url().endsWith('/media');
}

async function uploadVideo(app: PreviewApp, buffer: Buffer) {
  await app.press('Add media');
  const file = { name: 'IMG_0042.mp4', mimeType: 'video/mp4', buffer };
  await app.pickFile(() => app.press('Camera roll'), file);
  await app.fillField('Title', 'Winning goal');
  await app.press(/^Upload$/);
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

  await expect
    .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0.5);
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
