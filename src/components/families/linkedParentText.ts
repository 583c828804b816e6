import type { Family, LinkedParent, ManagedStudent } from '@/api/generated';
import { getFirstName } from '@/utils/text';

/** What the student's age means for the family, in the words of either side. */
export function describeAgeRules(student: ManagedStudent, isParent: boolean) {
  const firstName = getFirstName(student.displayName);
  if (student.isUnder13) {
    return {
      title: 'Until 13, a parent decides',
      message: isParent
        ? `Only a parent can share ${firstName}’s profile, join a program or answer a recruiter.`
        : 'Only a parent can share your profile, join a program or answer a recruiter.',
    };
  }
  if (!student.hasAccount) {
    return {
      title: 'Parents manage this profile',
      message: `${firstName} hasn’t signed in yet, so linked parents read every message.`,
    };
  }
  if (student.isMinor) {
    return {
      title: 'Until 18, parents see messages',
      message: isParent
        ? `You read every conversation with recruiters. At 18, ${firstName} can remove a parent.`
        : 'Linked parents read your conversations with recruiters. At 18, you can remove a parent.',
    };
  }
  return {
    title: isParent ? `${firstName} is in charge now` : 'You’re in charge now',
    message: isParent
      ? `From 18, messages are private and ${firstName} chooses who stays linked.`
      : 'From 18, your messages are private and you choose who stays linked.',
  };
}

function describeLeaving(student: ManagedStudent, family: Family): string {
  const firstName = getFirstName(student.displayName);
  const otherParents = family.parents.filter(({ isCaller }) => !isCaller);
  const [successor] = otherParents;
  const dependsOnParent = student.isUnder13 || !student.hasAccount;

  if (dependsOnParent && !successor) {
    return `You’re ${firstName}’s only parent here. The profile turns private, its conversations close, and it’s deleted after 90 days unless another parent joins.`;
  }
  if (dependsOnParent && successor && !otherParents.some(({ canEdit }) => canEdit)) {
    return `You’ll lose access, and ${successor.displayName} will manage ${firstName}’s profile instead.`;
  }
  return 'You’ll lose access right away. You’d need a new invitation to come back.';
}

export function buildRemovalPrompt(parent: LinkedParent, student: ManagedStudent, family: Family) {
  if (parent.isCaller) {
    return {
      title: `Leave ${getFirstName(student.displayName)}’s profile?`,
      message: describeLeaving(student, family),
      confirmLabel: 'Leave',
      isDestructive: true,
    };
  }
  return {
    title: `Remove ${parent.displayName}?`,
    message: 'They’ll lose access to your profile and tasks. You can invite them again later.',
    confirmLabel: 'Remove',
    isDestructive: true,
  };
}
