/** expo-video with the platform differences of VideoPlayer.swift and VideoModule.kt. */
import { EventEmitter } from 'node:events';
import { useState } from 'react';
import { Platform, View } from 'react-native';

import { createNativeError } from './nativeError';

export const players = [];

class VideoPlayer {
  status = 'loading';
  playing = false;
  currentTime = 0;
  allowsExternalPlayback = true;
  isReleased = false;
  rate = 1;
  events = new EventEmitter();

  constructor(uri) {
    this.uri = uri;
    players.push(this);
  }

  set playbackRate(rate) {
    this.rate = rate;
    // AVPlayer plays at any rate other than zero.
    this.playing ||= Platform.OS === 'ios';
  }

  play() {
    this.playing = true;
  }

  pause() {
    this.playing = false;
  }

  release() {
    this.isReleased = true;
  }

  addListener(name, listener) {
    this.events.on(name, listener);
    return { remove: () => this.events.off(name, listener) };
  }

  changeStatus(status) {
    this.status = status;
    this.events.emit('statusChange', { status });
  }

  async generateThumbnailsAsync(times, { maxWidth }) {
    if (this.status === 'error') {
      throw createNativeError('ERR_UNEXPECTED');
    }
    if (this.status === 'loading' && Platform.OS === 'ios') {
      return [];
    }
    return times.map((requestedTime) => ({ requestedTime, width: maxWidth }));
  }
}

export function createVideoPlayer(uri) {
  return new VideoPlayer(uri);
}

export function useVideoPlayer(uri, setUp) {
  const [player] = useState(() => {
    const newPlayer = createVideoPlayer(uri);
    setUp(newPlayer);
    return newPlayer;
  });
  return player;
}

export function VideoView(props) {
  return <View {...props} />;
}
