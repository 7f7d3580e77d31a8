import { hideToasts, openTab, press, waitForText } from './actions';
import type { Session } from './session';

/** Enough for the commuter scenario's three months of rides. */
const SYNC_TIMEOUT_MS = 180_000;

async function dismissToast({ page }: Session): Promise<void> {
  await page.getByTestId('toast').last().waitFor({ state: 'attached' });
  await hideToasts(page);
}

/** Starts on a tab with no unit paired, and ends on Devices. */
export async function pairUnit(session: Session): Promise<void> {
  const { t, simulator } = session;
  await openTab(session, 'Devices');
  await press(session, t('devices.pairUnit'));
  await press(session, t('devices.pairing.search'));
  await press(session, new RegExp(`^${simulator.unit.name},`));
  await waitForText(session, t('devices.pairAnother'));
  await dismissToast(session);
}

/** Starts on the first page of Welcome, leaves both toggles off, and ends on Rides. */
export async function completeWelcome(session: Session): Promise<void> {
  const { t, page } = session;
  for (const pageName of ['recording', 'consent'] as const) {
    await press(session, t('welcome.next'));
    const title = await page.getByText(t(`welcome.pages.${pageName}.title`)).elementHandle();
    // A click would scroll the page into view by itself, and hide a pager that does not move.
    await page.waitForFunction(
      (element) => element !== null && element.getBoundingClientRect().right <= innerWidth,
      title,
    );
  }
  await press(session, t('welcome.skipPairing'));
}

/** Starts on a tab with the unit paired, and ends on Rides after a clean sync. */
export async function syncRides(session: Session): Promise<void> {
  const { t, page, simulator } = session;
  await openTab(session, 'Devices');
  await press(session, t('devices.syncRidesFrom', { name: simulator.unit.name }));
  await page
    .getByRole('tab', { name: t('common.tabs.Rides'), selected: true })
    .waitFor({ timeout: SYNC_TIMEOUT_MS });
  await dismissToast(session);
}
