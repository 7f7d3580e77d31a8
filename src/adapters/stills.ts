import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from 'expo-video';

import type { StillExtractor } from '../platform';
import { getStoredFile } from './fileStore';

const MAX_SIDE_PX = 960;
const JPEG_QUALITY = 0.8;
const LOAD_TIMEOUT_MS = 10_000;

/** iOS returns no thumbnail until the source has loaded. */
function waitUntilLoadEnds(player: VideoPlayer): Promise<void> {
  return new Promise((resolve) => {
    function finish(): void {
      clearTimeout(timer);
      subscription.remove();
      resolve();
    }
    function checkStatus({ status }: Pick<VideoPlayer, 'status'>): void {
      if (status === 'readyToPlay' || status === 'error') {
        finish();
      }
    }
    const timer = setTimeout(finish, LOAD_TIMEOUT_MS);
    const subscription = player.addListener('statusChange', checkStatus);
    checkStatus(player);
  });
}

async function encodeJpegBase64(thumbnail: VideoThumbnail): Promise<string | null> {
  const image = await ImageManipulator.manipulate(thumbnail).renderAsync();
  const { uri, base64 } = await image.saveAsync({
    base64: true,
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  new File(uri).delete();
  return base64 ?? null;
}

export const stills: StillExtractor = {
  async extractJpegBase64(videoPath, offsetS) {
    const player = createVideoPlayer(getStoredFile(videoPath).uri);
    try {
      await waitUntilLoadEnds(player);
      const [thumbnail] = await player.generateThumbnailsAsync([offsetS], {
        maxWidth: MAX_SIDE_PX,
        maxHeight: MAX_SIDE_PX,
      });
      return thumbnail ? await encodeJpegBase64(thumbnail) : null;
    } catch {
      // Both platforms reject when the frame cannot be decoded.
      return null;
    } finally {
      player.release();
    }
  },
};
