import { memo, useState, type ReactElement } from 'react';

import type { CommentResponse } from '@/api/generated';
import { ReportSheet } from '@/components/moderation/ReportSheet';
import { Card, IconButton, PagedList, SkeletonCard, SkeletonGroup } from '@/components/ui';
import { useCurrentUser } from '@/contexts/CurrentUserContext';
import { useComments } from '@/hooks/programs/useComments';

import { CommentItem } from './CommentItem';

interface CommentListProps {
  profileId: string;
  empty: ReactElement;
}

export function CommentList({ profileId, empty }: CommentListProps) {
  const comments = useComments(profileId);
  const [reportedId, setReportedId] = useState<string | null>(null);

  return (
    <>
      <PagedList
        query={comments}
        renderItem={({ item }) => <CommentCard comment={item} onReport={setReportedId} />}
        empty={empty}
        skeleton={
          <SkeletonGroup>
            <SkeletonCard />
            <SkeletonCard />
          </SkeletonGroup>
        }
      />
      {reportedId && (
        <ReportSheet
          isOpen
          onClose={() => setReportedId(null)}
          targetType="comment"
          targetId={reportedId}
        />
      )}
    </>
  );
}

interface CommentCardProps {
  comment: CommentResponse;
  onReport: (commentId: string) => void;
}

const CommentCard = memo(function CommentCard({ comment, onReport }: CommentCardProps) {
  const { id: userId } = useCurrentUser();
  const reportButton = (
    <IconButton
      icon="flag-outline"
      label="Report comment"
      variant="plain"
      color="iconMuted"
      onPress={() => onReport(comment.id)}
    />
  );

  return (
    <Card>
      <CommentItem comment={comment} accessory={comment.leaderId !== userId && reportButton} />
    </Card>
  );
});
