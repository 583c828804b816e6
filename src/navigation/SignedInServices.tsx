import type { PropsWithChildren } from 'react';

import { FamilySync } from '@/components/families/FamilySync';
import { LiveQuerySync } from '@/components/messaging/LiveQuerySync';
import { TrackerSync } from '@/components/tracker/TrackerSync';
import { useCurrentUser } from '@/contexts/CurrentUserContext';
import { LiveUpdatesProvider } from '@/contexts/LiveUpdatesContext';
import { MessageOutboxProvider } from '@/contexts/MessageOutboxContext';
import { TaskQueueProvider } from '@/contexts/TaskQueueContext';
import { UploadQueueProvider } from '@/contexts/UploadQueueContext';
import { useTimeZoneSync } from '@/hooks/accounts/useTimeZoneSync';
import { isFamilyRole } from '@/utils/roles';

/** The work that runs behind every screen once the user has finished setting up. */
export function SignedInServices({ children }: PropsWithChildren) {
  const { role } = useCurrentUser();
  useTimeZoneSync();

  return (
    <LiveUpdatesProvider>
      <TaskQueueProvider>
        <UploadQueueProvider>
          <MessageOutboxProvider>{children}</MessageOutboxProvider>
          <LiveQuerySync />
          {isFamilyRole(role) && <TrackerSync />}
          {isFamilyRole(role) && <FamilySync />}
        </UploadQueueProvider>
      </TaskQueueProvider>
    </LiveUpdatesProvider>
  );
}
