import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { SetupMenuButton } from '@/components/accounts/SetupMenuButton';
import { FamilyInvitationsCard } from '@/components/families/FamilyInvitationsCard';
import { Button, ChoiceGroup, Screen, Text, type ChoiceOption } from '@/components/ui';
import { roleLabels, type SignUpRole } from '@/utils/roles';

const ROLE_OPTIONS: ChoiceOption<SignUpRole>[] = [
  {
    value: 'student',
    title: roleLabels.student,
    description: 'Build your athlete or creative profile and follow your plan.',
    icon: 'sparkles',
  },
  {
    value: 'parent',
    title: roleLabels.parent,
    description: 'Create or help manage your student’s profile.',
    icon: 'heart',
  },
  {
    value: 'recruiter',
    title: roleLabels.recruiter,
    description: 'Find students for your college team, cast or company.',
    icon: 'search',
  },
  {
    value: 'leader',
    title: roleLabels.leader,
    description: 'Guide a school, district or club roster.',
    icon: 'people',
  },
];

export function RoleChoiceScreen() {
  const navigation = useNavigation();
  const [role, setRole] = useState<SignUpRole | null>(null);

  return (
    <Screen
      eyebrow="Welcome to Marquee"
      title="Who are you?"
      headerRight={<SetupMenuButton />}
      footer={
        <Button
          label="Continue"
          isDisabled={role === null}
          onPress={() => role && navigation.navigate('Onboarding', { role })}
        />
      }
    >
      <FamilyInvitationsCard />
      <Text color="textMuted">Pick the one that fits. An account keeps its role.</Text>
      <ChoiceGroup
        label="Your role"
        isLabelHidden
        options={ROLE_OPTIONS}
        value={role}
        onChange={setRole}
      />
      <Button
        label="I have an invitation code"
        variant="text"
        onPress={() => navigation.navigate('AcceptInvitation')}
      />
    </Screen>
  );
}
