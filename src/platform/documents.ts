/** Paths are FileStore paths. */

export interface PdfPrinter {
  /** Prints `html` on A4 pages, replacing an existing file. Rejects with `reportFailed`. */
  print(html: string, destinationPath: string): Promise<void>;
}

export interface StillExtractor {
  /** The frame at `offsetS` as base64 JPEG, at most 960 pixels wide; null if undecodable. */
  extractJpegBase64(videoPath: string, offsetS: number): Promise<string | null>;
}

/** Every method rejects with `exportFailed`. */
export interface Exporter {
  /** Opens the share sheet. It also resolves when the rider dismisses the sheet. */
  shareFile(path: string, mimeType: string): Promise<void>;
  shareText(title: string, message: string): Promise<void>;
  /** Copies the files into a directory that the rider picks. False when the rider cancels. */
  saveToDirectory(paths: string[]): Promise<boolean>;
  /** Also rejects with `photosPermissionDenied`. */
  saveVideoToPhotos(path: string): Promise<void>;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array<ArrayBuffer>>;
}

export interface FilePicker {
  /** Empty when the rider cancels. */
  pickFiles(): Promise<PickedFile[]>;
}
