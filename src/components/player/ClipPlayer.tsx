import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import type { Clip } from '../../domain/types';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFileUri } from '../../hooks/useFileUri';
import { usePlatformViews } from '../../hooks/useSystem';
import type { VideoSurfaceHandle } from '../../platform';
import { colors, radii } from '../../theme';
import { evidenceSizes } from '../../theme/evidence';
import { Button } from '../ui';
import { FullScreenFrame } from './FullScreenFrame';
import { PlayerControls } from './PlayerControls';
import { usePlayback, type ClipTiming } from './usePlayback';
import { VideoPlaceholder } from './VideoPlaceholder';

function PlaybackError({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t('event.player.errorTitle'));
  return (
    <VideoPlaceholder
      icon="alert-circle-outline"
      title={t('event.player.errorTitle')}
      message={t('event.player.errorMessage')}
    >
      <Button label={t('common.tryAgain')} variant="textOnNavy" onPress={onRetry} />
    </VideoPlaceholder>
  );
}

export function ClipPlayer({ clip }: { clip: ClipTiming & Pick<Clip, 'localUri'> }): ReactElement {
  const { VideoSurface } = usePlatformViews();
  const uriQuery = useFileUri(clip.localUri);
  const surfaceRef = useRef<VideoSurfaceHandle>(null);
  const playback = usePlayback(clip, surfaceRef);
  const [isFullScreen, setIsFullScreen] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  function retry(): void {
    setHasFailed(false);
    setIsFullScreen(false);
    void uriQuery.refetch();
  }

  if (hasFailed || uriQuery.isError) {
    return <PlaybackError onRetry={retry} />;
  }

  // One surface exists at a time. The next one starts where the previous one was.
  const surface = uriQuery.isSuccess && (
    <Pressable aria-hidden onPress={playback.togglePlaying} style={styles.surface}>
      <VideoSurface
        ref={surfaceRef}
        uri={uriQuery.data}
        initialPositionS={playback.positionS}
        isPlaying={playback.isPlaying}
        playbackRate={playback.rate}
        onPositionChange={playback.handlePositionChange}
        onEnded={playback.handleEnded}
        onError={() => setHasFailed(true)}
      />
    </Pressable>
  );

  return (
    <>
      <View collapsable={false} aria-hidden={isFullScreen} style={styles.player}>
        <View style={styles.picture}>{!isFullScreen && surface}</View>
        <PlayerControls
          playback={playback}
          isFullScreen={false}
          onToggleFullScreen={() => setIsFullScreen(true)}
        />
      </View>
      {isFullScreen && (
        <FullScreenFrame onClose={() => setIsFullScreen(false)}>
          {surface}
          <PlayerControls
            playback={playback}
            isFullScreen
            onToggleFullScreen={() => setIsFullScreen(false)}
          />
        </FullScreenFrame>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  player: { borderRadius: radii.card, backgroundColor: colors.navy, overflow: 'hidden' },
  picture: { aspectRatio: evidenceSizes.videoAspectRatio, backgroundColor: colors.black },
  surface: { flex: 1 },
});
