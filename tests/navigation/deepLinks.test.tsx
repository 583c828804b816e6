import { screen, waitFor } from '@testing-library/react-native';

import { resolveLink } from '@/navigation/deepLinks';
import { navigationRef } from '@/navigation/navigationRef';
import { getSignInCode } from '@dev/fakeServer/routes/accounts';
import { buildRecruiter, buildStudent } from '@tests/support/factories/users';
import { fillField, press } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

describe('resolveLink', () => {
  it.each([
    'marquee://invitations/AB12',
    'https://marquee.example.com/invitations/AB12',
    'exp://192.168.1.5:8081/--/invitations/AB12',
  ])('resolves %s', (url) => {
    expect(resolveLink(url)).toEqual({ name: 'InvitationLink', params: { code: 'AB12' } });
  });

  it.each(['marquee://', 'marquee://unknown/path', 'marquee://invitations/%E0%A4%A'])(
    'ignores %s',
    (url) => {
      expect(resolveLink(url)).toBeNull();
    },
  );
});

it('opens the linked tab', async () => {
  const app = await renderApp({ user: buildStudent() });

  app.openLink('marquee://inbox');

  await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('Inbox'));
});

it('keeps a link until the user has signed in', async () => {
  const user = buildStudent();
  const app = await renderApp();
  app.server.addUser(user);
  app.openLink('marquee://tracker');

  await fillField('Email', user.email);
  await press('Email me a code');
  await screen.findByText('Check your email');
  await fillField('6-digit code', getSignInCode(app.server.state, user.email));

  await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('Tracker'));
});

it('explains a link that the user’s role cannot open', async () => {
  const app = await renderApp({ user: buildRecruiter() });

  app.openLink('marquee://join/AB12');

  expect(await screen.findByText(/That link is for another account/)).toBeOnTheScreen();
});
