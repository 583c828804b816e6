import { useMutation } from '@tanstack/react-query';

import { startSignIn, verifySignIn, type EmailCode } from '@/api/generated';
import { useSession } from '@/contexts/SessionContext';

export function useSendSignInCode() {
  return useMutation({ mutationFn: (email: string) => startSignIn({ body: { email } }) });
}

export function useVerifySignInCode() {
  const { startSession } = useSession();
  return useMutation({
    async mutationFn(body: EmailCode) {
      const { data } = await verifySignIn({ body });
      await startSession(data);
    },
  });
}
