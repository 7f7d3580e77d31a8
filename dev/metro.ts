import { spawn, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

export const LOOPBACK_HOST = '127.0.0.1';

const POLL_INTERVAL_MS = 200;

export interface MetroOptions {
  /** The address that clients use. Any other than loopback makes Metro listen on the LAN. */
  host?: string;
  /** A free port is used when this one is taken or omitted. */
  preferredPort?: number;
  environment?: Record<string, string>;
  stdio: StdioOptions;
}

export interface Metro {
  /** The address of the browser preview. */
  url: string;
  port: number;
  /** Resolves with the exit code when the process ends. */
  exited: Promise<number>;
  close(): Promise<void>;
}

async function findFreePort(preferredPort: number): Promise<number> {
  const server = createServer().listen(preferredPort);
  try {
    await once(server, 'listening');
  } catch (error) {
    if (preferredPort === 0) {
      throw error;
    }
    return findFreePort(0);
  }
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function isResponding(url: string): Promise<boolean> {
  const response = await fetch(`${url}/status`).catch(() => null);
  return response?.ok ?? false;
}

/** Serves the dev entry to browsers and to development builds, and resolves once it listens. */
export async function startMetro({
  host = LOOPBACK_HOST,
  preferredPort = 0,
  environment,
  stdio,
}: MetroOptions): Promise<Metro> {
  const port = await findFreePort(preferredPort);
  const hostType = host === LOOPBACK_HOST ? 'localhost' : 'lan';
  const options = ['--dev-client', '--host', hostType, '--port', String(port)];
  const child = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', __dirname, ...options],
    {
      stdio,
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        // Otherwise Expo CLI announces itself over Bonjour and downloads its debugger.
        EXPO_UNSTABLE_HEADLESS: '1',
        // The repository's tsconfig.json covers this workspace.
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        REACT_NATIVE_PACKAGER_HOSTNAME: host,
        ...environment,
      },
    },
  );
  const exited = once(child, 'exit').then(([exitCode]): number => exitCode ?? 0);

  // Browser storage needs a secure context, which a LAN address is not.
  const url = `http://${LOOPBACK_HOST}:${port}`;
  while (!(await isResponding(url))) {
    if (child.exitCode !== null || child.signalCode !== null) {
      throw new Error(`Metro exited with ${child.exitCode ?? child.signalCode} before it listened`);
    }
    await sleep(POLL_INTERVAL_MS);
  }

  return {
    url,
    port,
    exited,
    async close() {
      child.kill();
      await exited;
    },
  };
}
