import type { ErrorMessages } from './types';

export const familiesMessages = {
  adult_student_required: 'Only a student who is 18 or older can remove a parent.',
  already_in_family: 'That person is already linked to this profile.',
  family_invitation_email_mismatch:
    'This invitation went to a different email. Sign in with that one, or ask for a new invitation.',
  family_invitation_invalid:
    'We can’t find that invitation. It may have expired or been used, so ask for a new one.',
  family_invitation_limit_reached: 'That’s 10 invitations today, the limit. Try again tomorrow.',
  new_account_required:
    'This email already has a Marquee account. Ask your parent to invite a different one.',
  only_profile_manager:
    'Nobody else manages this profile. Invite another parent or the student before you leave.',
  own_email_invited: 'That’s your own email. Enter theirs.',
  parent_account_required:
    'Only a parent account can accept this. Ask for an invitation to a different email.',
  profile_not_claimable: 'This profile already has a sign-in, or the student isn’t 13 yet.',
  student_limit_reached: 'A parent account can have up to 20 students.',
} satisfies ErrorMessages;
