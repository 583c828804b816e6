import { useNavigation } from '@react-navigation/native';

import { Card, getPagedItems, TextLink, useToast } from '@/components/ui';
import { useLiveEvent } from '@/hooks/messaging/useLiveEvent';
import { useComments } from '@/hooks/programs/useComments';

import { CommentItem } from './CommentItem';

const PREVIEW_LINE_COUNT = 4;

/** The newest leader comment. Renders nothing when there is none. */
export function LeaderCommentsCard({ profileId }: { profileId: string }) {
  const navigation = useNavigation();
  const toast = useToast();
  const newestComment = getPagedItems(useComments(profileId).data).at(0);
  // The card is often below the fold or on another tab.
  useLiveEvent('comment', (changedProfileId) => {
    if (changedProfileId === profileId) toast.showInfo('Your program left a comment on Home.');
  });
  if (!newestComment) return null;

  return (
    <Card
      title="From your program"
      accessory={
        <TextLink
          label="See all"
          accessibilityLabel="See all comments"
          onPress={() => navigation.navigate('LeaderComments')}
        />
      }
    >
      <CommentItem comment={newestComment} maxLineCount={PREVIEW_LINE_COUNT} />
    </Card>
  );
}
