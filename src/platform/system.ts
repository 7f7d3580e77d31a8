export interface Clock {
  now(): number;
  /** The phone's offset from UTC at `instant`: 60 for Berlin in winter. */
  getUtcOffsetMinutes(instant: number): number;
}

export interface CryptoProvider {
  digestSha256(bytes: Uint8Array<ArrayBuffer>): Promise<Uint8Array>;
  createUuid(): string;
}

export type SettingsTarget = 'app' | 'bluetooth' | 'location' | 'wifi';

export interface SystemClient {
  /** The phone's preferred ISO 639 language codes, best first. */
  getLanguageCodes(): string[];
  /** Opens the system settings page that is closest to `target`. */
  openSettings(target: SettingsTarget): Promise<void>;
  copyText(text: string): Promise<void>;
  playSuccessHaptic(): void;
  setKeepAwake(isEnabled: boolean): void;
  /** Resolves when the app's typefaces can be rendered. */
  loadFonts(): Promise<void>;
  hideSplashScreen(): void;
}

export interface AppConfig {
  version: string;
  unitBaseUrl: string;
  /** Null in a build without a backend; uploads then stay queued. */
  backendUrl: string | null;
  /** The data controller that the privacy notice names; null when none is configured. */
  operator: { name: string; contact: string } | null;
}
