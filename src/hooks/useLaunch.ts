import type { i18n as I18n } from 'i18next';
import { useEffect, useState } from 'react';

import { applyLanguage } from '../i18n/createI18n';
import type { Platform } from '../platform';
import { createServices, type Services } from '../services/createServices';

export type LaunchState =
  | { status: 'loading' }
  | { status: 'ready'; services: Services }
  | { status: 'failed'; error: unknown };

async function launchServices(platform: Platform, i18n: I18n): Promise<LaunchState> {
  try {
    await platform.system.loadFonts();
    const services = await createServices(platform, i18n);
    applyLanguage(i18n, services.settings.store.getState().language, platform.system);
    return { status: 'ready', services };
  } catch (error) {
    return { status: 'failed', error };
  }
}

/** Starts the services behind the splash screen, and stops them on unmount. */
export function useLaunch(
  platform: Platform,
  i18n: I18n,
): { state: LaunchState; retry: () => void } {
  const [state, setState] = useState<LaunchState>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const result = launchServices(platform, i18n);
    void result.then(setState);
    return () => {
      void result.then(async (launched) => {
        if (launched.status === 'ready') {
          await launched.services.stop();
        }
      });
    };
  }, [platform, i18n, attemptCount]);

  useEffect(() => {
    if (state.status !== 'loading') {
      platform.system.hideSplashScreen();
    }
  }, [platform, state.status]);

  function retry(): void {
    setState({ status: 'loading' });
    setAttemptCount((count) => count + 1);
  }

  return { state, retry };
}
