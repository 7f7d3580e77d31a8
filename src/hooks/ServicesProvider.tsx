import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { createQueryClient } from './queryClient';
import { useOnForeground } from './useOnForeground';
import { useQueryRefresh } from './useQueryRefresh';
import { ServicesContext } from './useServices';
import { useToasts } from './useToasts';
import { applyLanguage } from '../i18n/createI18n';
import type { Services } from '../services/createServices';

interface ServicesProviderProps {
  services: Services;
  children: ReactNode;
}

export function ServicesProvider({ services, children }: ServicesProviderProps): ReactElement {
  const { i18n, settings, platform, changes } = services;
  const { showError } = useToasts();
  const [queryClient] = useState(() => createQueryClient(showError));
  const language = useStore(settings.store, (state) => state.language);

  useQueryRefresh(queryClient, changes);
  useEffect(() => applyLanguage(i18n, language, platform.system), [i18n, language, platform]);
  // The date and the phone's language can change while the app is in the background.
  useOnForeground(() => {
    applyLanguage(i18n, language, platform.system);
    void queryClient.invalidateQueries();
  });

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}
