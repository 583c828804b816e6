import type { ContactRequestResponse } from '@/api/generated';
import { Banner } from '@/components/ui';
import { useCurrentUser } from '@/contexts/CurrentUserContext';

import { AnswerButtons } from './AnswerButtons';
import { MessageComposer } from './MessageComposer';
import { getRestrictionText, isAwaitingAnswer } from './requestText';

/** The viewer's next step: answer, write, or learn why neither is possible. */
export function ThreadFooter({ request }: { request: ContactRequestResponse }) {
  const viewer = useCurrentUser();
  const restrictionText = getRestrictionText(request, viewer);
  const needsAnswer = isAwaitingAnswer(request, viewer);

  if (!restrictionText && !needsAnswer) return <MessageComposer requestId={request.id} />;
  return (
    <>
      {restrictionText && <Banner message={restrictionText} />}
      {needsAnswer && <AnswerButtons request={request} />}
    </>
  );
}
