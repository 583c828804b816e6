import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import type { ColorName } from '@/theme';

import { Button } from '../basics/Button';
import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  message: string;
  actionLabel?: string;
  onAction?: () => unknown;
  /** For use inside a card or a sheet. */
  isCompact?: boolean;
}

export function EmptyState({
  icon,
  iconColor = 'accentText',
  title,
  message,
  actionLabel,
  onAction,
  isCompact = false,
  children,
}: EmptyStateProps) {
  return (
    <View
      className={`items-center justify-center ${isCompact ? 'gap-3 py-3' : 'grow gap-5 py-10'}`}
    >
      <View className={`rounded-full border border-outline ${isCompact ? 'p-2' : 'p-4'}`}>
        <View className={`rounded-full bg-accentText/10 ${isCompact ? 'p-4' : 'p-7'}`}>
          <Icon name={icon} size={isCompact ? 24 : 40} color={iconColor} />
        </View>
      </View>
      <View className="max-w-[300px] gap-1.5">
        <Text role="heading" variant={isCompact ? 'subheading' : 'heading'} align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </View>
      {actionLabel && onAction ? (
        <Button
          label={actionLabel}
          onPress={onAction}
          size={isCompact ? 'small' : 'regular'}
          className="min-w-[160px]"
        />
      ) : null}
      {children}
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  return (
    <EmptyState
      icon="alert-circle"
      iconColor="danger"
      title="That didn’t load"
      message={getErrorMessage(error)}
      actionLabel="Retry"
      onAction={onRetry}
    />
  );
}

export function OfflineState({
  message = 'This will load as soon as you’re back online.',
  onRetry,
}: {
  message?: string;
  onRetry?: () => unknown;
}) {
  return (
    <EmptyState
      icon="cloud-offline"
      iconColor="warning"
      title="You’re offline"
      message={message}
      actionLabel="Retry"
      onAction={onRetry}
    />
  );
}
