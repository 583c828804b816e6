import { memo, useState } from 'react';

import { GradientTile, IconButton, ProgressBar, Text, useConfirm } from '@/components/ui';
import { useUploadQueue } from '@/contexts/UploadQueueContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Upload } from '@/services/media/uploadQueue';
import { formatFileSize } from '@/utils/numbers';

import { describeUploadFailure } from './failureMessages';
import { FailureNotice } from './FailureNotice';
import { MEDIA_KINDS } from './mediaKinds';
import { MediaRowLayout, THUMBNAIL_CLASS_NAME } from './MediaRowLayout';
import { RenameMediaSheet } from './RenameMediaSheet';

/** A file that is still on the phone: waiting, being sent, or failed. */
export const UploadRow = memo(function UploadRow({ upload }: { upload: Upload }) {
  const queue = useUploadQueue();
  const confirm = useConfirm();
  const { icon, gradient } = MEDIA_KINDS[upload.kind];

  async function cancelUpload() {
    const isConfirmed = await confirm({
      title: 'Cancel this upload?',
      message: `“${upload.title}” won’t be added to the profile. The original stays on your phone.`,
      confirmLabel: 'Cancel upload',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) await queue.removeUpload(upload.id);
  }

  return (
    <MediaRowLayout
      title={upload.title}
      thumbnail={<GradientTile icon={icon} gradient={gradient} className={THUMBNAIL_CLASS_NAME} />}
      trailing={
        <IconButton
          icon="close"
          label={`Cancel ${upload.title}`}
          variant="plain"
          color="iconMuted"
          onPress={cancelUpload}
        />
      }
    >
      <UploadStatus upload={upload} />
    </MediaRowLayout>
  );
});

function UploadStatus({ upload }: { upload: Upload }) {
  const queue = useUploadQueue();
  const isOnline = useIsOnline();
  const [isRenaming, setIsRenaming] = useState(false);

  if (upload.failure && !isOnline) {
    return (
      <Text variant="caption" color="warning">
        You’re offline. It’s saved here, so retry when you’re back.
      </Text>
    );
  }
  if (upload.failure) {
    // The server would refuse the same title again.
    const needsNewTitle = upload.failure === 'contains_contact_details';
    return (
      <>
        <FailureNotice
          title={upload.title}
          message={describeUploadFailure(upload.failure)}
          onRetry={() => (needsNewTitle ? setIsRenaming(true) : queue.retryUpload(upload.id))}
        />
        {isRenaming && (
          <RenameMediaSheet
            initialTitle={upload.title}
            onRename={(title) => queue.retryUpload(upload.id, { title })}
            onClose={() => setIsRenaming(false)}
          />
        )}
      </>
    );
  }
  return (
    <>
      <ProgressBar
        percent={(upload.sentBytes / upload.sizeBytes) * 100}
        label={`Uploading ${upload.title}`}
      />
      <Text variant="caption" color="textMuted">
        {upload.status === 'waiting'
          ? 'Waiting to upload'
          : `${formatFileSize(upload.sentBytes)} of ${formatFileSize(upload.sizeBytes)}`}
      </Text>
    </>
  );
}
