import { act, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { RESEND_DELAY_SECONDS } from '@/components/auth/CodeEntry';
import { getSignInCode } from '@dev/fakeServer/routes/accounts';
import { buildStudent } from '@tests/support/factories/users';
import { fillField, press } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const EMAIL = 'maya@example.com';

async function renderCodeScreen() {
  const app = await renderApp();
  await fillField('Email', EMAIL);
  await press('Email me a code');
  await screen.findByText('Check your email');
  const code = getSignInCode(app.server.state, EMAIL);
  return { ...app, code, wrongCode: code === '111111' ? '222222' : '111111' };
}

afterEach(() => jest.useRealTimers());

describe('Welcome', () => {
  it('explains an invalid email beside the field', async () => {
    await renderApp();

    await fillField('Email', 'maya@');
    await press('Email me a code');

    expect(await screen.findByText('That doesn’t look like an email address.')).toBeOnTheScreen();
  });

  it('trims and lower-cases the email', async () => {
    const { server } = await renderApp();

    await fillField('Email', '  Maya@Example.com ');
    await press('Email me a code');
    await screen.findByText('Check your email');

    expect(server.listRequests('POST /auth/start')[0].body).toEqual({ email: EMAIL });
  });

  it('keeps the email for a retry after a timeout', async () => {
    const { server } = await renderApp();
    server.stubTimeout('POST /auth/start');
    await fillField('Email', EMAIL);
    await press('Email me a code');
    await screen.findByText('That took too long. Please try again.');

    server.removeStub('POST /auth/start');
    await press('Email me a code');

    expect(await screen.findByText('Check your email')).toBeOnTheScreen();
  });
});

describe('the sign-in code', () => {
  it('leads a new user to the role choice', async () => {
    const { code } = await renderCodeScreen();

    await fillField('6-digit code', code);

    expect(await screen.findByText('Who are you?')).toBeOnTheScreen();
  });

  it('leads a returning user to their tabs', async () => {
    const { server, code } = await renderCodeScreen();
    server.addUser(buildStudent());

    await fillField('6-digit code', code);

    expect(await screen.findByTestId('tab-Home')).toBeOnTheScreen();
  });

  it('is read from pasted text', async () => {
    const { code } = await renderCodeScreen();
    jest.mocked(Clipboard.getStringAsync).mockResolvedValue(`${code} is your Marquee code`);

    await press('Paste');

    expect(await screen.findByText('Who are you?')).toBeOnTheScreen();
  });

  it('is cleared and explained when it is wrong', async () => {
    const { wrongCode } = await renderCodeScreen();

    await fillField('6-digit code', wrongCode);

    expect(await screen.findByText(/That code is wrong or has expired/)).toBeOnTheScreen();
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  it('explains a locked email', async () => {
    const { server, code } = await renderCodeScreen();
    server.stubError('POST /auth/verify', 429, 'email_locked');

    await fillField('6-digit code', code);

    expect(await screen.findByText(/Wait 15 minutes/)).toBeOnTheScreen();
  });

  it('can be submitted again after a timeout', async () => {
    const { server, code } = await renderCodeScreen();
    server.stubTimeout('POST /auth/verify');
    await fillField('6-digit code', code);
    await screen.findByText('That took too long. Please try again.');

    server.removeStub('POST /auth/verify');
    await press('Try again');

    expect(await screen.findByText('Who are you?')).toBeOnTheScreen();
  });

  it('can be resent once the countdown ends', async () => {
    jest.useFakeTimers();
    const { server } = await renderCodeScreen();
    expect(screen.queryByRole('button', { name: 'Resend code' })).toBeNull();

    await act(() => jest.advanceTimersByTimeAsync(RESEND_DELAY_SECONDS * 1000));
    await press('Resend code');
    await screen.findByText('We sent you a new code.');

    expect(server.listRequests('POST /auth/start')).toHaveLength(2);
  });
});
