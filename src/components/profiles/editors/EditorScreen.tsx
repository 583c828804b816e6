import type { PropsWithChildren, ReactNode } from 'react';

import type { ProfileDetail, SectionName } from '@/api/generated';
import { ViewOnlyBanner } from '@/components/families/ViewOnlyBanner';
import { Screen } from '@/components/ui';

import { GuidedPromptCard } from '../GuidedPromptCard';
import { READ_ONLY_OFFLINE_MESSAGE } from '../labels';

interface EditorScreenProps extends PropsWithChildren {
  title: string;
  profile: ProfileDetail;
  section: SectionName;
  /** The section's main action. A view-only parent does not see it. */
  footer: ReactNode;
}

export function EditorScreen({ title, profile, section, footer, children }: EditorScreenProps) {
  return (
    <Screen
      header="back"
      title={title}
      offlineMessage={READ_ONLY_OFFLINE_MESSAGE}
      footer={profile.canEdit ? footer : undefined}
    >
      <ViewOnlyBanner />
      <GuidedPromptCard profileId={profile.id} section={section} />
      {children}
    </Screen>
  );
}
