import type { StaticScreenProps } from '@react-navigation/native';

import { IntroductionActions, IntroductionDraft } from '@/components/outreach/IntroductionDraft';
import { QueryState, Screen, SkeletonCard, SkeletonGroup } from '@/components/ui';
import { useSelectedStudent } from '@/contexts/SelectedStudentContext';
import { useIntroduction } from '@/hooks/outreach/useOutreachDocuments';

export function IntroductionScreen({ route }: StaticScreenProps<{ applicationId: string }>) {
  const { profileId } = useSelectedStudent();
  const query = useIntroduction(profileId, route.params.applicationId);

  return (
    <Screen
      header="back"
      title="Introduction"
      hasOfflineBanner={false}
      footer={query.data && <IntroductionActions introduction={query.data} />}
    >
      <QueryState
        query={query}
        offlineMessage="Connect to draft an introduction."
        skeleton={
          <SkeletonGroup>
            <SkeletonCard lineCount={2} />
            <SkeletonCard lineCount={10} />
          </SkeletonGroup>
        }
      >
        {(introduction) => <IntroductionDraft introduction={introduction} />}
      </QueryState>
    </Screen>
  );
}
