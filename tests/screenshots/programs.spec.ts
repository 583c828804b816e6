import type { PreviewApp } from '@tests/e2e/support/PreviewApp';
import {
  createStudent,
  createVerifiedStaffMember,
  getBirthDate,
  getDemoAccount,
} from '@tests/support/realServer/accounts';
import { addToRoster } from '@tests/support/realServer/programs';

import { expect, test } from './fixtures';

const GRAD_YEAR = new Date().getFullYear() + 1;
const BIRTH_DATE = `4/2/${GRAD_YEAR - 18}`;
const ROSTER = [
  'Athlete First Name,Athlete Last Name,Athlete DOB,HS Grad Year,Sport,Allergies,Parent/Guardian Email,Athlete Email,Team',
  `José,Peña,${BIRTH_DATE},${GRAD_YEAR},Soccer,,rosa@example.com,jose@example.com,U17 Boys`,
  `Sam,Ortiz,${BIRTH_DATE},${GRAD_YEAR},Soccer,,,sam.ortiz@,U17 Boys`,
  `Lee,Carter,${BIRTH_DATE},${GRAD_YEAR},Tennis,,,lee@example.com,`,
  `Lee,Carter,${BIRTH_DATE},${GRAD_YEAR},Tennis,,,lee@example.com,`,
  `Ana,Peña,${getBirthDate(11)},${GRAD_YEAR + 5},Swim,,rosa@example.com,,`,
  `Noor,Haddad,${getBirthDate(11)},${GRAD_YEAR + 5},Voice,,,noor@example.com,`,
].join('\n');

function chooseFile(app: PreviewApp, buttonName: string, name: string, content: string) {
  return app.pickFile(() => app.press(buttonName), {
    name,
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}

test('roster', async ({ app, capture }) => {
  await app.open(getDemoAccount('leader'));
  await expect(app.getText('Amara Diallo')).toBeVisible();
  await capture('roster', { small: true, tall: true });
  await app.press(/need help/);
  await app.press('Sort options');
  await capture('roster-sort');
  await app.press(/^Last active/);
  await capture('roster-filtered');
  await app.press('Search students');
  await app.fillField('Search by name', 'zzz');
  await expect(app.getText('No students match')).toBeVisible();
  await capture('roster-no-match');
  await app.press('Roster options');
  await capture('roster-menu');
  await app.press(/^Program leaders/);
  await expect(app.getText('Club director')).toBeVisible();
  await capture('leaders');
  await app.press('Invite a leader');
  await capture('invite-leader');
});

test('student', async ({ app, capture }) => {
  await app.open(getDemoAccount('leader'));
  await app.press(/Chloe Nguyen/);
  await expect(app.getText('Tasks done')).toBeVisible();
  await capture('student-progress', { small: true });
  await app.press('Profile', 'tab');
  await capture('student-profile');
  await app.press('Comments', 'tab');
  await expect(app.getText(/Stop by after practice/)).toBeVisible();
  await capture('student-comments', { small: true });
  await app.press('Student options');
  await capture('student-options');
  await app.press(/^Change team/);
  await capture('student-team');
});

test('private student', async ({ app, capture }) => {
  await app.open(getDemoAccount('leader'));
  await app.press('Search students');
  await app.fillField('Search by name', 'Noah');
  await app.press(/Noah Kimura/);
  await expect(app.getText('This profile is private')).toBeVisible();
  await capture('student-private');
});

test('invitations', async ({ app, capture }) => {
  await app.open(getDemoAccount('leader'));
  await app.navigate('RosterInvitations');
  await expect(app.getText('Ava Sandoval')).toBeVisible();
  await capture('invitations', { small: true });
  await app.press(/Bounced/, 'tab');
  await app.press(/Grace Okonkwo/);
  await capture('invitation-menu');
  await app.press('Edit and resend');
  await capture('invitation-edit');
});

test('import', async ({ app, capture }) => {
  await app.open(await createVerifiedStaffMember('leader'));
  await expect(app.getText('Bring in your students')).toBeVisible();
  await capture('roster-empty');
  await app.openTab('Import');
  await capture('import', { small: true });
  await chooseFile(app, 'Choose a file', 'roster.xlsx', 'PK\x03\x04');
  await expect(app.getText('We can’t import this file')).toBeVisible();
  await capture('import-workbook');
  await chooseFile(app, 'Change file', 'empty.csv', 'Name,Email,Grade,Sport');
  await expect(app.getText('empty.csv')).toBeVisible();
  await capture('import-no-rows');
  await chooseFile(app, 'Change file', 'team.csv', 'Name,Email,Grade\nKim Vo,kim@example.com,10');
  await expect(app.getText('One more detail')).toBeVisible();
  await capture('import-missing-column');
  await chooseFile(app, 'Change file', 'spring-roster.csv', ROSTER);
  await expect(app.getText('Row 3 · Sam Ortiz')).toBeVisible();
  await capture('import-to-fix', { small: true });
  await app.press(/Row 3/);
  await capture('import-edit-row');
  await app.press('Close');
  await app.press('Ready', 'tab');
  await capture('import-ready');
  await app.press('Columns and defaults');
  await capture('import-columns');
  await app.press('Apply');
  await app.press('Send 3 invites');
  await expect(app.getText('3 invites on the way')).toBeVisible();
  await capture('import-sent');
});

test('long names', async ({ app, capture }) => {
  const organizationName = 'Saint Bartholomew’s Academy of the Performing Arts';
  const leader = await createVerifiedStaffMember('leader', { organizationName });
  await addToRoster(
    leader,
    await createStudent({ displayName: 'Maximiliana Featherstonehaugh-Okonkwo' }),
  );
  await app.open(leader);
  await expect(app.getText(/Maximiliana/)).toBeVisible();
  await capture('roster-long-names', { small: true });
});

test('roster loading', async ({ app, capture }) => {
  await app.stallRequests(/^\/roster/);
  await app.open(getDemoAccount('leader'));
  await capture('roster-loading');
  await app.setOnline(false);
  await capture('roster-offline');
});

test('roster error', async ({ app, capture }) => {
  await app.failRequests(/^\/roster/);
  await app.open(getDemoAccount('leader'));
  await expect(app.getText('That didn’t load')).toBeVisible();
  await capture('roster-error');
});

test('family', async ({ app, capture }) => {
  await app.open(getDemoAccount('parent'));
  await expect(app.getText('From your program')).toBeVisible();
  await capture('home-cards', { tall: true });
  await app.press('See all comments');
  await capture('comments');
  await app.navigate('LinkedPrograms');
  await expect(app.getText(/U17 Girls/)).toBeVisible();
  await capture('linked-programs', { small: true });
  await app.press('Enter an invitation code');
  await capture('join-code');
  await app.press('Back');
  await app.press(/Review invitation/);
  await expect(app.getText('Join program')).toBeVisible();
  await capture('join', { small: true, tall: true });
});

test('a family without a program', async ({ app, capture }) => {
  await app.open(await createStudent());
  await app.navigate('LinkedPrograms');
  await expect(app.getText('No programs yet')).toBeVisible();
  await capture('linked-programs-empty');
  await app.press('Enter an invitation code');
  await app.fillField('Invitation code', 'ABCDE-23456');
  await app.press('Continue');
  await expect(app.page.getByRole('alert').last()).toBeVisible();
  await capture('join-code-refused');
  await app.navigate('ProgramLink', { code: 'ABCDE-23456' });
  await expect(app.getText('This link no longer works')).toBeVisible();
  await capture('join-link-expired');
});
