import { useIsFocused } from '@react-navigation/native';
import { useState, type RefObject } from 'react';

import type { ClipFacts } from '../../domain/evidence';
import { useOnForeground } from '../../hooks/useOnForeground';
import type { VideoSurfaceHandle } from '../../platform';

/** The player opens this long before the event, while the vehicle is still approaching. */
const LEAD_IN_S = 1.5;
/** The protocol does not report a frame rate; cameras of this kind record 30 frames a second. */
const FRAME_DURATION_S = 1 / 30;
const PLAYBACK_RATES = [1, 0.5, 0.25];

export type ClipTiming = Pick<ClipFacts, 'durationS' | 'eventOffsetS'>;

export interface Playback extends ClipTiming {
  positionS: number;
  isPlaying: boolean;
  rate: number;
  togglePlaying(): void;
  /** Also pauses. */
  seekTo(positionS: number): void;
  stepFrames(frameCount: number): void;
  selectNextRate(): void;
  handlePositionChange(positionS: number): void;
  handleEnded(): void;
}

export function usePlayback(
  { durationS, eventOffsetS }: ClipTiming,
  surfaceRef: RefObject<VideoSurfaceHandle | null>,
): Playback {
  const clampPosition = (valueS: number): number => Math.min(durationS, Math.max(0, valueS));
  const [positionS, setPositionS] = useState(clampPosition(eventOffsetS - LEAD_IN_S));
  const [isPlaying, setIsPlaying] = useState(false);
  const [rateIndex, setRateIndex] = useState(0);

  // The native player pauses in the background, and a covered screen must not play sound.
  useOnForeground(() => setIsPlaying(false));
  if (!useIsFocused() && isPlaying) {
    setIsPlaying(false);
  }

  function seekTo(targetS: number): void {
    setIsPlaying(false);
    setPositionS(clampPosition(targetS));
    surfaceRef.current?.seekTo(clampPosition(targetS));
  }

  return {
    durationS,
    eventOffsetS,
    positionS,
    isPlaying,
    rate: PLAYBACK_RATES[rateIndex] ?? 1,
    togglePlaying() {
      if (!isPlaying && positionS >= durationS) {
        seekTo(0);
      }
      setIsPlaying(!isPlaying);
    },
    seekTo,
    stepFrames: (frameCount) => seekTo(positionS + frameCount * FRAME_DURATION_S),
    selectNextRate: () => setRateIndex((rateIndex + 1) % PLAYBACK_RATES.length),
    handlePositionChange: (reportedS) => setPositionS(clampPosition(reportedS)),
    handleEnded() {
      setIsPlaying(false);
      setPositionS(durationS);
    },
  };
}
