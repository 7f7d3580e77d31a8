import type { TFunction } from 'i18next';
import type { Browser, BrowserContext, Page } from 'playwright-core';

import {
  startThrowawayBackend,
  type ThrowawayBackend,
} from '../../dev/backend/startThrowawayBackend';
import { SERVICE_URLS_KEY, SWITCHES_KEY, type Switches } from '../../dev/browser/previewSettings';
import { launchChromium } from '../../dev/chromium';
import { startPrintServer } from '../../dev/printServer';
import type { ServiceUrls } from '../../dev/serviceUrls';
import type { ScenarioName } from '../../dev/simulator/scenarios';
import { startUnitSimulator, type UnitSimulator } from '../../dev/simulator/startUnitSimulator';
import type { Language } from '../../src/domain/types';
import { createI18n } from '../../src/i18n/createI18n';
import { SETTINGS_KEY, type Settings } from '../../src/services/settings/settingsService';
import { collectConsoleProblems } from './consoleProblems';
import { getPreviewUrl } from './preview';

const ACTION_TIMEOUT_MS = 30_000;
const LOAD_TIMEOUT_MS = 120_000;
const LOCALES: Record<Language, string> = { en: 'en-GB', de: 'de-DE' };

export const DEFAULT_VIEWPORT = { width: 390, height: 844 };

export interface SessionOptions {
  language?: Language;
  viewport?: { width: number; height: number };
  deviceScaleFactor?: number;
  scenario?: ScenarioName;
  ridesDirectory?: string;
  /** Starts the real server on a throwaway database at DATABASE_URL. */
  hasBackend?: boolean;
  /** The stored settings at launch; `{ hasCompletedWelcome: true }` skips Welcome. */
  settings?: Partial<Settings>;
  switches?: Partial<Switches>;
}

export interface SessionBackend {
  url: string;
  query: ThrowawayBackend['database']['query'];
}

export interface Session {
  page: Page;
  language: Language;
  /** The app's translations in the session's language. */
  t: TFunction;
  simulator: UnitSimulator;
  /** Null unless the session has the option `hasBackend`. */
  backend: SessionBackend | null;
  /** Console errors, console warnings and uncaught exceptions so far. */
  consoleProblems: string[];
  /** Merges `change` into the switches. They survive a reload. */
  setSwitches(change: Partial<Switches>): Promise<void>;
  /** Cuts the browser off from every server, the simulator and the print endpoint included. */
  setOffline(isOffline: boolean): Promise<void>;
}

type Cleanup = () => Promise<void>;

async function startBackend(cleanups: Cleanup[]): Promise<SessionBackend> {
  const { url, database, close } = await startThrowawayBackend();
  cleanups.push(close);
  return { url, query: database.query };
}

async function createContext(
  browser: Browser,
  { language = 'en', viewport = DEFAULT_VIEWPORT, ...options }: SessionOptions,
  urls: ServiceUrls,
): Promise<BrowserContext> {
  const localStorage = Object.entries({
    [SERVICE_URLS_KEY]: urls,
    [SWITCHES_KEY]: options.switches ?? {},
    [SETTINGS_KEY]: options.settings ?? {},
  }).map(([name, value]) => ({ name, value: JSON.stringify(value) }));
  const context = await browser.newContext({
    viewport,
    deviceScaleFactor: options.deviceScaleFactor,
    locale: LOCALES[language],
    timezoneId: 'Europe/Berlin',
    permissions: ['clipboard-read', 'clipboard-write'],
    storageState: { cookies: [], origins: [{ origin: getPreviewUrl(), localStorage }] },
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(LOAD_TIMEOUT_MS);
  // Metro's sockets stay open and silent, so that an edit does not reload the app.
  await context.routeWebSocket(/./, () => undefined);
  return context;
}

async function openSession(options: SessionOptions, cleanups: Cleanup[]): Promise<Session> {
  const { language = 'en', scenario, ridesDirectory } = options;
  const simulator = await startUnitSimulator({ scenario, ridesDirectory });
  cleanups.push(() => simulator.close());
  const printServer = await startPrintServer();
  cleanups.push(printServer.close);
  const backend = options.hasBackend ? await startBackend(cleanups) : null;
  const browser = await launchChromium();
  cleanups.push(() => browser.close());

  const context = await createContext(browser, options, {
    simulatorUrl: simulator.baseUrl,
    backendUrl: backend?.url ?? null,
    printUrl: printServer.url,
  });
  const page = await context.newPage();
  const consoleProblems = collectConsoleProblems(page);
  await page.goto(getPreviewUrl());

  const switches = { ...options.switches };
  return {
    page,
    language,
    t: createI18n(language).t,
    simulator,
    backend,
    consoleProblems,
    setSwitches: (change) =>
      page.evaluate(({ key, json }) => localStorage.setItem(key, json), {
        key: SWITCHES_KEY,
        json: JSON.stringify(Object.assign(switches, change)),
      }),
    setOffline: (isOffline) => context.setOffline(isOffline),
  };
}

/** Runs `work` on a fresh installation of the app with its own unit, and then stops everything. */
export async function runSession(
  options: SessionOptions,
  work: (session: Session) => Promise<void>,
): Promise<void> {
  const cleanups: Cleanup[] = [];
  try {
    await work(await openSession(options, cleanups));
  } finally {
    for (const cleanup of cleanups.reverse()) {
      await cleanup();
    }
  }
}
