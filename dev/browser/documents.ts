import { LeewayError } from '../../src/lib/errors';
import type { Exporter, FilePicker, PdfPrinter, StillExtractor } from '../../src/platform';
import { readFile, writeFile } from './fileStore';

const MAX_STILL_WIDTH_PX = 960;

export function createBrowserPrinter(printUrl: string): PdfPrinter {
  return {
    async print(html, destinationPath) {
      try {
        const response = await fetch(printUrl, { method: 'POST', body: html });
        if (!response.ok) {
          throw new Error(`Status ${response.status}: ${await response.text()}`);
        }
        await writeFile(destinationPath, await response.blob());
      } catch (cause) {
        throw new LeewayError('reportFailed', `Printing through ${printUrl} failed`, { cause });
      }
    },
  };
}

/** Resolves with false when the browser cannot decode the video. */
function loadFrame(video: HTMLVideoElement, uri: string, offsetS: number): Promise<boolean> {
  return new Promise((resolve) => {
    video.onloadedmetadata = () => {
      video.currentTime = offsetS;
    };
    video.onseeked = () => resolve(true);
    video.onerror = () => resolve(false);
    video.src = uri;
  });
}

function encodeFrame(video: HTMLVideoElement): string {
  const canvas = document.createElement('canvas');
  canvas.width = Math.min(video.videoWidth, MAX_STILL_WIDTH_PX);
  canvas.height = (canvas.width * video.videoHeight) / video.videoWidth;
  canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg').replace('data:image/jpeg;base64,', '');
}

export const browserStills: StillExtractor = {
  async extractJpegBase64(videoPath, offsetS) {
    const uri = URL.createObjectURL(await readFile(videoPath));
    const video = document.createElement('video');
    const jpegBase64 = (await loadFrame(video, uri, offsetS)) ? encodeFrame(video) : null;
    URL.revokeObjectURL(uri);
    return jpegBase64;
  },
};

function startDownload(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
}

async function downloadStoredFile(path: string): Promise<void> {
  // The download reads a copy, because the app may remove the file as soon as this resolves.
  const file = await readFile(path);
  startDownload(new File([await file.arrayBuffer()], file.name));
}

/** Every kind of export is a download. */
export const browserExporter: Exporter = {
  shareFile: downloadStoredFile,
  saveVideoToPhotos: downloadStoredFile,
  shareText: async (title, message) => startDownload(new File([message], `${title}.txt`)),
  async saveToDirectory(paths) {
    for (const path of paths) {
      await downloadStoredFile(path);
    }
    return true;
  },
};

export const browserFilePicker: FilePicker = {
  async pickFiles() {
    const input = document.createElement('input');
    input.type = 'file';
    input.multiple = true;
    await new Promise((resolve) => {
      input.onchange = resolve;
      input.oncancel = resolve;
      input.click();
    });
    return Array.from(input.files ?? [], (file) => ({
      name: file.name,
      sizeBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    }));
  },
};
