import { waitForSignInCode } from '@tests/support/realServer/signIn';
import { getTestServer } from '@tests/support/realServer/testServer';

import type { PreviewApp } from './PreviewApp';

/** Goes from Welcome to the onboarding form of the role named `roleLabel`, with a new `email`. */
export async function signUp(app: PreviewApp, email: string, roleLabel: string): Promise<void> {
  await app.fillField('Email', email);
  await app.press('Email me a code');
  await app.fillField('6-digit code', await waitForSignInCode(getTestServer(), email));
  await app.press(roleLabel, 'radio');
  await app.press('Continue');
}
