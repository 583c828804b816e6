import type { ProfileDetail } from '@/api/generated';
import { Banner } from '@/components/ui';
import { getFirstName } from '@/utils/text';

export const READ_ONLY_OFFLINE_MESSAGE = 'You’re offline. You can edit again when you reconnect.';

/** Renders nothing for someone who can edit. */
export function ViewOnlyBanner({ profile }: { profile: ProfileDetail }) {
  if (profile.canEdit) return null;
  const firstName = getFirstName(profile.sections.basics.displayName);
  return <Banner icon="eye" message={`You can view ${firstName}’s profile, but not edit it.`} />;
}
