import { z } from 'zod';

const serviceUrlsSchema = z.object({
  simulatorUrl: z.url(),
  backendUrl: z.url().nullable(),
  printUrl: z.url(),
});

export type ServiceUrls = z.infer<typeof serviceUrlsSchema>;

/** Parses the JSON that dev/start.ts passes to Metro in EXPO_PUBLIC_SERVICE_URLS. */
export function parseServiceUrls(json: string | undefined): ServiceUrls {
  if (json === undefined) {
    throw new Error('EXPO_PUBLIC_SERVICE_URLS is not set; start Metro with `npm run dev`');
  }
  return serviceUrlsSchema.parse(JSON.parse(json));
}
