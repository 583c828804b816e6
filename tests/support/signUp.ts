import { screen } from '@testing-library/react-native';

import { fillField, press } from './interactions';
import { waitForSignInCode } from './realServer/signIn';
import { getTestServer } from './realServer/testServer';

/** Goes from Welcome to the role choice with a new `email`, on the real server. */
export async function signUpThroughUi(email: string): Promise<void> {
  await fillField('Email', email);
  await press('Email me a code');
  await fillField('6-digit code', await waitForSignInCode(getTestServer(), email));
  await screen.findByText('Who are you?');
}
