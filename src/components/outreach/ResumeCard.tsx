import { Button, Card, IconTile, useToast } from '@/components/ui';
import { useShareResume } from '@/hooks/outreach/useOutreachDocuments';
import { useIsOnline } from '@/hooks/useIsOnline';

export function ResumeCard({ profileId }: { profileId: string }) {
  const shareResume = useShareResume(profileId);
  const isOnline = useIsOnline();
  const toast = useToast();

  return (
    <Card
      title="One-page résumé"
      subtitle="Made from the profile, ready to attach or print."
      accessory={<IconTile icon="document-text" />}
    >
      <Button
        label="Save as PDF"
        icon="download-outline"
        variant="secondary"
        isDisabled={!isOnline}
        onPress={() => shareResume.mutateAsync().catch(toast.showError)}
      />
    </Card>
  );
}
