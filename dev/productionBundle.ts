import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const REPOSITORY_ROOT = path.join(__dirname, '..');
const PLATFORMS = ['ios', 'android'] as const;

export interface ProductionBundle {
  platform: (typeof PLATFORMS)[number];
  sizeBytes: number;
  /** Relative to the repository root. */
  modulePaths: string[];
}

interface ExportMetadata {
  fileMetadata: Record<ProductionBundle['platform'], { bundle: string }>;
}

async function readJson<Value>(filePath: string): Promise<Value> {
  return JSON.parse(await readFile(filePath, 'utf8'));
}

async function readBundle(
  outputDirectory: string,
  platform: ProductionBundle['platform'],
): Promise<ProductionBundle> {
  const metadata = await readJson<ExportMetadata>(path.join(outputDirectory, 'metadata.json'));
  const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
  const { sources } = await readJson<{ sources: string[] }>(`${bundlePath}.map`);
  return {
    platform,
    sizeBytes: (await stat(bundlePath)).size,
    modulePaths: sources.map((source) => source.replace(/^\//, '')),
  };
}

/** Exports the production entry for both platforms, with source maps as in a release build. */
export async function exportProductionBundles(
  format: 'hermes' | 'javascript',
): Promise<ProductionBundle[]> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'leeway-export-'));
  const options = ['--output-dir', outputDirectory, '--source-maps'];
  if (format === 'javascript') {
    options.push('--no-bytecode');
  }
  try {
    await promisify(execFile)(
      process.execPath,
      [require.resolve('expo/bin/cli'), 'export', ...options],
      { cwd: REPOSITORY_ROOT, env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
    );
    return await Promise.all(PLATFORMS.map((platform) => readBundle(outputDirectory, platform)));
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
}
