import type { Session, SessionOptions } from '../support/session';

export interface SceneSession extends Session {
  /** Waits for transitions to end, and writes `<area>-<name>.png`. */
  capture(name: string): Promise<void>;
  /** Also scrolls through the screen or sheet, and writes `<area>-<name>-2.png` and so on. */
  captureScrolled(name: string): Promise<void>;
}

/** One installation of the app. A file in scenes/ exports `scenes: Scene[]`. */
export interface Scene {
  name: string;
  /** `settings` defaults to a completed Welcome. */
  options?: Omit<SessionOptions, 'language' | 'viewport' | 'deviceScaleFactor'>;
  /** Console errors that the scene provokes on purpose. */
  expectedConsoleProblems?: RegExp;
  run(session: SceneSession): Promise<void>;
}
