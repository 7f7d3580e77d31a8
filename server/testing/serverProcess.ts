import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import type { Environment } from '../config';

export interface ServerProcess {
  url: string;
  /** Everything that the process has written to stdout and stderr. */
  getOutput(): string;
  /** Sends SIGTERM and returns the exit code. */
  stop(): Promise<number | null>;
}

/** Starts the production entry point on a free loopback port. Rejects with its output on exit. */
export function startServerProcess(environment: Environment): Promise<ServerProcess> {
  const serverDirectory = path.join(__dirname, '..');
  const child = spawn(process.execPath, ['--import', 'tsx', 'main.ts'], {
    cwd: serverDirectory,
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...environment },
  });
  const closed = once(child, 'close');
  let output = '';

  async function stop(): Promise<number | null> {
    child.kill('SIGTERM');
    await closed;
    return child.exitCode;
  }

  return new Promise((resolve, reject) => {
    const appendOutput = (chunk: Buffer): void => {
      output += chunk.toString();
      const url = /listening at (http:[^"]+)"/.exec(output)?.[1];
      if (url !== undefined) {
        resolve({ url, getOutput: () => output, stop });
      }
    };
    child.stdout.on('data', appendOutput);
    child.stderr.on('data', appendOutput);
    child.on('close', (code) => reject(new Error(`server exited with code ${code}: ${output}`)));
  });
}
