import { useState } from 'react';

import type { ContactRequestResponse } from '@/api/generated';
import { InviteParentSheet } from '@/components/families/InviteParentSheet';
import { Banner } from '@/components/ui';
import { useCurrentUser } from '@/contexts/CurrentUserContext';

import { getReadersText } from './requestText';

const BANNER_CLASS_NAME = 'mx-gutter mb-3';

function ParentInviteOffer({ profileId }: { profileId: string }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Banner
        icon="people"
        tone="accent"
        message="Talking with a recruiter is a big step. A parent can read along."
        actionLabel="Invite a parent"
        onAction={() => setIsSheetOpen(true)}
        className={BANNER_CLASS_NAME}
      />
      <InviteParentSheet
        profileId={profileId}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

/** Names the parents who read the thread, or offers a minor who has none to invite one. */
export function ThreadReaders({ request }: { request: ContactRequestResponse }) {
  const viewer = useCurrentUser();
  const readersText = getReadersText(request, viewer);
  if (readersText) {
    return (
      <Banner icon="people" tone="success" message={readersText} className={BANNER_CLASS_NAME} />
    );
  }

  const isOpen = request.status === 'accepted' && request.closedAt === null;
  const isMinorStudent = viewer.role === 'student' && viewer.students[0].isMinor;
  if (!isOpen || !isMinorStudent) return null;
  return <ParentInviteOffer profileId={request.student.profileId} />;
}
