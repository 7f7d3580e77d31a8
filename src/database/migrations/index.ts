import { CREATE_DEVICES } from './001-devices';
import { CREATE_RIDES } from './002-rides';
import { CREATE_EVIDENCE } from './003-evidence';
import { CREATE_SHARING } from './004-sharing';

/** `PRAGMA user_version` counts the applied entries. A released entry never changes. */
export const MIGRATIONS: readonly string[] = [
  CREATE_DEVICES,
  CREATE_RIDES,
  CREATE_EVIDENCE,
  CREATE_SHARING,
];
