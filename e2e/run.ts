/** `npm run test:e2e -- [text…]`: runs the e2e/*.test.ts files whose name contains a text. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { runWithPreview } from './support/preview';

function findTestFiles(filters: string[]): string[] {
  const testFiles = readdirSync(__dirname)
    .filter((name) => name.endsWith('.test.ts'))
    .filter((name) => filters.length === 0 || filters.some((text) => name.includes(text)))
    .map((name) => path.join(__dirname, name));
  if (testFiles.length === 0) {
    throw new RangeError(`No test file in ${__dirname} matches [${filters.join(', ')}]`);
  }
  return testFiles;
}

async function runTests(testFiles: string[]): Promise<void> {
  const options = ['--import', 'tsx', '--test', '--test-concurrency=1', '--test-reporter=spec'];
  const child = spawn(process.execPath, [...options, ...testFiles], { stdio: 'inherit' });
  const [exitCode] = await once(child, 'exit');
  process.exitCode = exitCode ?? 1;
}

const testFiles = findTestFiles(process.argv.slice(2));
void runWithPreview(() => runTests(testFiles));
