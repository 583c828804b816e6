import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { ContactRequestResponse } from '@/api/generated';
import { storeRequest } from '@/services/messaging/inboxCache';

/** Opens a thread with its header and request already drawn from the list's data. */
export function useOpenThread(): (request: ContactRequestResponse) => void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  return useCallback(
    (request) => {
      storeRequest(queryClient, request);
      navigation.navigate('Thread', { requestId: request.id });
    },
    [navigation, queryClient],
  );
}
