import { randomUUID } from 'node:crypto';

import { saveApplication } from '@/api/generated';
import { createStudent } from '@tests/support/realServer/accounts';
import { createLinkedParent } from '@tests/support/realServer/families';

import { expect, test } from './fixtures';

test('view-only parent', async ({ app, capture }) => {
  const student = await createStudent({ displayName: 'Maximiliana Featherstonehaugh' });
  await saveApplication({
    client: student.client,
    path: { profile_id: student.profileId, application_id: randomUUID() },
    body: {
      schoolName: 'Harbor College',
      status: 'contacted',
      contactName: 'Coach Brandt',
      contactEmail: 'brandt@example.com',
      notes: '',
    },
  });
  await app.open(await createLinkedParent(student, { canEdit: false }));
  await expect(app.getText('Up next')).toBeVisible();
  await capture('home', { small: true });

  await app.press(/^Write your bio/);
  await capture('task');
  await app.press('Back');

  await app.openTab('Profile');
  await capture('profile');
  for (const section of ['Basics', 'Awards', 'Media', 'Visibility']) {
    await app.press(new RegExp(section));
    await capture(section.toLowerCase());
    await app.press('Back');
  }

  await app.openTab('Tracker');
  await capture('tracker');
  await app.press('Applications', 'tab');
  await capture('applications');
  await app.press(/^Harbor College/);
  await capture('application');

  await app.navigate('LinkedParents');
  await app.press('Options for Pat Morgan');
  await capture('parent-options');
  await app.press('Leave this profile');
  await capture('leave-dialog');
});
