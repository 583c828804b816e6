import { Button, Text } from '@/components/ui';

interface FailureNoticeProps {
  title: string;
  message: string;
  onRetry?: () => void;
}

export function FailureNotice({ title, message, onRetry }: FailureNoticeProps) {
  return (
    <>
      <Text role="alert" variant="caption" color="danger">
        {message}
      </Text>
      {onRetry && (
        <Button
          label="Retry"
          accessibilityLabel={`Retry ${title}`}
          icon="refresh"
          variant="secondary"
          size="small"
          onPress={onRetry}
          className="mt-1 self-start"
        />
      )}
    </>
  );
}
