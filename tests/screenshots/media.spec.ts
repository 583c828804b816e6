import type { Page } from '@playwright/test';

import { listProfileMedia, type MediaKind } from '@/api/generated';
import type { PreviewApp } from '@tests/e2e/support/PreviewApp';
import { buildMediaItem } from '@tests/support/factories/media';
import {
  createStudent,
  getDemoAccount,
  getProfileId,
  type Account,
} from '@tests/support/realServer/accounts';

import { expect, test } from './fixtures';

const LIBRARY_PATH = /^\/profiles\/[^/]+\/media$/;
const UPLOAD_PATH = /^\/media$/;
const LONG_TITLE = 'Regional championship semifinal, second half and both periods of extra time';

async function openMediaScreen(app: PreviewApp, account: Account) {
  await app.open(account);
  await app.navigate('Media');
}

async function pickFile(app: PreviewApp, name: string, mimeType: string, megabytes: number) {
  await app.press('Add media');
  const buffer = Buffer.alloc(megabytes * 1024 * 1024);
  await app.pickFile(() => app.press('Files'), { name, mimeType, buffer });
}

async function openViewer(app: PreviewApp, account: Account, kind: MediaKind) {
  const path = { profile_id: await getProfileId(account) };
  const { data } = await listProfileMedia({ client: account.client, path });
  await app.open(account);
  await app.navigate('MediaViewer', { item: data.items.filter((item) => item.kind === kind)[0] });
}

function waitForPlayback(page: Page) {
  return page.waitForFunction(() => Number(document.querySelector('video')?.currentTime) > 1);
}

test('library', async ({ app, capture }) => {
  await openMediaScreen(app, getDemoAccount('student'));
  await expect(app.getText('of 40 items')).toBeVisible();
  await capture('library', { small: true });

  await app.press('Options for Game day');
  await capture('options');
  await app.press('Rename');
  await capture('rename');
  await app.press('Close');

  await app.press('Options for Game day');
  await app.press('Delete');
  await capture('delete-dialog');
});

test('uploads', async ({ app, capture }) => {
  await openMediaScreen(app, getDemoAccount('student'));
  await app.stubRequests(UPLOAD_PATH, { code: 'storage_unavailable' }, 503);
  await pickFile(app, 'transcript.pdf', 'application/pdf', 1);
  await app.press(/no contact details/, 'checkbox');
  await capture('details', { small: true });
  await app.press(/^Upload$/);
  await expect(app.getText('Retry')).toBeVisible();

  await app.stallRequests(UPLOAD_PATH);
  await pickFile(app, `${LONG_TITLE}.mov`, 'video/quicktime', 12);
  await app.press(/^Upload$/);
  await expect(app.getText('of 12 MB')).toBeVisible();
  await expect(app.getText('didn’t upload')).toBeHidden({ timeout: 10_000 });
  await capture('uploads', { tall: true });

  await app.setOnline(false);
  await capture('uploads-offline');
});

test('processing and failed items', async ({ app, capture }) => {
  const unprocessed = { streamUrl: null, posterUrl: null };
  const items = [
    buildMediaItem({ ...unprocessed, title: LONG_TITLE, status: 'uploading' }),
    buildMediaItem({
      ...unprocessed,
      title: 'Full game',
      status: 'failed',
      failureReason: 'too_long',
    }),
  ];
  await app.stubRequests(LIBRARY_PATH, { items, photoMediaId: null });
  await openMediaScreen(app, getDemoAccount('student'));
  await expect(app.getText('Getting it ready')).toBeVisible();
  await capture('processing', { small: true });
});

test('first upload', async ({ app, capture }) => {
  await openMediaScreen(app, await createStudent());
  await expect(app.getText('Show what you do best')).toBeVisible();
  await capture('empty', { small: true });

  await app.press('Add media');
  await capture('source');
  const file = { name: 'mural.png', mimeType: 'image/png', buffer: Buffer.alloc(26 * 1024 * 1024) };
  await app.pickFile(() => app.press('Files'), file);
  await capture('too-big');
});

test('loading', async ({ app, capture }) => {
  await app.stallRequests(LIBRARY_PATH);
  await openMediaScreen(app, getDemoAccount('student'));
  await capture('loading');
});

test('error', async ({ app, capture }) => {
  await app.failRequests(LIBRARY_PATH);
  await openMediaScreen(app, getDemoAccount('student'));
  await expect(app.getText('That didn’t load')).toBeVisible();
  await capture('error');
});

test('offline', async ({ app, capture }) => {
  await openMediaScreen(app, getDemoAccount('creative'));
  await expect(app.getText('of 40 items')).toBeVisible();
  await app.setOnline(false);
  await expect(app.getText('Uploads and changes need a connection')).toBeVisible();
  await capture('offline');
  await app.press('Add media');
  await capture('add-offline');
});

for (const kind of ['video', 'audio'] as const) {
  test(`${kind} player`, async ({ app, capture, page }) => {
    await openViewer(app, getDemoAccount('creative'), kind);
    await waitForPlayback(page);
    await capture(`viewer-${kind}`, { small: true });
  });
}

test('image viewer', async ({ app, capture, page }) => {
  await openViewer(app, getDemoAccount('student'), 'image');
  await expect(page.getByRole('img', { name: 'Game day' })).toBeVisible();
  await capture('viewer-image');
});

test('viewer after an error', async ({ app, capture }) => {
  await app.failRequests(/\/stream$/);
  await openViewer(app, getDemoAccount('student'), 'image');
  await expect(app.getText('That didn’t open')).toBeVisible();
  await capture('viewer-error');
});

test('document viewer', async ({ app, capture }) => {
  await openViewer(app, getDemoAccount('creative'), 'document');
  await expect(app.getText('Open PDF')).toBeVisible();
  await capture('viewer-document', { small: true });
});
