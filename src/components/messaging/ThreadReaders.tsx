import { useState, type ComponentProps } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { ContactRequestResponse } from '@/api/generated';
import { InviteParentSheet } from '@/components/families/InviteParentSheet';
import { Banner } from '@/components/ui';
import { useCurrentUser } from '@/contexts/CurrentUserContext';

import { getReadersText } from './requestText';

/** Yields its space to the messages while the keyboard is open. */
function ThreadBanner(props: ComponentProps<typeof Banner>) {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return isKeyboardVisible ? null : <Banner icon="people" className="mx-gutter mb-3" {...props} />;
}

function ParentInviteOffer({ profileId }: { profileId: string }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ThreadBanner
        tone="accent"
        message="A parent can join this conversation."
        actionLabel="Invite a parent"
        onAction={() => setIsSheetOpen(true)}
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
    return <ThreadBanner tone="success" message={readersText} />;
  }

  const isOpen = request.status === 'accepted' && request.closedAt === null;
  const isMinorStudent = viewer.role === 'student' && viewer.students[0].isMinor;
  if (!isOpen || !isMinorStudent) return null;
  return <ParentInviteOffer profileId={request.student.profileId} />;
}
