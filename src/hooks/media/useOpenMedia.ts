import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { MediaResponse } from '@/api/generated';

export function useOpenMedia(): (item: MediaResponse) => void {
  const navigation = useNavigation();
  return useCallback((item) => navigation.navigate('MediaViewer', { item }), [navigation]);
}
