import { View } from 'react-native';

import type { ExportSummary } from '@/api/generated';
import { Button, Card, Spinner, StatusTag, Text, useToast } from '@/components/ui';
import { useCreateExport, useShareExport } from '@/hooks/accounts/useExports';
import { formatShortDate } from '@/utils/dates';
import { formatFileSize } from '@/utils/numbers';

export interface ExportSubject {
  /** Null for the user's own account. */
  profileId: string | null;
  title: string;
  contents: string;
}

interface ExportCardProps {
  subject: ExportSubject;
  latestExport: ExportSummary | undefined;
}

export function ExportCard({ subject, latestExport }: ExportCardProps) {
  const toast = useToast();
  const creation = useCreateExport();
  const sharing = useShareExport();
  const requestExport = () => creation.mutate(subject.profileId, { onError: toast.showError });

  return (
    <Card
      title={subject.title}
      subtitle={subject.contents}
      accessory={latestExport?.status === 'ready' && <StatusTag label="Ready" tone="success" />}
    >
      {!latestExport && (
        <Button
          label="Prepare export"
          icon="download-outline"
          variant="secondary"
          isLoading={creation.isPending}
          onPress={requestExport}
        />
      )}
      {latestExport?.status === 'pending' && (
        <View
          aria-live="polite"
          className="flex-row items-center gap-3 rounded-button bg-surface p-3.5"
        >
          <Spinner label="Preparing" />
          <Text variant="caption" className="flex-1">
            Packing your files. You can leave this screen and come back.
          </Text>
        </View>
      )}
      {latestExport?.status === 'ready' && (
        <>
          <Text variant="caption" color="textMuted">
            {formatFileSize(latestExport.sizeBytes ?? 0)} · made{' '}
            {formatShortDate(latestExport.createdAt)} · available until{' '}
            {formatShortDate(latestExport.expiresAt)}
          </Text>
          <View className="gap-1">
            <Button
              label="Save or share"
              icon="share-outline"
              isLoading={sharing.isPending}
              onPress={() => sharing.mutate(latestExport, { onError: toast.showError })}
            />
            <Button
              label="Prepare a new one"
              variant="text"
              size="small"
              isLoading={creation.isPending}
              onPress={requestExport}
            />
          </View>
        </>
      )}
    </Card>
  );
}
