import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui';

export const THUMBNAIL_CLASS_NAME = 'h-16 w-16 rounded-poster';
const BODY_CLASS_NAME = 'flex-1 flex-row items-center gap-3';

interface MediaRowLayoutProps {
  thumbnail: ReactNode;
  title: string;
  trailing?: ReactNode;
  press?: { label: string; onPress: () => void };
}

/** The row that uploads and stored items share. `children` are the lines under the title. */
export function MediaRowLayout({
  thumbnail,
  title,
  trailing,
  press,
  children,
}: PropsWithChildren<MediaRowLayoutProps>) {
  const body = (
    <>
      {thumbnail}
      <View className="flex-1 gap-1">
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        {children}
      </View>
    </>
  );

  return (
    <View className="-mr-2.5 flex-row items-center gap-1 py-3">
      {press ? (
        <Pressable
          role="button"
          aria-label={press.label}
          onPress={press.onPress}
          className={`${BODY_CLASS_NAME} active:opacity-70`}
        >
          {body}
        </Pressable>
      ) : (
        <View className={BODY_CLASS_NAME}>{body}</View>
      )}
      {trailing}
    </View>
  );
}
