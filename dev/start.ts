/** `npm run dev`: runs the unit simulator, the print endpoint, the backend and Metro. */
import { existsSync } from 'node:fs';
import path from 'node:path';

import { DatabaseSetupError, startDevBackend, type DevBackend } from './backend/startDevBackend';
import { LOOPBACK_HOST, startMetro } from './metro';
import { startPrintServer } from './printServer';
import type { ServiceUrls } from './serviceUrls';
import { startUnitSimulator } from './simulator/startUnitSimulator';

const ENVIRONMENT_FILE = path.join(__dirname, '..', '.env');
/** Browser storage belongs to an origin, so a fixed port keeps the preview's data between runs. */
const METRO_PORT = 8081;
/** Long enough to see each step of pairing and sync. */
const RADIO_LATENCY_MS = 400;

/** Resolves with null when PostgreSQL is unavailable. The app then keeps its uploads queued. */
async function startOptionalBackend(host: string): Promise<DevBackend | null> {
  try {
    return await startDevBackend({ host, port: 0 });
  } catch (error) {
    if (!(error instanceof DatabaseSetupError)) {
      throw error;
    }
    console.warn(error.message);
    return null;
  }
}

async function runDevServices(): Promise<number> {
  if (existsSync(ENVIRONMENT_FILE)) {
    process.loadEnvFile(ENVIRONMENT_FILE);
  }
  const host = process.env.DEV_HOST || LOOPBACK_HOST;
  const simulator = await startUnitSimulator({
    host,
    ridesDirectory: process.env.UNIT_RIDES_DIRECTORY || undefined,
    radioLatencyMs: RADIO_LATENCY_MS,
  });
  const printServer = await startPrintServer();
  const backend = await startOptionalBackend(host);
  const urls: ServiceUrls = {
    simulatorUrl: simulator.baseUrl,
    backendUrl: backend?.url ?? null,
    printUrl: printServer.url,
  };
  const metro = await startMetro({
    host,
    preferredPort: METRO_PORT,
    environment: { EXPO_PUBLIC_SERVICE_URLS: JSON.stringify(urls) },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, metro.close);
  }

  const phoneHint =
    host === LOOPBACK_HOST
      ? 'set DEV_HOST to this computer’s LAN address'
      : `enter http://${host}:${metro.port} in the development build`;
  console.log(`
Leeway is running. Press Ctrl-C to stop.

  App in the browser   ${metro.url}
  Unit simulator       ${urls.simulatorUrl}
  Backend              ${urls.backendUrl ?? 'not running'}
  App on a phone       ${phoneHint}
`);

  const exitCode = await metro.exited;
  await Promise.all([simulator.close(), printServer.close(), backend?.close()]);
  return exitCode;
}

runDevServices().then(
  (exitCode) => process.exit(exitCode),
  (error: unknown) => {
    console.error(error);
    process.exit(1);
  },
);
