import { useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from './components/ToastHost';
import { CrashBoundary } from './features/launch/CrashBoundary';
import { RecoveryView } from './features/launch/RecoveryView';
import { ServicesProvider } from './hooks/ServicesProvider';
import { useLaunch } from './hooks/useLaunch';
import { createI18n, selectLanguage } from './i18n/createI18n';
import { describeError } from './i18n/describeError';
import { RootNavigator } from './navigation/RootNavigator';
import type { Platform } from './platform';

export function App({ platform }: { platform: Platform }): ReactElement {
  const [i18n] = useState(() => createI18n(selectLanguage(platform.system.getLanguageCodes())));
  const { state, retry } = useLaunch(platform, i18n);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <ToastHost>
            {state.status === 'failed' && (
              <RecoveryView
                {...describeError(state.error, i18n.t)}
                actionLabel={i18n.t('common.tryAgain')}
                onAction={retry}
              />
            )}
            {state.status === 'ready' && (
              <CrashBoundary>
                <ServicesProvider services={state.services}>
                  <RootNavigator />
                </ServicesProvider>
              </CrashBoundary>
            )}
          </ToastHost>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
