import { MediaEditor } from '@/components/media/MediaEditor';
import { PendingScreen } from '@/components/profiles/PendingScreen';
import { Skeleton, SkeletonCard, SkeletonGroup } from '@/components/ui';
import { useSelectedStudent } from '@/contexts/SelectedStudentContext';
import { useMediaLibrary } from '@/hooks/media/useMediaLibrary';
import { useCatalog } from '@/hooks/profiles/useCatalog';

export function MediaScreen() {
  const { profileId, canEdit } = useSelectedStudent();
  const libraryQuery = useMediaLibrary(profileId);
  const catalogQuery = useCatalog();

  if (libraryQuery.data && catalogQuery.data) {
    return (
      <MediaEditor
        key={profileId}
        profileId={profileId}
        canEdit={canEdit}
        library={libraryQuery.data}
        limits={catalogQuery.data.limits}
        onRefresh={libraryQuery.refetch}
      />
    );
  }

  return (
    <PendingScreen
      title="Media"
      query={libraryQuery.data ? catalogQuery : libraryQuery}
      skeleton={<MediaSkeleton />}
      offlineMessage="Media and uploads need a connection."
    />
  );
}

function MediaSkeleton() {
  return (
    <SkeletonGroup>
      <SkeletonCard lineCount={2} />
      <Skeleton className="aspect-video w-full rounded-card" />
      <SkeletonCard lineCount={4} />
    </SkeletonGroup>
  );
}
