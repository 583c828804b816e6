import { useIsFocused } from '@react-navigation/native';
import { useEvent } from 'expo';
import { useVideoPlayer } from 'expo-video';
import { useEffect } from 'react';

const TIME_UPDATE_INTERVAL_SECONDS = 0.25;

/** Plays `url` while its screen is on top. expo-video itself pauses when the app is hidden. */
export function useMediaPlayer(url: string) {
  const isFocused = useIsFocused();
  const player = useVideoPlayer(url, (newPlayer) => {
    newPlayer.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SECONDS;
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: player.playing });

  useEffect(() => {
    player.play();
  }, [player]);
  useEffect(() => {
    if (!isFocused) player.pause();
  }, [isFocused, player]);

  return { player, status, isPlaying };
}
