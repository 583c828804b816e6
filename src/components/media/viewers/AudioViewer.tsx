import { useEventListener } from 'expo';
import { VideoView } from 'expo-video';
import { useState } from 'react';
import { View } from 'react-native';

import { IconButton, ProgressBar, Text } from '@/components/ui';
import { useMediaPlayer } from '@/hooks/media/useMediaPlayer';
import { formatDuration } from '@/utils/numbers';

import { MediaPoster } from '../MediaPoster';
import { ViewerError } from './ViewerError';
import type { ViewerProps } from './viewerProps';

const SKIP_SECONDS = 10;

export function AudioViewer({ item, url, onRetry }: ViewerProps) {
  const { player, status, isPlaying } = useMediaPlayer(url);
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const durationSeconds = item.durationSec ?? 0;

  function skipBy(offsetSeconds: number) {
    const seconds = Math.min(Math.max(player.currentTime + offsetSeconds, 0), durationSeconds);
    player.seekBy(seconds - player.currentTime);
    setElapsedSeconds(seconds);
  }

  useEventListener(player, 'timeUpdate', ({ currentTime }) => setElapsedSeconds(currentTime));
  useEventListener(player, 'playToEnd', () => {
    player.pause();
    skipBy(-player.currentTime);
  });

  if (status === 'error') return <ViewerError onRetry={onRetry} />;

  return (
    <View className="flex-1 justify-center gap-6 px-6 pb-6">
      {/* A player is guaranteed to run only while a view is attached to it. */}
      <VideoView player={player} nativeControls={false} style={{ width: 0, height: 0 }} />
      <MediaPoster item={item} className="aspect-square w-full shrink rounded-card" />
      <View className="gap-2">
        <ProgressBar percent={(elapsedSeconds / durationSeconds) * 100} label="Playback position" />
        <View className="flex-row justify-between">
          <Text variant="caption" color="textMuted">
            {formatDuration(elapsedSeconds)}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatDuration(durationSeconds)}
          </Text>
        </View>
      </View>
      <View className="flex-row items-center justify-center gap-7">
        <IconButton
          icon="play-back"
          label={`Back ${SKIP_SECONDS} seconds`}
          onPress={() => skipBy(-SKIP_SECONDS)}
        />
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={isPlaying ? 'Pause' : 'Play'}
          variant="accent"
          shape="square"
          isLoading={status === 'loading'}
          onPress={() => (isPlaying ? player.pause() : player.play())}
        />
        <IconButton
          icon="play-forward"
          label={`Forward ${SKIP_SECONDS} seconds`}
          onPress={() => skipBy(SKIP_SECONDS)}
        />
      </View>
    </View>
  );
}
