import { useMemo, useState } from 'react';
import { View } from 'react-native';

import type { PickedFile } from '@/adapters/filePicker';
import type { ImportResult, ImportRow } from '@/api/generated';
import {
  Banner,
  Button,
  DISCARD_CHANGES_PROMPT,
  ErrorBanner,
  IconButton,
  OfflineState,
  Screen,
  Skeleton,
  SkeletonCard,
  SkeletonGroup,
  useConfirm,
} from '@/components/ui';
import { useRosterImport, type RosterImport } from '@/hooks/programs/useRosterImport';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { describeRowErrors, getMissingColumns } from '@/services/programs/importErrors';
import { groupRows } from '@/services/programs/importRows';
import { playSuccessHaptic } from '@/utils/haptics';
import { formatCount } from '@/utils/numbers';
import { joinDetails } from '@/utils/text';

import { StudentDetailsSheet } from '../StudentDetailsSheet';
import { ImportFailure } from './ImportFailure';
import { ImportFileCard } from './ImportFileCard';
import { ImportPreviewList } from './ImportPreviewList';
import { ImportSettingsSheet } from './ImportSettingsSheet';
import { ImportSuccess } from './ImportSuccess';

const TITLE = 'Check your roster';

interface ImportReviewProps {
  file: PickedFile;
  onChangeFile: () => Promise<void>;
}

export function ImportReview({ file, onChangeFile }: ImportReviewProps) {
  const confirm = useConfirm();
  const rosterImport = useRosterImport(file);
  const { preview, send, options, setOptions, hasUnsentEdits } = rosterImport;
  const [isSettingsOpen, setIsSettingsOpen] = useState(false);
  useUnsavedChangesGuard(hasUnsentEdits && !send.isSuccess);

  async function changeFile() {
    if (!hasUnsentEdits || (await confirm(DISCARD_CHANGES_PROMPT))) await onChangeFile();
  }

  const openSettings = () => setIsSettingsOpen(true);
  const actions = { onChangeFile: changeFile, onOpenSettings: openSettings };

  if (send.data) return <ImportSuccess result={send.data} onFixRows={send.reset} />;

  return (
    <>
      {preview.data ? (
        <ImportPreview
          fileName={file.name}
          result={preview.data}
          rosterImport={rosterImport}
          {...actions}
        />
      ) : (
        <Screen title={TITLE} header="back" hasOfflineBanner={false}>
          <ImportFileCard
            fileName={file.name}
            description={preview.isFetching ? 'Reading your file…' : 'Not imported'}
            onChange={changeFile}
          />
          {preview.isPaused && (
            <OfflineState message="We’ll check your file once you’re back online." />
          )}
          {preview.isFetching && <ImportPreviewSkeleton />}
          {preview.isError && preview.fetchStatus === 'idle' && (
            <ImportFailure
              error={preview.error}
              onRetry={preview.refetch}
              onChangeFile={changeFile}
              onChooseDefaults={openSettings}
            />
          )}
        </Screen>
      )}
      {isSettingsOpen && (
        <ImportSettingsSheet
          result={preview.data}
          missingColumns={getMissingColumns(preview.error)}
          options={options}
          onSave={setOptions}
          onClose={() => setIsSettingsOpen(false)}
        />
      )}
    </>
  );
}

interface ImportPreviewProps {
  fileName: string;
  result: ImportResult;
  rosterImport: RosterImport;
  onChangeFile: () => void;
  onOpenSettings: () => void;
}

function ImportPreview({
  fileName,
  result,
  rosterImport,
  onChangeFile,
  onOpenSettings,
}: ImportPreviewProps) {
  const { preview, send, options, setOptions, editRow } = rosterImport;
  const [editedRow, setEditedRow] = useState<ImportRow | null>(null);
  const groups = useMemo(() => groupRows(result.rows), [result]);
  const readyCount = groups.ready.length;
  const isMonthFirst = result.dateOrder === 'monthFirst';

  return (
    <Screen
      title={TITLE}
      header="back"
      layout="fixed"
      headerRight={
        <IconButton icon="options" label="Columns and defaults" onPress={onOpenSettings} />
      }
      footer={
        <>
          <ErrorBanner error={send.error} />
          <Button
            label={
              readyCount > 0
                ? `Send ${formatCount(readyCount, 'invite')}`
                : 'No new invites to send'
            }
            // The rows on screen must be the ones that the current options produce.
            isDisabled={readyCount === 0 || preview.isPaused}
            isLoading={send.isPending || preview.isFetching}
            onPress={() => send.mutate(undefined, { onSuccess: playSuccessHaptic })}
          />
        </>
      }
    >
      <ImportPreviewList
        groups={groups}
        onEditRow={setEditedRow}
        header={
          <>
            <ImportFileCard
              fileName={fileName}
              description={joinDetails(
                formatCount(result.rows.length, 'row'),
                `${formatCount(result.columns.length, 'column')} matched`,
              )}
              onChange={onChangeFile}
            />
            {result.isDateOrderAmbiguous && (
              <Banner
                icon="calendar"
                tone="info"
                message={
                  isMonthFirst
                    ? 'We read the date 4/2 as April 2.'
                    : 'We read the date 4/2 as February 4.'
                }
                actionLabel="Switch"
                onAction={() =>
                  setOptions({ ...options, dateOrder: isMonthFirst ? 'dayFirst' : 'monthFirst' })
                }
              />
            )}
          </>
        }
      />
      {editedRow && (
        <StudentDetailsSheet
          title={`Row ${editedRow.rowNumber}`}
          student={editedRow}
          problem={describeRowErrors(editedRow)}
          submitLabel="Save row"
          onSubmit={(details) => editRow(editedRow.index, details)}
          onClose={() => setEditedRow(null)}
        />
      )}
    </Screen>
  );
}

function ImportPreviewSkeleton() {
  return (
    <SkeletonGroup>
      <View className="flex-row justify-around">
        <Skeleton className="h-12 w-20 rounded-input" />
        <Skeleton className="h-12 w-20 rounded-input" />
        <Skeleton className="h-12 w-20 rounded-input" />
      </View>
      <Skeleton className="h-12 rounded-button" />
      <SkeletonCard lineCount={6} />
    </SkeletonGroup>
  );
}
