import { memo, type PropsWithChildren } from 'react';
import { Pressable, View } from 'react-native';

import type { MessageResponse } from '@/api/generated';
import { Text, TextLink, useConfirm } from '@/components/ui';
import { useCurrentUser } from '@/contexts/CurrentUserContext';
import { useMessageOutbox } from '@/contexts/MessageOutboxContext';
import type { UnsentMessage } from '@/services/messaging/messageOutbox';

import { getMessageCaption, isOnViewersSide } from './messageEntries';
import { REMOVED_TEXT } from './requestText';

const BUBBLE_CLASS_NAME =
  'min-h-[44px] max-w-[82%] justify-center rounded-[20px] border px-3.5 py-2.5';

const FILL_CLASS_NAMES = {
  own: 'border-accent bg-accent',
  other: 'border-surface bg-surface',
  removed: 'border-outline',
  failed: 'border-danger bg-danger/15',
};

function Caption({ children }: PropsWithChildren) {
  return (
    <Text variant="caption" color="textMuted" className="mb-2 mt-1 px-1.5">
      {children}
    </Text>
  );
}

interface MessageRowProps {
  message: MessageResponse;
  isLastInGroup: boolean;
  onSelect: (message: MessageResponse) => void;
}

export const MessageRow = memo(function MessageRow({
  message,
  isLastInGroup,
  onSelect,
}: MessageRowProps) {
  const viewer = useCurrentUser();
  const isOwnSide = isOnViewersSide(message, viewer);
  const isRemoved = message.body === null;
  const sideFill = isOwnSide ? 'own' : 'other';
  const tailClassName = isOwnSide ? 'rounded-br-md' : 'rounded-bl-md';

  return (
    <View className={`pt-1 ${isOwnSide ? 'items-end' : 'items-start'}`}>
      <Pressable
        role="button"
        accessibilityHint="Opens options for this message"
        onPress={() => onSelect(message)}
        onLongPress={() => onSelect(message)}
        className={`active:opacity-70 ${BUBBLE_CLASS_NAME} ${FILL_CLASS_NAMES[isRemoved ? 'removed' : sideFill]} ${isLastInGroup ? tailClassName : ''}`}
      >
        <Text color={isRemoved ? 'textMuted' : 'text'}>{message.body ?? REMOVED_TEXT}</Text>
      </Pressable>
      {isLastInGroup && <Caption>{getMessageCaption(message, viewer)}</Caption>}
    </View>
  );
});

function FailureActions({ message }: { message: UnsentMessage }) {
  const outbox = useMessageOutbox();
  const confirm = useConfirm();

  async function handleDelete() {
    const isConfirmed = await confirm({
      title: 'Delete this message?',
      message: 'It hasn’t been sent, and you’ll lose what you wrote.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) outbox.removeMessage(message.id);
  }

  return (
    <View className="mt-1 max-w-[82%] items-end px-1.5">
      <Text role="alert" variant="caption" color="danger" align="right">
        Not sent. {message.failure}
      </Text>
      <View className="min-h-[44px] flex-row items-center gap-6">
        <TextLink label="Delete" color="textMuted" onPress={handleDelete} />
        <TextLink label="Retry" onPress={() => outbox.retryMessage(message)} />
      </View>
    </View>
  );
}

interface UnsentMessageRowProps {
  message: UnsentMessage;
}

export const UnsentMessageRow = memo(function UnsentMessageRow({ message }: UnsentMessageRowProps) {
  const hasFailed = message.failure !== null;
  return (
    <View className="items-end pt-1">
      <View
        className={`rounded-br-md ${BUBBLE_CLASS_NAME} ${FILL_CLASS_NAMES[hasFailed ? 'failed' : 'own']}`}
      >
        <Text selectable>{message.body}</Text>
      </View>
      {hasFailed ? <FailureActions message={message} /> : <Caption>Sending…</Caption>}
    </View>
  );
});
