import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { CompletenessItem, SectionName } from '@/api/generated';

/** Returns a function that opens a section of the selected student, at the field for `focus`. */
export function useOpenSection(): (section: SectionName, focus?: CompletenessItem) => void {
  const navigation = useNavigation();

  return useCallback(
    (section, focus) => {
      if (section === 'media') navigation.navigate('Media');
      else navigation.navigate('ProfileSection', { section, focus });
    },
    [navigation],
  );
}
