import { PendingScreen } from '@/components/profiles/PendingScreen';
import { VISIBILITY_TITLE, VisibilityForm } from '@/components/profiles/VisibilityForm';
import { useSelectedStudent } from '@/contexts/SelectedStudentContext';
import { useProfile } from '@/hooks/profiles/useProfile';

export function VisibilityScreen() {
  const query = useProfile(useSelectedStudent().profileId);

  if (!query.data) return <PendingScreen title={VISIBILITY_TITLE} query={query} />;
  return <VisibilityForm key={query.data.id} profile={query.data} />;
}
