import { launchChromium } from '../../dev/chromium';
import { startMetro } from '../../dev/metro';

const COLD_BUILD_TIMEOUT_MS = 300_000;

/** Metro builds on the first request, which must not count against a test's timeouts. */
async function buildBundles(url: string): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    page.setDefaultTimeout(COLD_BUILD_TIMEOUT_MS);
    // Without service addresses the app stops with an error, once all of its code has loaded.
    await Promise.all([page.waitForEvent('pageerror'), page.goto(url)]);
  } finally {
    await browser.close();
  }
}

/** Runs `work` with PREVIEW_URL set. Metro is started only when the variable is not set yet. */
export async function runWithPreview<Result>(work: () => Promise<Result>): Promise<Result> {
  if (process.env.PREVIEW_URL) {
    return work();
  }
  // CI turns off file watching, so that an edit does not change the app during a run.
  const metro = await startMetro({ environment: { CI: '1' }, stdio: 'ignore' });
  try {
    await buildBundles(metro.url);
    process.env.PREVIEW_URL = metro.url;
    return await work();
  } finally {
    await metro.close();
  }
}

export function getPreviewUrl(): string {
  if (!process.env.PREVIEW_URL) {
    throw new Error('PREVIEW_URL is not set; use `npm run test:e2e` or `npm run screenshots`');
  }
  return process.env.PREVIEW_URL;
}
