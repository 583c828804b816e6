import { getErrorStatus } from '@/api/errors';
import { Button, EmptyState, ErrorState } from '@/components/ui';
import {
  canUseDefaults,
  describeFileError,
  getMissingColumns,
} from '@/services/programs/importErrors';

const FILE_ERROR_STATUSES = [413, 422];

interface ImportFailureProps {
  error: unknown;
  onRetry: () => unknown;
  onChangeFile: () => unknown;
  onChooseDefaults: () => void;
}

export function ImportFailure({
  error,
  onRetry,
  onChangeFile,
  onChooseDefaults,
}: ImportFailureProps) {
  if (!FILE_ERROR_STATUSES.includes(getErrorStatus(error) ?? 0)) {
    return <ErrorState error={error} onRetry={onRetry} />;
  }
  if (canUseDefaults(getMissingColumns(error))) {
    return (
      <EmptyState
        icon="options"
        title="One more detail"
        message={describeFileError(error)}
        actionLabel="Choose for everyone"
        onAction={onChooseDefaults}
      >
        <Button label="Choose another file" variant="text" onPress={onChangeFile} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="document"
      iconColor="warning"
      title="We can’t import this file"
      message={describeFileError(error)}
      actionLabel="Choose another file"
      onAction={onChangeFile}
    />
  );
}
