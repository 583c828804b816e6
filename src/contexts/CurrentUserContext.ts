import { createContext } from 'react';

import type { Me } from '@/api/generated';
import { useRequiredContext } from '@/utils/useRequiredContext';

export const CurrentUserContext = createContext<Me | null>(null);

/** Returns the latest `GET /me`. Available on every screen behind the sign-in. */
export function useCurrentUser(): Me {
  return useRequiredContext(CurrentUserContext, 'CurrentUserContext');
}
