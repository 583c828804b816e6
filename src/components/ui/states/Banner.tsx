import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { useIsOnline } from '@/hooks/useIsOnline';
import { tones, type Tone } from '@/theme';

import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { TextLink } from '../basics/TextLink';

export const TONE_ICONS: Record<Tone, IconName> = {
  accent: 'sparkles',
  success: 'checkmark-circle',
  info: 'information-circle',
  warning: 'warning',
  danger: 'alert-circle',
  neutral: 'information-circle',
};

interface BannerProps {
  message: string;
  title?: string;
  icon?: IconName;
  tone?: Tone;
  actionLabel?: string;
  onAction?: () => void;
  className?: string;
}

export function Banner({
  message,
  title,
  tone = 'neutral',
  icon = TONE_ICONS[tone],
  actionLabel,
  onAction,
  className = '',
}: BannerProps) {
  const isError = tone === 'danger';
  return (
    <View
      role={isError ? 'alert' : undefined}
      aria-live="polite"
      className={`flex-row items-center gap-3 rounded-button px-3.5 py-3 ${isError ? 'bg-danger/15' : 'bg-accentText/10'} ${className}`}
    >
      <Icon name={icon} size={18} color={tones[tone].foreground} />
      <View className="flex-1">
        {title ? <Text variant="bodyStrong">{title}</Text> : null}
        <Text variant="caption">{message}</Text>
      </View>
      {actionLabel && onAction ? <TextLink label={actionLabel} onPress={onAction} /> : null}
    </View>
  );
}

export function OfflineBanner({
  message = 'You’re offline. We’ll catch up when you reconnect.',
  className,
}: Partial<Pick<BannerProps, 'message' | 'className'>>) {
  if (useIsOnline()) return null;
  return <Banner icon="cloud-offline" tone="warning" message={message} className={className} />;
}

/** Describes `error` in the user's words; renders nothing without one. */
export function ErrorBanner({ error, className }: { error: unknown; className?: string }) {
  if (!error) return null;
  return <Banner tone="danger" message={getErrorMessage(error)} className={className} />;
}
