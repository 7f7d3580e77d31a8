/** `npm run screenshots -- [area…] [--language en|de] [--scene text] [--large-text]` */
import { readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';

import type { Language } from '../../src/domain/types';
import { runWithPreview } from '../support/preview';
import { DEFAULT_VIEWPORT, runSession, type SessionOptions } from '../support/session';
import { capturePage, captureScrolledPages } from './capture';
import type { Scene } from './scene';

const SCENES_DIRECTORY = path.join(__dirname, 'scenes');
const OUTPUT_DIRECTORY = path.join(__dirname, '..', '..', 'test-results', 'screenshots');
/** German has the longer texts, so it gets the smallest supported phone. */
const VIEWPORTS = { en: DEFAULT_VIEWPORT, de: { width: 320, height: 568 } };

interface Job {
  area: string;
  language: Language;
  scene: Scene;
  hasLargeText: boolean;
}

async function listJobs(): Promise<Job[]> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      language: { type: 'string' },
      scene: { type: 'string', default: '' },
      'large-text': { type: 'boolean', default: false },
    },
  });
  const allAreas = readdirSync(SCENES_DIRECTORY).map((name) => path.basename(name, '.ts'));
  const areas = positionals.length > 0 ? z.enum(allAreas).array().parse(positionals) : allAreas;
  const languageSchema = z.enum(['en', 'de']);
  const languages = values.language
    ? [languageSchema.parse(values.language)]
    : languageSchema.options;

  const jobs: Job[] = [];
  for (const area of areas) {
    const { scenes }: { scenes: Scene[] } = await import(`./scenes/${area}.ts`);
    for (const scene of scenes.filter(({ name }) => name.includes(values.scene))) {
      const hasLargeText = values['large-text'];
      jobs.push(...languages.map((language) => ({ area, language, scene, hasLargeText })));
    }
  }
  if (jobs.length === 0) {
    throw new RangeError(`No scene name contains "${values.scene}"`);
  }
  return jobs;
}

/** Returns the reasons why the scene failed. */
async function runJob({ area, language, scene, hasLargeText }: Job): Promise<string[]> {
  const directoryName = hasLargeText ? `${language}-large-text` : language;
  const getPathPrefix = (name: string): string =>
    path.join(OUTPUT_DIRECTORY, directoryName, `${area}-${name}`);
  const failurePathPrefix = getPathPrefix(`FAILED-${scene.name.replace(/\W+/g, '-')}`);
  rmSync(`${failurePathPrefix}.png`, { force: true });

  const options: SessionOptions = {
    ...scene.options,
    settings: { hasCompletedWelcome: true, ...scene.options?.settings },
    language,
    switches: { fontScale: hasLargeText ? 2 : 1, ...scene.options?.switches },
    viewport: hasLargeText ? DEFAULT_VIEWPORT : VIEWPORTS[language],
    deviceScaleFactor: 2,
  };
  const failures: string[] = [];
  await runSession(options, async (session) => {
    const { page, consoleProblems } = session;
    try {
      await scene.run({
        ...session,
        capture: (name) => capturePage(page, getPathPrefix(name)),
        captureScrolled: (name) => captureScrolledPages(page, getPathPrefix(name)),
      });
    } catch (error) {
      failures.push(`${String(error)}\nSee ${failurePathPrefix}.png`);
      await capturePage(page, failurePathPrefix);
    }
    failures.push(...consoleProblems.filter((text) => !scene.expectedConsoleProblems?.test(text)));
  }).catch((error: unknown) => failures.push(String(error)));
  return [...new Set(failures)];
}

async function runJobs(jobs: Job[]): Promise<void> {
  for (const job of jobs) {
    const failures = await runJob(job);
    const verdict = failures.length === 0 ? 'ok' : 'FAILED';
    console.log(`${verdict} ${job.area}: ${job.scene.name} (${job.language})`);
    for (const failure of failures) {
      console.log(failure.replace(/^/gm, '    '));
      process.exitCode = 1;
    }
  }
  console.log(`The screenshots are in ${OUTPUT_DIRECTORY}`);
}

void listJobs().then((jobs) => runWithPreview(() => runJobs(jobs)));
