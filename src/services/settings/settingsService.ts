import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Consent } from '../../domain/types';
import { createSerialQueue } from '../../lib/serialQueue';
import type { Platform } from '../../platform';

export const SETTINGS_KEY = 'settings';
const NO_CONSENT: Consent = { shareStats: false, surveys: false, email: null, updatedAt: 0 };

/** A missing or invalid field falls back to its most private value. */
const settingsSchema = z.object({
  hasCompletedWelcome: z.boolean().catch(false),
  isStreetMapEnabled: z.boolean().catch(false),
  language: z.enum(['system', 'en', 'de']).catch('system'),
  consent: z
    .object({
      shareStats: z.boolean(),
      surveys: z.boolean(),
      email: z.string().nullable(),
      updatedAt: z.number(),
    })
    .catch(NO_CONSENT),
});

export type Settings = z.infer<typeof settingsSchema>;
export type ConsentChange = Partial<Omit<Consent, 'updatedAt'>>;
export type SettingsChange = Partial<Omit<Settings, 'consent'>> & { consent?: ConsentChange };

export interface SettingsService {
  /** Changes only after the new value has been stored. */
  store: StoreApi<Settings>;
  updateSettings(change: SettingsChange): Promise<void>;
}

function parseSettings(json: string | null): Settings {
  try {
    return settingsSchema.parse(JSON.parse(json ?? '{}'));
  } catch {
    return settingsSchema.parse({});
  }
}

export async function loadSettingsService({
  preferences,
  clock,
}: Pick<Platform, 'preferences' | 'clock'>): Promise<SettingsService> {
  const initialSettings = parseSettings(await preferences.get(SETTINGS_KEY));
  const store = createStore<Settings>(() => initialSettings);
  const enqueue = createSerialQueue();

  async function updateSettings(change: SettingsChange): Promise<void> {
    const current = store.getState();
    const consent = change.consent
      ? { ...current.consent, ...change.consent, updatedAt: clock.now() }
      : current.consent;
    const next = { ...current, ...change, consent };
    await preferences.set(SETTINGS_KEY, JSON.stringify(next));
    store.setState(next);
  }

  return { store, updateSettings: (change) => enqueue(() => updateSettings(change)) };
}
