import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { AppConfig } from '../platform';

/** The part of app.config.ts that the app reads. */
const manifestSchema = z.object({
  version: z.string(),
  extra: z.object({
    unitBaseUrl: z.string(),
    backendUrl: z.string().optional(),
    operator: z.object({ name: z.string(), contact: z.string() }).optional(),
    googleMapsPlatforms: z.array(z.string()),
  }),
});

export function readAppConfig(): AppConfig {
  const { version, extra } = manifestSchema.parse(Constants.expoConfig);
  return {
    version,
    unitBaseUrl: extra.unitBaseUrl,
    backendUrl: extra.backendUrl ?? null,
    operator: extra.operator ?? null,
  };
}

export function hasGoogleMapsKey(): boolean {
  return manifestSchema.parse(Constants.expoConfig).extra.googleMapsPlatforms.includes(Platform.OS);
}
