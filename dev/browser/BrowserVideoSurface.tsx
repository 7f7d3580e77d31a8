import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';

import type { VideoSurfaceProps } from '../../src/platform';
import { readSwitches } from './previewSettings';

const UNDECODABLE_URI = 'data:video/mp4,';

export function BrowserVideoSurface({
  ref,
  uri,
  initialPositionS,
  isPlaying,
  playbackRate,
  onPositionChange,
  onEnded,
  onError,
}: VideoSurfaceProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);

  function seekTo(positionS: number): void {
    if (videoRef.current) {
      videoRef.current.currentTime = positionS;
    }
  }

  useImperativeHandle(ref, () => ({ seekTo }));

  useEffect(() => {
    const video = videoRef.current;
    if (!video) {
      return;
    }
    video.playbackRate = playbackRate;
    if (isPlaying) {
      // play() rejects when pause() interrupts it. Decoding errors arrive through `onError`.
      video.play().catch(() => undefined);
    } else {
      video.pause();
    }
  }, [isPlaying, playbackRate, uri]);

  const { videoSurface } = readSwitches();
  if (videoSurface === 'crashing') {
    throw new Error('The preview switch videoSurface is "crashing"');
  }
  return (
    <video
      ref={videoRef}
      src={videoSurface === 'undecodable' ? UNDECODABLE_URI : uri}
      muted
      playsInline
      style={{ position: 'absolute', width: '100%', height: '100%' }}
      onLoadedMetadata={() => seekTo(initialPositionS)}
      onTimeUpdate={(event) => onPositionChange(event.currentTarget.currentTime)}
      onEnded={() => onEnded()}
      onError={() => onError()}
    />
  );
}
