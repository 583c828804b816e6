import { fireEvent, screen } from '@testing-library/react-native';

import { updateAcademicsSection, updateVisibility } from '@/api/generated';
import { fillField, press, waitUntilGone } from '@tests/support/interactions';
import {
  createPendingStaffMember,
  createStudent,
  createVerifiedStaffMember,
} from '@tests/support/realServer/accounts';
import { renderRealApp } from '@tests/support/renderRealApp';

// The check is stated for the class of 2028, which onboarding accepts only until that year ends.
const GRAD_YEAR = Math.max(2028, new Date().getFullYear());

describe('check 7: unverified recruiter', () => {
  it('sees a waiting notice and no results', async () => {
    const student = await createStudent({ visibility: 'recruiters' });

    await renderRealApp({ account: await createPendingStaffMember('recruiter') });

    expect(await screen.findByText('We’re verifying your account')).toBeOnTheScreen();
    expect(screen.queryByText(student.displayName)).toBeNull();
  });
});

describe('check 8: filtered search', () => {
  async function searchForStudentWithGpa(gpa: number, minGpaLabel: string) {
    const student = await createStudent({ visibility: 'recruiters', gradYear: GRAD_YEAR });
    await updateAcademicsSection({
      client: student.client,
      path: { profile_id: student.profileId },
      body: { version: 0, gpa, testScores: [] },
    });
    await renderRealApp({ account: await createVerifiedStaffMember('recruiter') });

    await fillField('Search by name', student.displayName);
    await screen.findByText('1 student ·');
    await press('Filters');
    for (const field of ['From class', 'To class']) {
      await press(field);
      fireEvent.press(await screen.findByLabelText(String(GRAD_YEAR)));
    }
    await press(minGpaLabel);
    await press(/^Show /);
    await screen.findByRole('button', { name: `Remove GPA ${minGpaLabel}` });
    return student;
  }

  it('lists a GPA of 3.6 under a minimum of 3.5', async () => {
    const student = await searchForStudentWithGpa(3.6, '3.5+');

    expect(await screen.findByText(student.displayName)).toBeOnTheScreen();
  });

  it('leaves out a GPA of 3.6 under a minimum of 3.8', async () => {
    const student = await searchForStudentWithGpa(3.6, '3.8+');

    expect(await screen.findByText('No students match')).toBeOnTheScreen();
    expect(screen.queryByText(student.displayName)).toBeNull();
  });
});

it('takes an open profile off the screen when the student makes it private', async () => {
  const student = await createStudent({ visibility: 'recruiters' });
  await renderRealApp({ account: await createVerifiedStaffMember('recruiter') });
  await press(`Save ${student.displayName}`);
  await press(new RegExp(`^${student.displayName}`));
  await screen.findByRole('button', { name: 'Remove from Saved' });

  await updateVisibility({
    client: student.client,
    path: { profile_id: student.profileId },
    body: { visibility: 'private' },
  });

  expect(await screen.findByText('This profile isn’t available')).toBeOnTheScreen();
  await press('Go back');
  await waitUntilGone(student.displayName);
});
