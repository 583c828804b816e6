import type { ComponentProps } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { ContactRequestResponse } from '@/api/generated';
import { Banner } from '@/components/ui';
import { useCurrentUser } from '@/contexts/CurrentUserContext';

import { getReadersText, isMinorWithoutParent, isThreadOpen } from './requestText';

/** Yields its space to the messages while the keyboard is open. */
function ThreadBanner(props: ComponentProps<typeof Banner>) {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return isKeyboardVisible ? null : <Banner icon="people" className="mx-gutter mb-3" {...props} />;
}

interface ThreadReadersProps {
  request: ContactRequestResponse;
  onInviteParent: () => void;
}

/** Names the parents who read the thread, or offers a minor who has none to invite one. */
export function ThreadReaders({ request, onInviteParent }: ThreadReadersProps) {
  const viewer = useCurrentUser();
  const readersText = getReadersText(request, viewer);
  if (readersText) return <ThreadBanner tone="success" message={readersText} />;

  if (!isThreadOpen(request) || !isMinorWithoutParent(request, viewer)) return null;
  return (
    <ThreadBanner
      tone="accent"
      message="A parent can join this conversation."
      actionLabel="Invite a parent"
      onAction={onInviteParent}
    />
  );
}
