import type { ReceivedFamilyInvitation } from '@/api/generated';

import type { Highlight } from './HighlightList';

export function describeInvitation(invitation: ReceivedFamilyInvitation): string {
  const { kind, studentFirstName, invitingParentName } = invitation;
  if (kind === 'student_claim') return `${invitingParentName} started a profile for you`;
  return invitingParentName
    ? `${invitingParentName} invited you to ${studentFirstName}’s profile`
    : `${studentFirstName} invited you as their parent`;
}

const CLAIM_HIGHLIGHTS: Highlight[] = [
  {
    icon: 'person',
    title: 'Pick up where they left off',
    description: 'Your profile, media and tasks are already here.',
  },
  {
    icon: 'eye',
    title: 'Choose who finds you',
    description: 'Stay private, or let verified recruiters see you.',
  },
  {
    icon: 'people',
    title: 'Your parent stays linked',
    description: 'They can help, and read your messages until you turn 18.',
  },
];

const MESSAGES_HIGHLIGHT: Highlight = {
  icon: 'chatbubbles',
  title: 'Read every conversation',
  description: 'Until they turn 18, you see all messages with recruiters.',
};

/** What accepting `invitation` lets the invitee do. */
export function listInvitationHighlights(invitation: ReceivedFamilyInvitation): Highlight[] {
  const { kind, canEdit, isUnder13, studentFirstName } = invitation;
  if (kind === 'student_claim') return CLAIM_HIGHLIGHTS;
  if (!canEdit) {
    const description = `See ${studentFirstName}’s profile and tasks. You can’t change them.`;
    return [{ icon: 'eye', title: 'Follow along', description }, MESSAGES_HIGHLIGHT];
  }
  return [
    {
      icon: 'create',
      title: 'Build the profile together',
      description: 'Add film, grades and awards, and keep tasks on track.',
    },
    {
      icon: 'shield-checkmark',
      title: isUnder13 ? 'You decide who sees it' : 'Help choose who sees it',
      description: isUnder13
        ? `Until ${studentFirstName} is 13, only a parent can share the profile or send a message.`
        : 'Keep it private, or open it to programs and verified recruiters.',
    },
    MESSAGES_HIGHLIGHT,
  ];
}
