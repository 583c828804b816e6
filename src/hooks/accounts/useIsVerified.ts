import { useCurrentUser } from '@/contexts/CurrentUserContext';

/** True for a recruiter or leader whose membership an admin has verified. */
export function useIsVerified(): boolean {
  return useCurrentUser().membership?.status === 'active';
}
