import type { Exporter, FilePicker, PdfPrinter, StillExtractor } from './documents';
import type { BluetoothClient, NetworkMonitor, WifiClient } from './radios';
import type { FileStore, KeyValueStore, SecretStore, SqlDatabase } from './storage';
import type { AppConfig, Clock, CryptoProvider, SystemClient } from './system';
import type { PlatformViews } from './views';

export type * from './documents';
export type * from './radios';
export type * from './storage';
export type * from './system';
export type * from './views';

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

/** Everything outside JavaScript that the app uses. An entry point hands it to `App`. */
export interface Platform {
  config: AppConfig;
  clock: Clock;
  crypto: CryptoProvider;
  system: SystemClient;
  bluetooth: BluetoothClient;
  wifi: WifiClient;
  network: NetworkMonitor;
  fetch: Fetch;
  openDatabase(): Promise<SqlDatabase>;
  files: FileStore;
  preferences: KeyValueStore;
  secrets: SecretStore;
  printer: PdfPrinter;
  stills: StillExtractor;
  exporter: Exporter;
  filePicker: FilePicker;
  views: PlatformViews;
}
