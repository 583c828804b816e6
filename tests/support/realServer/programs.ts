import { acceptProgramInvitation, importRoster, listProgramInvitations } from '@/api/generated';

import { getBirthDate, type Account, type StudentAccount } from './accounts';

/** Returns a roster of 16-year-old soccer players, given as name and email. */
export function buildRosterCsv(students: [name: string, email: string][]): string {
  const details = `${new Date().getFullYear() + 1},Soccer,${getBirthDate(16)}`;
  const rows = students.map(([name, email]) => `${name},${email},${details}`);
  return ['Name,Email,Grad year,Sport,Birth date', ...rows].join('\n');
}

export async function inviteToRoster(leader: Account, student: StudentAccount): Promise<void> {
  const file = new File([buildRosterCsv([[student.displayName, student.email]])], 'roster.csv');
  await importRoster({ client: leader.client, body: { file } });
}

export async function addToRoster(leader: Account, student: StudentAccount): Promise<void> {
  await inviteToRoster(leader, student);
  const { client, profileId } = student;
  const { data: invitations } = await listProgramInvitations({ client });
  await acceptProgramInvitation({
    client,
    path: { invitation_id: invitations[0].id },
    body: { profileId },
  });
}
