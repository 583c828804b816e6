import type { Dispatch, SetStateAction } from 'react';

import { zNewComment } from '@/api/generated/zod.gen';
import { Composer } from '@/components/messaging/Composer';
import { ErrorBanner } from '@/components/ui';
import { usePostComment } from '@/hooks/programs/useComments';

interface CommentComposerProps {
  profileId: string;
  /** Held by the screen, so that a draft survives a look at the other segments. */
  draft: string;
  onChangeDraft: Dispatch<SetStateAction<string>>;
}

export function CommentComposer({ profileId, draft, onChangeDraft }: CommentComposerProps) {
  const postComment = usePostComment(profileId, {
    // Text that was typed while the comment was being sent stays in the field.
    onPosted: (body) => onChangeDraft((text) => text.replace(body, '').trimStart()),
  });

  return (
    <>
      <ErrorBanner error={postComment.error} />
      <Composer
        label="Comment"
        sendLabel="Send comment"
        value={draft}
        onChangeText={onChangeDraft}
        maxLength={zNewComment.shape.body.maxLength ?? Infinity}
        isSending={postComment.isPending}
        onSend={(body) => postComment.mutate(body)}
      />
    </>
  );
}
