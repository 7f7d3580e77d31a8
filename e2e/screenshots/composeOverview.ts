/** Composes the README's image from four pictures of `npm run screenshots`. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { launchChromium } from '../../dev/chromium';
import { colors } from '../../src/theme';

const REPOSITORY_ROOT = path.join(__dirname, '..', '..');
const PICTURE_NAMES = [
  'rides-list',
  'rides-detail',
  'evidence-event-close-overtake',
  'rides-hotspots',
];

function renderPicture(name: string): string {
  const filePath = path.join(REPOSITORY_ROOT, 'test-results/screenshots/en', `${name}.png`);
  const source = `data:image/png;base64,${readFileSync(filePath, 'base64')}`;
  return `<img src="${source}" style="width: 390px; border-radius: 24px">`;
}

async function composeOverview(): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    await page.setContent(
      `<main style="display: inline-flex; gap: 32px; padding: 32px; background: ${colors.border}">
        ${PICTURE_NAMES.map(renderPicture).join('')}
      </main>`,
    );
    await page.locator('main').screenshot({ path: path.join(REPOSITORY_ROOT, 'docs/screens.png') });
  } finally {
    await browser.close();
  }
}

void composeOverview();
