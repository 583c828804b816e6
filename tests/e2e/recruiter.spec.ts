import { updateVisibility } from '@/api/generated';
import { createStudent, createVerifiedStaffMember } from '@tests/support/realServer/accounts';

import { expect, test } from './support/fixtures';

test('a recruiter finds, follows and contacts a student', async ({ app }) => {
  const student = await createStudent({ visibility: 'recruiters', discipline: 'fencing' });
  await app.open(await createVerifiedStaffMember('recruiter'));

  await test.step('filter the search', async () => {
    await app.press('Filters');
    await app.selectOption('Sport or discipline', 'Fencing');
    await app.press(/^Show \d/);
    await app.fillField('Search by name', student.displayName);
    await expect(app.getText('1 student ·')).toBeVisible();
    await expect(app.getText(student.displayName)).toBeVisible();
    await app.expectNoAccessibilityViolations();
  });

  await test.step('follow the student and write a note', async () => {
    await app.press(new RegExp(`^${student.displayName}`));
    await app.press('Follow');
    await app.press(/^Add a note/);
    await app.fillField('Note', 'Fast on the attack');
    await app.press('Save note');
    await expect(app.getText('Note saved.')).toBeVisible();
  });

  await test.step('request contact', async () => {
    await app.press('Request contact');
    await app.fillField('Your message', 'Could we talk about our spring camp?');
    await app.press('Send request');
    await expect(app.getText(/^Request sent$/)).toBeVisible();
  });

  await test.step('find the student under Following', async () => {
    await app.press('Back');
    await expect(app.getText('Viewed')).toBeVisible();
    await app.openTab('Saved');
    await app.press('Following', 'tab');
    await expect(app.getText('Fast on the attack')).toBeVisible();
    await app.expectNoAccessibilityViolations();
  });
});

test('Discover keeps its scroll position during a visit to a profile', async ({ app, page }) => {
  await app.open(await createVerifiedStaffMember('recruiter'));
  const cards = page.getByRole('button', { name: /· Class \d{4}/ });
  const name = await cards.nth(4).getAttribute('aria-label');
  const card = page.getByRole('button', { name: new RegExp(`^${name?.split(' · ')[0]} ·`) });

  await card.click();
  await app.press('Back');

  await expect(card).toBeInViewport({ ratio: 0.9 });
});

test('Discover drops a hidden profile without moving the visible cards', async ({ app, page }) => {
  const { client, profileId, displayName } = await createStudent({ visibility: 'recruiters' });
  await app.open(await createVerifiedStaffMember('recruiter'));
  await expect(app.getText(displayName)).toBeVisible();
  const visibleCard = page.getByRole('button', { name: /^Sofia Lindqvist/ });
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 100);
    await expect(visibleCard).toBeInViewport({ ratio: 1, timeout: 250 });
    await expect(page.getByText(displayName)).not.toBeInViewport({ timeout: 250 });
  }).toPass({ intervals: [0] });
  const expectedTop = (await visibleCard.boundingBox())?.y ?? 0;

  await app.openTab('Settings');
  const body = { visibility: 'private' } as const;
  await updateVisibility({ client, path: { profile_id: profileId }, body });
  await Promise.all([page.waitForResponse(/\/discover\?/), app.openTab('Discover')]);

  await expect(page.getByText(displayName)).toHaveCount(0);
  await expect.poll(async () => (await visibleCard.boundingBox())?.y).toBeCloseTo(expectedTop, -1);
});
