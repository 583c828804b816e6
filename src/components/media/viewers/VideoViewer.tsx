import { VideoView } from 'expo-video';
import { View } from 'react-native';

import { useMediaPlayer } from '@/hooks/media/useMediaPlayer';

import { ViewerError } from './ViewerError';
import type { ViewerProps } from './viewerProps';
import { ViewerSpinner } from './ViewerSpinner';

export function VideoViewer({ item, url, onRetry }: ViewerProps) {
  const { player, status } = useMediaPlayer(url);
  if (status === 'error') return <ViewerError onRetry={onRetry} />;

  return (
    <View className="flex-1">
      <VideoView
        player={player}
        accessibilityLabel={item.title}
        contentFit="contain"
        nativeControls
        fullscreenOptions={{ enable: true, orientation: 'default' }}
        style={{ width: '100%', height: '100%' }}
      />
      {status === 'loading' && <ViewerSpinner />}
    </View>
  );
}
