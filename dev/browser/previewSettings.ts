import { z } from 'zod';

/** localStorage keys. The end-to-end harness writes them, and so can the browser's console. */
export const SERVICE_URLS_KEY = 'leeway-service-urls';
export const SWITCHES_KEY = 'leeway-switches';

const switchesSchema = z.strictObject({
  /** `pending` suspends every statement until the switch changes. `failing` rejects it. */
  database: z.enum(['working', 'pending', 'failing']).default('working'),
  /** Limits the `database` switch to statements that contain this text. */
  databaseStatementFilter: z.string().default(''),
  isDatabaseOpenFailing: z.boolean().default(false),
  isPreferencesWriteFailing: z.boolean().default(false),
  isFileWriteFailing: z.boolean().default(false),
  /** Inverts the first byte read from every file whose path starts with this prefix. */
  damagedPathPrefix: z.string().nullable().default(null),
  printer: z.enum(['working', 'pending', 'failing']).default('working'),
  isExportFailing: z.boolean().default(false),
  isPhotosPermissionDenied: z.boolean().default(false),
  /** `crashing` throws while rendering. */
  videoSurface: z.enum(['working', 'undecodable', 'crashing']).default('working'),
  /** Read at launch. `none` is a build without a Maps key; `pending` never loads its tiles. */
  streetMap: z.enum(['none', 'working', 'pending']).default('none'),
  /** Read at launch. The system's text size. */
  fontScale: z.number().min(1).max(3).default(1),
  /** Read at launch. */
  operator: z.object({ name: z.string(), contact: z.string() }).nullable().default(null),
});

/** They put the stand-ins into states that a working browser does not reach. */
export type Switches = z.infer<typeof switchesSchema>;

export function readSwitches(): Switches {
  return switchesSchema.parse(JSON.parse(localStorage.getItem(SWITCHES_KEY) ?? '{}'));
}
