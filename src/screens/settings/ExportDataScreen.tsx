import type { Me } from '@/api/generated';
import { ExportCard, type ExportSubject } from '@/components/settings/ExportCard';
import { Banner, QueryState, Screen, SkeletonCard, SkeletonGroup, Text } from '@/components/ui';
import { useCurrentUser } from '@/contexts/CurrentUserContext';
import { useExports } from '@/hooks/accounts/useExports';
import { getFirstName } from '@/utils/text';

const PROFILE_CONTENTS = 'Profile, media, tasks, applications and conversations';

function listExportSubjects({ role, students }: Me): ExportSubject[] {
  const profileSubjects = students
    .filter((student) => student.canExportOrDelete)
    .map(({ profileId, displayName }) => ({
      profileId,
      title: role === 'student' ? 'Your data' : `${getFirstName(displayName)}’s profile`,
      contents: PROFILE_CONTENTS,
    }));
  if (role === 'student') return profileSubjects;

  const accountSubject = {
    profileId: null,
    title: 'Your account',
    contents: 'Account details and everything you have written',
  };
  return [accountSubject, ...profileSubjects];
}

export function ExportDataScreen() {
  const subjects = listExportSubjects(useCurrentUser());
  const query = useExports();

  return (
    <Screen
      header="back"
      title="Export data"
      onRefresh={query.refetch}
      hasOfflineBanner={query.data !== undefined}
    >
      <QueryState
        query={query}
        offlineMessage="Connect to prepare or download an export."
        skeleton={
          <SkeletonGroup>
            <SkeletonCard />
          </SkeletonGroup>
        }
      >
        {({ items }) => (
          <>
            <Text color="textMuted">Get a copy of what Marquee keeps, packed as one ZIP file.</Text>
            {subjects.map((subject) => (
              <ExportCard
                key={subject.profileId}
                subject={subject}
                latestExport={items.find(({ profileId }) => profileId === subject.profileId)}
              />
            ))}
            <Banner
              icon="lock-closed"
              message="An export holds personal details. Keep it somewhere only you can open."
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
