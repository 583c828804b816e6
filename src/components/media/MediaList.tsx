import { useState } from 'react';

import type { Limits, MediaLibrary, MediaResponse } from '@/api/generated';
import { ListCard } from '@/components/ui';
import { useSelectedStudent } from '@/contexts/SelectedStudentContext';
import { useCanChangeStudent } from '@/hooks/families/useCanChangeStudent';
import { useMediaMutations } from '@/hooks/media/useMediaMutations';
import { isShownAsFeatured } from '@/services/media/mediaOrder';
import type { Upload } from '@/services/media/uploadQueue';

import { FeaturedItemCard } from './FeaturedItemCard';
import { MediaItemRow } from './MediaItemRow';
import { MediaOptionsSheet } from './MediaOptionsSheet';
import { RenameMediaSheet } from './RenameMediaSheet';
import { UploadRow } from './UploadRow';

interface MediaListProps {
  library: MediaLibrary;
  /** The library's items without those that an upload is replacing. */
  items: MediaResponse[];
  uploads: Upload[];
  limits: Limits;
  onRetry: (item: MediaResponse) => void;
}

export function MediaList({ library, items, uploads, limits, onRetry }: MediaListProps) {
  const { updateMedia } = useMediaMutations(useSelectedStudent().profileId);
  const canChange = useCanChangeStudent();
  const [optionsItem, setOptionsItem] = useState<MediaResponse | null>(null);
  const [renamedItem, setRenamedItem] = useState<MediaResponse | null>(null);
  const showOptions = canChange ? setOptionsItem : undefined;
  const otherItems = items.filter((item) => !isShownAsFeatured(item));

  return (
    <>
      {items.filter(isShownAsFeatured).map((item) => (
        <FeaturedItemCard key={item.id} item={item} onShowOptions={showOptions} />
      ))}
      {uploads.length + otherItems.length > 0 && (
        <ListCard>
          {uploads.map((upload) => (
            <UploadRow key={upload.id} upload={upload} />
          ))}
          {otherItems.map((item) => (
            <MediaItemRow
              key={item.id}
              item={item}
              limits={limits}
              isProfilePhoto={item.id === library.photoMediaId}
              onShowOptions={showOptions}
              onRetry={canChange && item.status === 'failed' ? onRetry : undefined}
            />
          ))}
        </ListCard>
      )}
      {optionsItem && (
        <MediaOptionsSheet
          item={optionsItem}
          library={library}
          onRename={() => setRenamedItem(optionsItem)}
          onClose={() => setOptionsItem(null)}
        />
      )}
      {renamedItem && (
        <RenameMediaSheet
          initialTitle={renamedItem.title}
          onRename={(title) =>
            updateMedia.mutateAsync({ path: { media_id: renamedItem.id }, body: { title } })
          }
          onClose={() => setRenamedItem(null)}
        />
      )}
    </>
  );
}
