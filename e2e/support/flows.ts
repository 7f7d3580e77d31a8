import { openTab, press, waitForText } from './actions';
import type { Session } from './session';

/** Enough for the commuter scenario's three months of rides. */
const SYNC_TIMEOUT_MS = 180_000;

/** Starts on a tab with no unit paired, and ends on Devices. */
export async function pairUnit(session: Session): Promise<void> {
  const { t, simulator } = session;
  await openTab(session, 'Devices');
  await press(session, t('devices.pairUnit'));
  await press(session, t('devices.pairing.search'));
  await press(session, new RegExp(`^${simulator.unit.name},`));
  await waitForText(session, t('devices.pairAnother'));
}

/** Starts on the first page of Welcome, leaves both toggles off, and ends on Rides. */
export async function completeWelcome(session: Session): Promise<void> {
  const { t, page } = session;
  for (const pageName of ['recording', 'consent'] as const) {
    await press(session, t('welcome.next'));
    // A trial click waits until the page has stopped scrolling.
    await page.getByText(t(`welcome.pages.${pageName}.title`)).click({ trial: true });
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
}
