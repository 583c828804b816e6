import { useState } from 'react';
import { View, type ViewProps } from 'react-native';

function createPlayer(source: unknown) {
  return {
    source,
    status: 'readyToPlay',
    playing: false,
    currentTime: 0,
    duration: 0,
    play: jest.fn(),
    pause: jest.fn(),
    replaceAsync: jest.fn(async () => undefined),
    addListener: () => ({ remove: () => undefined }),
  };
}

type Player = ReturnType<typeof createPlayer>;

export function useVideoPlayer(source: unknown, setUp?: (player: Player) => void): Player {
  const [player] = useState(() => {
    const newPlayer = createPlayer(source);
    setUp?.(newPlayer);
    return newPlayer;
  });
  return player;
}

export function VideoView(props: ViewProps) {
  return <View testID="video-view" {...props} />;
}
