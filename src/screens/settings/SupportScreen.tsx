import { View } from 'react-native';

import { Banner, Button, Card, ListCard, Screen, Text } from '@/components/ui';
import { buildSettings } from '@/config/buildSettings';
import { useCopyText } from '@/hooks/useCopyText';
import { useOpenUrl } from '@/hooks/useOpenUrl';

const COMMON_QUESTIONS = [
  {
    question: 'My code didn’t arrive',
    answer:
      'Look in your spam folder, then ask for a new code. If your school blocks outside mail, use a personal email.',
  },
  {
    question: 'Recruiters can’t find my profile',
    answer:
      'New profiles are private. Open Settings, then Visibility, and choose verified recruiters.',
  },
  {
    question: 'My birth date is wrong',
    answer:
      'A linked parent can correct it in the profile’s Basics. Or ask us from Settings, under Linked parents.',
  },
  {
    question: 'Someone made me uncomfortable',
    answer: 'Report or block them from the conversation’s menu, and tell an adult you trust.',
  },
];

export function SupportScreen() {
  const copyAddress = useCopyText('Address copied.');
  const openMailApp = useOpenUrl('No mail app is set up on this phone. Copy the address instead.');
  const { supportEmail, version } = buildSettings;
  const mailtoUrl = `mailto:${supportEmail}?subject=${encodeURIComponent(`Help with Marquee ${version}`)}`;

  return (
    <Screen header="back" title="Help and support" hasOfflineBanner={false}>
      <Card isFeatured title="Talk to a person" subtitle={supportEmail}>
        <View className="gap-1">
          <Button label="Email support" icon="mail" onPress={() => openMailApp(mailtoUrl)} />
          <Button
            label="Copy address"
            variant="text"
            size="small"
            onPress={() => copyAddress(supportEmail)}
          />
        </View>
      </Card>
      <ListCard title="Common questions">
        {COMMON_QUESTIONS.map(({ question, answer }) => (
          <View key={question} className="gap-1 py-3">
            <Text variant="bodyStrong">{question}</Text>
            <Text color="textMuted">{answer}</Text>
          </View>
        ))}
      </ListCard>
      <Banner tone="warning" message="If anyone is in danger right now, call 911." />
    </Screen>
  );
}
