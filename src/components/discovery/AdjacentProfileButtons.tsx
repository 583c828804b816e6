import { View } from 'react-native';

import { IconButton } from '@/components/ui';
import { useAdjacentProfiles } from '@/hooks/discovery/useAdjacentProfiles';
import type { CardListSource } from '@/services/discovery/cardQueries';

interface AdjacentProfileButtonsProps {
  source: CardListSource;
  profileId: string;
  onSelect: (profileId: string) => void;
}

export function AdjacentProfileButtons({
  source,
  profileId,
  onSelect,
}: AdjacentProfileButtonsProps) {
  const { previousId, nextId } = useAdjacentProfiles(source, profileId);
  if (!previousId && !nextId) return null;

  return (
    <View className="flex-row rounded-full bg-scrim">
      <IconButton
        icon="chevron-up"
        label="Previous student"
        variant="plain"
        isDisabled={!previousId}
        onPress={() => previousId && onSelect(previousId)}
      />
      <IconButton
        icon="chevron-down"
        label="Next student"
        variant="plain"
        isDisabled={!nextId}
        onPress={() => nextId && onSelect(nextId)}
      />
    </View>
  );
}
