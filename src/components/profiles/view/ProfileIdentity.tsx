import { View } from 'react-native';

import { resolveApiUrl } from '@/api/client';
import type { MediaResponse } from '@/api/generated';
import { Avatar, Text } from '@/components/ui';

const LONG_NAME_LENGTH = 20;
const SIZES = {
  regular: { avatar: 68, name: 'title' },
  longName: { avatar: 52, name: 'subheading' },
} as const;

interface ProfileIdentityProps {
  name: string;
  photo: MediaResponse | null;
  details: string;
}

export function ProfileIdentity({ name, photo, details }: ProfileIdentityProps) {
  const sizes = name.length > LONG_NAME_LENGTH ? SIZES.longName : SIZES.regular;

  return (
    <View className="flex-row items-center gap-3 pt-2">
      <Avatar
        name={name}
        size={sizes.avatar}
        imageUrl={photo?.posterUrl && resolveApiUrl(photo.posterUrl)}
        cacheKey={photo ? `poster:${photo.id}` : undefined}
      />
      <View className="flex-1">
        <Text role="heading" variant={sizes.name}>
          {name}
        </Text>
        <Text color="textMuted">{details}</Text>
      </View>
    </View>
  );
}
