import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { ProfileDetail, Visibility } from '@/api/generated';
import { zVisibility } from '@/api/generated/zod.gen';
import { ViewOnlyBanner } from '@/components/families/ViewOnlyBanner';
import {
  Banner,
  Button,
  Card,
  CheckboxRow,
  ChoiceGroup,
  ErrorBanner,
  ListCard,
  ListRow,
  Screen,
  Text,
  useToast,
} from '@/components/ui';
import { useUpdateVisibility } from '@/hooks/profiles/useProfileMutations';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { playSuccessHaptic } from '@/utils/haptics';

import { READ_ONLY_OFFLINE_MESSAGE, VISIBILITY_LABELS } from './labels';

export const VISIBILITY_TITLE = 'Visibility';

export function VisibilityForm({ profile }: { profile: ProfileDetail }) {
  const navigation = useNavigation();
  const toast = useToast();
  const isOnline = useIsOnline();
  const updateVisibility = useUpdateVisibility();
  const [draft, setDraft] = useState<Visibility | null>(null);
  const [hasConsented, setHasConsented] = useState(false);

  const selected = draft ?? profile.visibility;
  const hasChanged = selected !== profile.visibility;
  const isReadOnly = !isOnline || !profile.canChangeVisibility;
  const consentText = hasChanged
    ? profile.consentTexts.find(({ visibility }) => visibility === selected)?.text
    : undefined;
  const needsConsent = Boolean(consentText) && !hasConsented;
  const { allowLeaving } = useUnsavedChangesGuard(hasChanged);

  function selectVisibility(visibility: Visibility) {
    setDraft(visibility);
    setHasConsented(false);
  }

  function saveVisibility() {
    updateVisibility.mutate(
      { path: { profile_id: profile.id }, body: { visibility: selected, consentText } },
      {
        onSuccess() {
          playSuccessHaptic();
          toast.showSuccess('Visibility saved');
          allowLeaving();
          navigation.goBack();
        },
      },
    );
  }

  const footer = (
    <>
      <ErrorBanner error={updateVisibility.error} />
      {needsConsent && (
        <Text variant="caption" color="textMuted" align="center">
          To save, agree to the parent consent.
        </Text>
      )}
      <Button
        label="Save"
        onPress={saveVisibility}
        isLoading={updateVisibility.isPending}
        isDisabled={isReadOnly || !hasChanged || needsConsent}
      />
    </>
  );

  return (
    <Screen
      header="back"
      title={VISIBILITY_TITLE}
      offlineMessage={READ_ONLY_OFFLINE_MESSAGE}
      footer={profile.canChangeVisibility ? footer : undefined}
    >
      <ViewOnlyBanner />
      {profile.canEdit && !profile.canChangeVisibility && (
        <Banner icon="people" message="Your parent chooses who can see your profile." />
      )}
      <ChoiceGroup
        label={`Who can see ${profile.sections.basics.displayName}?`}
        value={selected}
        onChange={selectVisibility}
        options={zVisibility.options.map((value) => {
          const { title, description, icon } = VISIBILITY_LABELS[value];
          // The current choice is never dimmed, since a reader came to see it.
          return { value, title, description, icon, isDisabled: isReadOnly && value !== selected };
        })}
      />
      {hasChanged && profile.visibility === 'recruiters' && (
        <Banner
          tone="warning"
          message="Conversations with recruiters will pause, and share links will stop working for good."
        />
      )}
      {consentText ? (
        <Card
          isFeatured
          title="Parent consent"
          subtitle="We keep a record of who agreed, and when."
        >
          <Text color="textMuted">{consentText}</Text>
          <CheckboxRow label="I agree" isChecked={hasConsented} onChange={setHasConsented} />
        </Card>
      ) : null}
      <ListCard title="Whatever you choose">
        <ListRow
          icon="eye-off"
          title="Personal details stay hidden"
          subtitle="Recruiters never see an email, a birth date or parents."
        />
        <ListRow
          icon="chatbubbles"
          title="You decide who to talk to"
          subtitle="A recruiter has to ask first, and sees event locations only after a yes."
        />
        <ListRow
          icon="phone-portrait"
          title="See what they see"
          onPress={() => navigation.navigate('ProfilePreview')}
        />
      </ListCard>
    </Screen>
  );
}
