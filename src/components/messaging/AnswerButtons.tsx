import { View } from 'react-native';

import type { ContactRequestResponse } from '@/api/generated';
import { Button } from '@/components/ui';
import { useRequestActions } from '@/hooks/messaging/useRequestActions';

interface AnswerButtonsProps {
  request: ContactRequestResponse;
  size?: 'regular' | 'small';
  onAccepted?: (request: ContactRequestResponse) => void;
}

export function AnswerButtons({ request, size, onAccepted }: AnswerButtonsProps) {
  const actions = useRequestActions(request.id);

  async function handleAccept() {
    const acceptedRequest = await actions.accept();
    if (acceptedRequest) onAccepted?.(acceptedRequest);
  }

  return (
    <View className="flex-row gap-3">
      <Button
        label="Decline"
        variant="secondary"
        size={size}
        onPress={actions.decline}
        className="flex-1"
      />
      <Button
        label="Accept"
        size={size}
        isDisabled={request.pauseReason !== null}
        onPress={handleAccept}
        className="flex-1"
      />
    </View>
  );
}
