import { openTab, press, waitForText } from './actions';
import type { Session } from './session';

/** Starts on a tab with no unit paired, and ends on Devices. */
export async function pairUnit(session: Session): Promise<void> {
  const { t, simulator } = session;
  await openTab(session, 'Devices');
  await press(session, t('devices.pairUnit'));
  await press(session, t('devices.pairing.search'));
  await press(session, new RegExp(`^${simulator.unit.name},`));
  await waitForText(session, t('devices.pairAnother'));
}
