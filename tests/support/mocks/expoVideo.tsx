import { EventEmitter } from 'node:events';

import { useState } from 'react';
import { View, type ViewProps } from 'react-native';

export class FakePlayer {
  status = 'readyToPlay';
  playing = false;
  currentTime = 0;
  private readonly emitter = new EventEmitter();

  constructor(readonly source: unknown) {}

  play(): void {
    this.setPlaying(true);
  }

  pause(): void {
    this.setPlaying(false);
  }

  seekBy(seconds: number): void {
    this.currentTime += seconds;
  }

  addListener(eventName: string, listener: (payload: unknown) => void) {
    this.emitter.on(eventName, listener);
    return { remove: () => this.emitter.off(eventName, listener) };
  }

  emit(eventName: string, payload: unknown): void {
    this.emitter.emit(eventName, payload);
  }

  private setPlaying(isPlaying: boolean): void {
    this.playing = isPlaying;
    this.emit('playingChange', { isPlaying });
  }
}

export function useVideoPlayer(source: unknown, setUp?: (player: FakePlayer) => void): FakePlayer {
  const [player] = useState(() => {
    const newPlayer = new FakePlayer(source);
    setUp?.(newPlayer);
    return newPlayer;
  });
  return player;
}

export function VideoView(props: ViewProps) {
  return <View testID="video-view" {...props} />;
}
