import type { StaticScreenProps } from '@react-navigation/native';

import type { CompletenessItem } from '@/api/generated';
import { PendingScreen } from '@/components/profiles/PendingScreen';
import { SECTIONS, type EditableSectionName } from '@/components/profiles/sectionRegistry';
import { useSelectedStudent } from '@/contexts/SelectedStudentContext';
import { useCatalog } from '@/hooks/profiles/useCatalog';
import { useProfile } from '@/hooks/profiles/useProfile';

export type ProfileSectionParams = {
  section: EditableSectionName;
  focus?: CompletenessItem;
};

export function ProfileSectionScreen({ route }: StaticScreenProps<ProfileSectionParams>) {
  const { section, focus } = route.params;
  const { profileId } = useSelectedStudent();
  const profileQuery = useProfile(profileId);
  const catalogQuery = useCatalog();
  const { title, Editor } = SECTIONS[section];

  if (!profileQuery.data) return <PendingScreen title={title} query={profileQuery} />;
  if (!catalogQuery.data) return <PendingScreen title={title} query={catalogQuery} />;
  return (
    <Editor
      // A draft belongs to the student for whom it was started.
      key={profileId}
      title={title}
      profile={profileQuery.data}
      catalog={catalogQuery.data}
      focus={focus}
    />
  );
}
