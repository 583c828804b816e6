import type { StaticScreenProps } from '@react-navigation/native';

import { CodeEntry } from '@/components/auth/CodeEntry';
import { Screen } from '@/components/ui';
import { useSendSignInCode, useVerifySignInCode } from '@/hooks/auth/useSignIn';

export function SignInCodeScreen({ route }: StaticScreenProps<{ email: string }>) {
  const { email } = route.params;
  const sendCode = useSendSignInCode();
  const verifyCode = useVerifySignInCode();

  return (
    <Screen header="back" title="Sign in" hasOfflineBanner={false}>
      <CodeEntry
        email={email}
        onVerify={(code) => verifyCode.mutateAsync({ email, code })}
        onResend={() => sendCode.mutateAsync(email)}
      />
    </Screen>
  );
}
