import { useState } from 'react';

import { zNewMessage } from '@/api/generated/zod.gen';
import { useMessageOutbox } from '@/contexts/MessageOutboxContext';
import { playImpactHaptic } from '@/utils/haptics';

import { Composer } from './Composer';

const MAX_LENGTH = zNewMessage.shape.body.maxLength ?? Infinity;

/** Owns the typed text, so that a keystroke renders nothing else in the thread. */
export function MessageComposer({ requestId }: { requestId: string }) {
  const outbox = useMessageOutbox();
  const [text, setText] = useState(() => outbox.drafts.get(requestId) ?? '');

  function handleChangeText(newText: string) {
    setText(newText);
    outbox.drafts.set(requestId, newText);
  }

  function handleSend(body: string) {
    outbox.sendMessage(requestId, body);
    handleChangeText('');
    playImpactHaptic();
  }

  return (
    <Composer
      label="Message"
      value={text}
      onChangeText={handleChangeText}
      onSend={handleSend}
      maxLength={MAX_LENGTH}
    />
  );
}
