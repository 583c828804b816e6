import type { Limits, MediaLibrary } from '@/api/generated';
import { ViewOnlyBanner } from '@/components/families/ViewOnlyBanner';
import { FilmLinksCard } from '@/components/profiles/FilmLinksCard';
import { GuidedPromptCard } from '@/components/profiles/GuidedPromptCard';
import { Card, EmptyState, IconButton, Screen, Text } from '@/components/ui';
import { useAddMedia } from '@/hooks/media/useAddMedia';
import { useUploads } from '@/hooks/media/useUploads';

import { AddMediaSheets } from './AddMediaSheets';
import { MediaList } from './MediaList';

interface MediaEditorProps {
  profileId: string;
  canEdit: boolean;
  library: MediaLibrary;
  limits: Limits;
  onRefresh: () => unknown;
}

export function MediaEditor({ profileId, canEdit, library, limits, onRefresh }: MediaEditorProps) {
  const uploads = useUploads(profileId, library.items);
  const items = library.items.filter((item) => !uploads.some(({ id }) => id === item.id));
  const itemCount = uploads.length + items.length;
  const addMedia = useAddMedia(profileId, limits, itemCount);
  const hasFeaturedItem = [...uploads, ...items].some(
    ({ featured, status }) => featured && status !== 'failed',
  );

  return (
    <Screen
      title="Media"
      header="back"
      headerRight={
        canEdit && (
          <IconButton
            icon="add"
            label="Add media"
            variant="accent"
            onPress={() => addMedia.start()}
          />
        )
      }
      offlineMessage="You’re offline. Uploads and changes need a connection."
      onRefresh={onRefresh}
    >
      <ViewOnlyBanner />
      <GuidedPromptCard profileId={profileId} section="media" />
      {itemCount === 0 ? (
        <Card>
          <EmptyState
            isCompact
            icon="videocam"
            title={canEdit ? 'Show what you do best' : 'No media yet'}
            message="Video, recordings, images and PDFs go here. It’s the first thing recruiters look at."
            actionLabel={canEdit ? 'Add your first item' : undefined}
            onAction={() => addMedia.start()}
          />
        </Card>
      ) : (
        <>
          <MediaList
            library={library}
            items={items}
            uploads={uploads}
            limits={limits}
            onRetry={addMedia.start}
          />
          <Text variant="caption" color="textMuted" align="center">
            {itemCount} of {limits.mediaItemCount} items
          </Text>
        </>
      )}
      <FilmLinksCard profileId={profileId} />
      <AddMediaSheets flow={addMedia} limits={limits} hasFeaturedItem={hasFeaturedItem} />
    </Screen>
  );
}
