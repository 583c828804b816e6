import { expect } from '@playwright/test';

import type { PreviewApp } from './PreviewApp';

/** Uploads `buffer` as "Winning goal" from the Media screen. */
export async function uploadVideo(app: PreviewApp, buffer: Buffer): Promise<void> {
  await app.press('Add media');
  const file = { name: 'IMG_0042.mp4', mimeType: 'video/mp4', buffer };
  await app.pickFile(() => app.press('Camera roll'), file);
  await app.fillField('Title', 'Winning goal');
  await app.press(/^Upload$/);
}

export async function expectVideoToPlay({ page }: PreviewApp): Promise<void> {
  await expect
    .poll(() =>
      page
        .locator('video')
        .last()
        .evaluate((video: HTMLVideoElement) => video.currentTime),
    )
    .toBeGreaterThan(0.5);
}
