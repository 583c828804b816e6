import { View } from 'react-native';

import { resolveApiUrl } from '@/api/client';
import type { MediaResponse } from '@/api/generated';
import { Avatar, Text } from '@/components/ui';

const AVATAR_SIZE = 68;
const LONG_NAME_LENGTH = 20;

interface ProfileIdentityProps {
  name: string;
  photo: MediaResponse | null;
  details: string;
}

export function ProfileIdentity({ name, photo, details }: ProfileIdentityProps) {
  return (
    <View className="flex-row items-center gap-3 pt-2">
      <Avatar
        name={name}
        size={AVATAR_SIZE}
        imageUrl={photo?.posterUrl && resolveApiUrl(photo.posterUrl)}
        cacheKey={photo ? `poster:${photo.id}` : undefined}
      />
      <View className="flex-1">
        <Text role="heading" variant={name.length > LONG_NAME_LENGTH ? 'heading' : 'title'}>
          {name}
        </Text>
        <Text color="textMuted">{details}</Text>
      </View>
    </View>
  );
}
