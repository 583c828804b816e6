import { View } from 'react-native';

import type { Introduction } from '@/api/generated';
import { Banner, Button, Card, Divider, Text } from '@/components/ui';
import { useCopyText } from '@/hooks/useCopyText';
import { useOpenUrl } from '@/hooks/useOpenUrl';

function buildMailtoUrl({ recipient, subject, body }: Introduction): string {
  const address = encodeURIComponent(recipient ?? '').replace('%40', '@');
  // RFC 6068 requires CRLF line breaks in the body.
  const encodedBody = encodeURIComponent(body.replaceAll('\n', '\r\n'));
  return `mailto:${address}?subject=${encodeURIComponent(subject)}&body=${encodedBody}`;
}

export function IntroductionDraft({ introduction }: { introduction: Introduction }) {
  return (
    <>
      <Banner icon="calendar" tone="info" title="When to write" message={introduction.advice} />
      <Card>
        <View className="gap-1">
          <Text variant="caption" color="textMuted">
            {introduction.recipient
              ? `To ${introduction.recipient}`
              : 'Add their address in your mail app'}
          </Text>
          <Text variant="bodyStrong">{introduction.subject}</Text>
        </View>
        <Divider />
        <Text selectable>{introduction.body}</Text>
      </Card>
      {!introduction.hasShareLink && (
        <Banner icon="link" message="Create a share link for this school and it joins the draft." />
      )}
    </>
  );
}

export function IntroductionActions({ introduction }: { introduction: Introduction }) {
  const copyDraft = useCopyText('Draft copied.');
  const openMailApp = useOpenUrl('No mail app opened. Copy the draft instead.');

  return (
    <View className="flex-row gap-2">
      <Button label="Copy" variant="secondary" onPress={() => copyDraft(introduction.body)} />
      <Button
        className="flex-1"
        label="Edit and send"
        icon="mail"
        onPress={() => openMailApp(buildMailtoUrl(introduction))}
      />
    </View>
  );
}
