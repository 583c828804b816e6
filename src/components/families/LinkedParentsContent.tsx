import { useState } from 'react';

import type { Family, ManagedStudent } from '@/api/generated';
import { Banner, Button, Card, EmptyState, ListCard } from '@/components/ui';
import { useCurrentUser } from '@/contexts/CurrentUserContext';
import { getFirstName } from '@/utils/text';

import { BirthDateHelp } from './BirthDateHelp';
import { InviteParentSheet } from './InviteParentSheet';
import { InviteStudentSheet } from './InviteStudentSheet';
import { LinkedParentRow } from './LinkedParentRow';
import { describeAgeRules } from './linkedParentText';
import { SentInvitationList } from './SentInvitationList';

export function LinkedParentsContent({
  student,
  family,
}: {
  student: ManagedStudent;
  family: Family;
}) {
  const [openSheet, setOpenSheet] = useState<'parent' | 'student' | null>(null);
  const isParent = useCurrentUser().role === 'parent';
  const { parents, invitations, canInviteParent, canInviteStudent } = family;
  const firstName = getFirstName(student.displayName);
  const isEmpty = parents.length === 0 && invitations.length === 0;
  const isStudentInvited = invitations.some(({ kind }) => kind === 'student_claim');

  return (
    <>
      <Banner tone="success" icon="shield-checkmark" {...describeAgeRules(student, isParent)} />
      {isEmpty && (
        <EmptyState
          icon="people"
          title="No parent linked yet"
          message="A parent or guardian can help with your profile and keep deadlines in sight."
          actionLabel="Invite a parent"
          onAction={() => setOpenSheet('parent')}
        />
      )}
      {parents.length > 0 && (
        <ListCard title={isParent ? `${firstName}’s parents` : 'Your parents'}>
          {parents.map((parent) => (
            <LinkedParentRow
              key={parent.linkId}
              parent={parent}
              student={student}
              family={family}
            />
          ))}
        </ListCard>
      )}
      <SentInvitationList profileId={student.profileId} invitations={invitations} />
      {canInviteParent && !isEmpty && (
        <Button label="Invite a parent" icon="person-add" onPress={() => setOpenSheet('parent')} />
      )}
      {canInviteStudent && !isStudentInvited && (
        <Card
          title={`${firstName} can have their own sign-in`}
          subtitle="From 13, students can work on their profile from their own phone. You stay linked."
        >
          <Button
            label="Invite your student"
            variant="secondary"
            onPress={() => setOpenSheet('student')}
          />
        </Card>
      )}
      {!isParent && <BirthDateHelp profileId={student.profileId} />}
      <InviteParentSheet
        profileId={student.profileId}
        isOpen={openSheet === 'parent'}
        onClose={() => setOpenSheet(null)}
      />
      <InviteStudentSheet
        student={student}
        isOpen={openSheet === 'student'}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
