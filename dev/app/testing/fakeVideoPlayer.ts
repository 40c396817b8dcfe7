import { EventEmitter } from 'expo';
import { useState } from 'react';
import { View } from 'react-native';

/** Stands in for `expo-video`, which has no Jest mock and fails at import without native code. */
export class FakeVideoPlayer extends EventEmitter<Record<string, (payload: object) => void>> {
  static latest: FakeVideoPlayer;
  status = 'readyToPlay';
  playing = false;
  currentTime = 0;

  constructor(readonly url: string) {
    super();
    FakeVideoPlayer.latest = this;
  }

  play() {
    this.setPlaying(true);
  }

  pause() {
    this.setPlaying(false);
  }

  seekBy(seconds: number) {
    this.currentTime += seconds;
    this.emit('timeUpdate', { currentTime: this.currentTime });
  }

  private setPlaying(isPlaying: boolean) {
    this.playing = isPlaying;
    this.emit('playingChange', { isPlaying });
  }
}

export function useVideoPlayer(url: string) {
  return useState(() => new FakeVideoPlayer(url))[0];
}

export const VideoView = View;
