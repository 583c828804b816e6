import { useState } from 'react';
import { Pressable, View } from 'react-native';

import type { SectionName } from '@/api/generated';
import { Button, Icon, Sheet, Text } from '@/components/ui';
import { useProfile } from '@/hooks/profiles/useProfile';

interface GuidedPromptCardProps {
  profileId: string;
  section: SectionName;
}

/** A section's lead tip. It opens a sheet with all the tips and an example for the discipline. */
export function GuidedPromptCard({ profileId, section }: GuidedPromptCardProps) {
  const [isOpen, setIsOpen] = useState(false);
  const { data: profile } = useProfile(profileId);
  const prompt = profile?.prompts.find((candidate) => candidate.section === section);
  if (!profile || !prompt) return null;

  const isOtherDiscipline = profile.sections.basics.discipline.startsWith('other_');
  const topic = isOtherDiscipline ? 'tips' : `${profile.disciplineLabel.toLowerCase()} tips`;
  const close = () => setIsOpen(false);

  return (
    <>
      <Pressable
        role="button"
        onPress={() => setIsOpen(true)}
        className="flex-row gap-3 rounded-card border border-accentStroke px-5 py-4 active:opacity-70"
      >
        <Icon name="bulb" size={24} color="warning" />
        <View className="flex-1 gap-0.5">
          <Text variant="bodyStrong">{prompt.headline}</Text>
          <Text variant="caption" color="textMuted">
            {prompt.tips[0]}
          </Text>
          <Text variant="captionStrong" color="accentText" className="pt-1">
            See all {topic}
          </Text>
        </View>
      </Pressable>
      <Sheet
        isOpen={isOpen}
        onClose={close}
        title={prompt.headline}
        subtitle={profile.disciplineLabel}
        footer={<Button label="Got it" onPress={close} />}
      >
        {prompt.tips.map((tip) => (
          <View key={tip} className="flex-row gap-3">
            <Icon name="checkmark-circle" color="success" />
            <Text className="flex-1">{tip}</Text>
          </View>
        ))}
        <View className="gap-1 rounded-poster bg-background p-4">
          <Text variant="captionStrong" color="accentText">
            For example
          </Text>
          <Text>{prompt.example}</Text>
        </View>
      </Sheet>
    </>
  );
}
