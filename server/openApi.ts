import path from 'node:path';

import { createApp } from './app';
import { readConfig } from './config';

export const OPENAPI_FILE_PATH = path.join(__dirname, '..', 'docs', 'openapi.json');

export async function createOpenApiDocument(): Promise<object> {
  // No request is handled, so the application never connects to this address.
  const app = await createApp(readConfig({ DATABASE_URL: 'postgres://unused.invalid' }));
  await app.ready();
  const document = app.swagger();
  await app.close();
  return document;
}
