import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { VideoSurfaceProps } from '../platform';

const POSITION_UPDATE_INTERVAL_S = 0.1;

/** Assigning `currentTime` is exact, whereas `seekBy` stops at a key frame. */
function seekPlayer(player: VideoPlayer, positionS: number): void {
  player.currentTime = positionS;
}

function configurePlayer(player: VideoPlayer, initialPositionS: number): void {
  // AirPlay would send the clip to another device.
  player.allowsExternalPlayback = false;
  seekPlayer(player, initialPositionS);
  player.timeUpdateEventInterval = POSITION_UPDATE_INTERVAL_S;
}

function applyPlaybackState(player: VideoPlayer, isPlaying: boolean, playbackRate: number): void {
  // On iOS, assigning a rate starts playback, so it comes before `pause`.
  player.playbackRate = playbackRate;
  if (isPlaying) {
    player.play();
  } else {
    player.pause();
  }
}

export function NativeVideoSurface({
  ref,
  uri,
  initialPositionS,
  isPlaying,
  playbackRate,
  onPositionChange,
  onEnded,
  onError,
}: VideoSurfaceProps): ReactElement {
  const player = useVideoPlayer(uri, (newPlayer) => configurePlayer(newPlayer, initialPositionS));
  /** After a seek, iOS reports the old position until the seek completes. */
  const isSeekPendingRef = useRef(false);

  useImperativeHandle(ref, () => ({
    seekTo(positionS) {
      isSeekPendingRef.current = true;
      seekPlayer(player, positionS);
      onPositionChange(positionS);
    },
  }));

  const reportPosition = useEffectEvent(() => onPositionChange(player.currentTime));
  useEffect(() => {
    const isPausing = player.playing && !isPlaying;
    applyPlaybackState(player, isPlaying, playbackRate);
    // The last time update is up to three frames old, and frame steps start from the position.
    if (isPausing && !isSeekPendingRef.current) {
      reportPosition();
    }
  }, [player, isPlaying, playbackRate]);

  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    // Android's timer also runs while the player is paused or loading.
    if (player.playing) {
      isSeekPendingRef.current = false;
      onPositionChange(currentTime);
    }
  });
  useEventListener(player, 'playToEnd', () => onEnded());
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') {
      onError();
    }
  });

  return (
    <VideoView
      player={player}
      style={StyleSheet.absoluteFill}
      contentFit="contain"
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      // A SurfaceView ignores its parent's rounded corners and transforms.
      surfaceType="textureView"
    />
  );
}
