import { useNavigation } from '@react-navigation/native';

import type { MediaResponse } from '@/api/generated';
import { formatItemDuration, getOpenLabel, MEDIA_KINDS } from '@/components/media/mediaKinds';
import { MediaPoster } from '@/components/media/MediaPoster';
import { IconButton, ListCard, ListRow } from '@/components/ui';
import { useRemoveReportedMedia } from '@/hooks/moderation/useAdminActions';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { joinDetails } from '@/utils/text';

interface ReportedMediaCardProps {
  reportId: string;
  items: MediaResponse[];
}

export function ReportedMediaCard({ reportId, items }: ReportedMediaCardProps) {
  if (items.length === 0) return null;
  return (
    <ListCard title="Media" subtitle="Visible to you only while this report is open">
      {items.map((item) => (
        <ReportedMediaRow key={item.id} reportId={reportId} item={item} />
      ))}
    </ListCard>
  );
}

function ReportedMediaRow({ reportId, item }: { reportId: string; item: MediaResponse }) {
  const navigation = useNavigation();
  const removeMedia = useRemoveReportedMedia();
  const runConfirmedAction = useConfirmedAction();

  function confirmRemoval() {
    void runConfirmedAction({
      prompt: {
        title: `Delete “${item.title}”?`,
        message: 'It’s removed from the student’s profile for good.',
        confirmLabel: 'Delete',
        isDestructive: true,
      },
      perform: () => removeMedia.mutateAsync({ path: { report_id: reportId, media_id: item.id } }),
      successMessage: 'Deleted',
    });
  }

  return (
    <ListRow
      leading={<MediaPoster item={item} className="h-12 w-12 rounded-input" />}
      title={item.title}
      subtitle={joinDetails(MEDIA_KINDS[item.kind].label, formatItemDuration(item))}
      accessibilityLabel={getOpenLabel(item)}
      onPress={() => navigation.navigate('ReportedMedia', { item })}
      trailing={
        <IconButton
          icon="trash-outline"
          label={`Delete ${item.title}`}
          variant="plain"
          color="danger"
          isLoading={removeMedia.isPending}
          onPress={confirmRemoval}
        />
      }
    />
  );
}
