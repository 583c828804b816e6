import { getProfile, updateBioSection } from '@/api/generated';
import { createStudent, getDemoAccount } from '@tests/support/realServer/accounts';

import { expect, test } from './fixtures';

const PROFILE_PATH = /^\/profiles\/[^/]+(\/view)?$/;

test('athlete', async ({ app, capture }) => {
  await app.open(getDemoAccount('student'));
  await app.openTab('Profile');
  await expect(app.getText('Academics')).toBeVisible();
  await capture('profile', { small: true });

  await app.press('Preview');
  await expect(app.getText('Coming up')).toBeVisible();
  await capture('preview-athlete', { small: true, tall: true });
  await app.press('Back');

  await app.press(/Basics/);
  await capture('basics', { tall: true });
  await app.press(/See all soccer tips/);
  await capture('tips', { small: true });
  await app.press('Got it');
  await app.press('Back');

  for (const section of ['Academics', 'Schedule', 'Bio', 'Visibility']) {
    await app.press(new RegExp(section));
    await capture(section.toLowerCase(), { small: true });
    await app.press('Back');
  }

  await app.press(/Media/);
  await app.press('Add link');
  await app.fillField('Title', 'Full match against Westlake');
  await app.fillField('Link', 'hudl.com/video/3/1024');
  await capture('film-link-new');
  await app.press('Close');
  await app.press('Discard');
  await capture('film-links');
  await app.press('Back');

  await app.press(/Stats/);
  await capture('stats');
  await app.press('Add stat');
  await capture('stat-new', { small: true });
});

test('creative', async ({ app, capture }) => {
  await app.open(getDemoAccount('creative'));
  await app.openTab('Profile');
  await app.press('Preview');
  await expect(app.getText('Coming up')).toBeVisible();
  await capture('preview-creative', { tall: true });
  await app.press('Back');

  await app.press(/Credits/);
  await capture('credits');
  await app.press(/Seymour/);
  await capture('credit-edit');
});

test('consent under 13', async ({ app, capture }) => {
  await app.open(getDemoAccount('parent'));
  await app.openTab('Profile');
  await app.press(/^Leo Torres$/, 'tab');
  await capture('profile-parent');
  await app.press(/Basics/);
  await app.press(/^Born /);
  await capture('birth-date-sheet');
  await app.press('Close');
  await app.navigate('Visibility');
  await app.press('Verified recruiters', 'radio');
  await capture('visibility-consent', { small: true });
});

test('new profile with a long name', async ({ app, capture }) => {
  await app.open(
    await createStudent({
      displayName: 'Maximiliana-Josephine Featherstonehaugh',
      track: 'creative',
      discipline: 'composition',
    }),
  );
  await expect(app.getText('2 of 8 done')).toBeVisible();
  await capture('completeness', { small: true });
  await app.openTab('Profile');
  await capture('profile-new', { small: true });
  await app.press('Preview');
  await capture('preview-new', { small: true });
  await app.press('Back');

  await app.press(/Awards/);
  await capture('awards-empty', { small: true });
  await app.setOnline(false);
  await capture('awards-offline');
  await app.setOnline(true);
  await app.press('Back');

  await app.press(/Basics/);
  await app.fillField('Grad year', '2099');
  await app.press(/^Save$/);
  await capture('basics-invalid');
});

test('sheets and pickers', async ({ app, capture }) => {
  await app.open(await createStudent());
  await app.press('Add Award');
  await capture('award-new');
  await app.press('Close');

  await app.navigate('ProfileSection', { section: 'schedule' });
  await app.press('Add event');
  await app.press(/^Save$/);
  await capture('event-new-invalid', { small: true });
  await app.press('Close');

  await app.navigate('ProfileSection', { section: 'basics' });
  await app.press(/^Other$/);
  await capture('position-new');
  await app.press('Close');
  await app.press(/^Sport or discipline/);
  await capture('discipline-picker', { small: true });
});

test('a conflicting save', async ({ app, capture }) => {
  const student = await createStudent();
  const path = { profile_id: student.profileId };
  await app.open(student);
  await app.press('Add Bio');
  await app.fillField('Your story', 'I play in goal and love penalty shootouts.');
  const { data: profile } = await getProfile({ client: student.client, path });
  const body = { bio: 'Written on another phone.', version: profile.sections.bio.version };
  await updateBioSection({ client: student.client, path, body });

  await app.press(/^Save$/);
  await expect(app.getText('Use theirs')).toBeVisible();
  await capture('bio-conflict', { small: true });
});

test('loading', async ({ app, capture }) => {
  await app.stallRequests(PROFILE_PATH);
  await app.open(getDemoAccount('student'));
  await app.openTab('Profile');
  await capture('profile-loading');
  await app.press('Preview');
  await capture('preview-loading');
  await app.navigate('ProfileSection', { section: 'basics' });
  await capture('section-loading');
});

test('error', async ({ app, capture }) => {
  await app.failRequests(PROFILE_PATH);
  await app.open(getDemoAccount('student'));
  await app.openTab('Profile');
  await expect(app.getText('Retry')).toBeVisible();
  await capture('profile-error');
});
