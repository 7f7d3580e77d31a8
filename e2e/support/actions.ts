import { readFile } from 'node:fs/promises';
import type { FileChooser, Locator, Page } from 'playwright-core';

import type { TabParamList } from '../../src/navigation/routes';
import type { Session } from './session';

type Role = Parameters<Page['getByRole']>[0];

/** A string matches the whole label. Among equal labels the last wins, which is a sheet's. */
export function getControl(
  { page }: Session,
  name: string | RegExp,
  role: Role = 'button',
): Locator {
  return page.getByRole(role, { name, exact: true }).last();
}

export async function press(session: Session, name: string | RegExp, role?: Role): Promise<void> {
  await getControl(session, name, role).click();
}

export async function openTab(session: Session, name: keyof TabParamList): Promise<void> {
  await press(session, session.t(`common.tabs.${name}`), 'tab');
}

export async function typeText(session: Session, label: string, text: string): Promise<void> {
  await getControl(session, label, 'textbox').fill(text);
}

/** A string matches any part of a visible text. */
export async function waitForText({ page }: Session, text: string | RegExp): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Runs `action`, and returns the first file that it exports. */
export async function receiveExport(
  { page }: Session,
  action: () => Promise<void>,
): Promise<{ name: string; bytes: Buffer }> {
  const [download] = await Promise.all([page.waitForEvent('download'), action()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** Runs `action`, and answers the file picker that it opens with `files`. */
export async function pickFiles(
  { page }: Session,
  files: Parameters<FileChooser['setFiles']>[0],
  action: () => Promise<void>,
): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), action()]);
  await chooser.setFiles(files);
}

/** Scenes are faster than a rider, so a toast would otherwise cover the following screens. */
export async function hideToasts(page: Page): Promise<void> {
  await page.getByTestId('toast').evaluateAll((toasts) => {
    toasts.forEach((toast) => (toast.style.visibility = 'hidden'));
  });
}
