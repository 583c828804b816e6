import type { StaticScreenProps } from '@react-navigation/native';

import { ParentOnboarding } from '@/components/onboarding/ParentOnboarding';
import { StaffOnboarding } from '@/components/onboarding/StaffOnboarding';
import { StudentOnboarding } from '@/components/onboarding/StudentOnboarding';
import type { SignUpRole } from '@/utils/roles';

export function OnboardingScreen({ route }: StaticScreenProps<{ role: SignUpRole }>) {
  const { role } = route.params;
  if (role === 'student') return <StudentOnboarding />;
  if (role === 'parent') return <ParentOnboarding />;
  return <StaffOnboarding role={role} />;
}
