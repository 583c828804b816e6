import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { ContactRequestResponse } from '@/api/generated';
import { Button, useConfirm } from '@/components/ui';
import { useCurrentUser } from '@/contexts/CurrentUserContext';
import { useRequestActions } from '@/hooks/messaging/useRequestActions';

import { isMinorWithoutParent } from './requestText';

const PARENT_INVITATION_PROMPT = {
  title: 'Bring a parent along?',
  message:
    'It helps to have an adult with you when you talk to a recruiter. They’ll be able to read this conversation.',
  confirmLabel: 'Invite a parent',
  cancelLabel: 'Not now',
};

interface AnswerButtonsProps {
  request: ContactRequestResponse;
  size?: 'regular' | 'small';
  onAccepted?: (request: ContactRequestResponse) => void;
}

export function AnswerButtons({ request, size, onAccepted }: AnswerButtonsProps) {
  const navigation = useNavigation();
  const viewer = useCurrentUser();
  const confirm = useConfirm();
  const actions = useRequestActions(request.id);

  async function handleAccept() {
    const acceptedRequest = await actions.accept();
    if (!acceptedRequest) return;
    onAccepted?.(acceptedRequest);
    if (isMinorWithoutParent(request, viewer) && (await confirm(PARENT_INVITATION_PROMPT))) {
      navigation.navigate('Thread', { requestId: request.id, isInvitingParent: true });
    }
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
