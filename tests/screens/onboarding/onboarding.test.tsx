import { screen } from '@testing-library/react-native';

import { FakeApiError } from '@dev/fakeServer';
import { buildNewUser } from '@dev/fakeServer/routes/accounts';
import { buildRecruiter } from '@tests/support/factories/users';
import { fillField, press, selectOption } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

const ONBOARD_STAFF = 'POST /me/onboarding/staff';

async function renderRecruiterForm() {
  const app = await renderApp({ user: buildNewUser('dana@example.com') });
  app.server.stub(ONBOARD_STAFF, () => buildRecruiter({ status: 'pending' }));
  await press('Recruiter', 'radio');
  await press('Continue');
  return app;
}

async function submitRecruiterForm() {
  await fillField('Your name', 'Dana Okafor');
  await fillField('Organization', 'Lakeview College');
  await selectOption('Type', 'College or university');
  await fillField('Your title', 'Head coach');
  await fillField('Staff page', 'lakeview.example.edu/staff');
  await press('Send for verification');
}

describe('recruiter onboarding', () => {
  it('ends at the waiting notice', async () => {
    await renderRecruiterForm();

    await submitRecruiterForm();

    expect(await screen.findByText('We’re verifying your account')).toBeOnTheScreen();
  });

  it('adds the missing scheme to the staff page', async () => {
    const { server } = await renderRecruiterForm();

    await submitRecruiterForm();
    await screen.findByText('We’re verifying your account');

    expect(server.listRequests(ONBOARD_STAFF)[0].body).toMatchObject({
      staffUrl: 'https://lakeview.example.edu/staff',
    });
  });

  it('names a missing field and sends nothing', async () => {
    const { server } = await renderRecruiterForm();

    await press('Send for verification');

    expect(await screen.findByText('Enter your organization.')).toBeOnTheScreen();
    expect(server.listRequests(ONBOARD_STAFF)).toHaveLength(0);
  });

  it('shows the server’s field error beside the field', async () => {
    const { server } = await renderRecruiterForm();
    server.stub(ONBOARD_STAFF, () => {
      throw new FakeApiError(422, 'invalid_input', { fields: { staffUrl: 'url_parsing' } });
    });

    await submitRecruiterForm();

    expect(await screen.findByText('Check this and try again.')).toBeOnTheScreen();
  });

  it('asks before Back discards the draft', async () => {
    await renderRecruiterForm();
    await fillField('Your name', 'Dana');

    await press('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('the verification notice', () => {
  const rejection = { status: 'rejected', rejectionReason: 'The page does not list you.' } as const;

  it('gives the reason for a rejection', async () => {
    await renderApp({ user: buildRecruiter(rejection) });

    expect(await screen.findByText(rejection.rejectionReason)).toBeOnTheScreen();
  });

  it('returns to waiting after a resubmission', async () => {
    const { server } = await renderApp({ user: buildRecruiter(rejection) });
    server.stub('PUT /me/membership', () => buildRecruiter({ status: 'pending' }));

    await press('Update and resend');
    await fillField('Staff page', 'https://lakeview.example.edu/soccer/coaches');
    await press('Send for verification');

    expect(await screen.findByText('We’re verifying your account')).toBeOnTheScreen();
  });

  it('gives way to Discover once the recruiter is verified', async () => {
    const user = buildRecruiter({ status: 'pending' });
    const { server } = await renderApp({ user });
    await screen.findByText('We’re verifying your account');
    server.addUser({ ...buildRecruiter(), id: user.id });

    await press('Check again');

    expect(await screen.findByPlaceholderText('Search by name')).toBeOnTheScreen();
  });
});
