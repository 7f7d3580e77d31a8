import type { i18n as I18n } from 'i18next';

import { openDatabase, type Database } from '../database/database';
import type { Language } from '../domain/types';
import { createFormatter, type Formatter } from '../i18n/formatter';
import type { Platform } from '../platform';
import { createUnitNetworkStore, type UnitNetworkStore } from '../stores/unitNetworkStore';
import { createChangeNotifier, type ChangeNotifier } from './changeNotifier';
import { createHasher, type Hasher } from './hashing';
import { loadSettingsService, type SettingsService } from './settings/settingsService';

/** What every service factory receives. */
export interface ServiceContext {
  platform: Platform;
  database: Database;
  settings: SettingsService;
  changes: ChangeNotifier;
  hasher: Hasher;
  unitNetwork: UnitNetworkStore;
  i18n: I18n;
  formatters: Record<Language, Formatter>;
}

export async function createServiceContext(
  platform: Platform,
  i18n: I18n,
): Promise<ServiceContext> {
  return {
    platform,
    settings: await loadSettingsService(platform),
    database: await openDatabase(platform.openDatabase),
    changes: createChangeNotifier(),
    hasher: createHasher(platform),
    unitNetwork: createUnitNetworkStore(),
    i18n,
    formatters: {
      en: createFormatter('en', i18n, platform.clock),
      de: createFormatter('de', i18n, platform.clock),
    },
  };
}
