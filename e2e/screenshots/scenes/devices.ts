import type { RadioFault } from '../../../dev/simulator/state';
import { getControl, openTab, press, typeText, waitForText } from '../../support/actions';
import { pairUnit, syncRides } from '../../support/flows';
import type { Scene, SceneSession } from '../scene';

const SCAN_FAULTS: RadioFault[] = [
  'bluetoothOff',
  'bluetoothPermissionDenied',
  'locationServicesOff',
  'unitNotFound',
];
const CONNECTION_FAULTS: RadioFault[] = ['bondingRefused', 'connectionLost'];
const UNIT_LABEL = /^BikeCam 4F2A,/;
const PASSWORD_STORAGE_KEY = 'secret:wifi-password.BC-2026-4F2A';
const RADIO_LATENCY_MS = 3000;

async function captureError(session: SceneSession, fault: RadioFault): Promise<void> {
  await session.page.getByText(session.t(`errors.${fault}.title`)).waitFor({ timeout: 30_000 });
  await session.capture(`pairing-${fault}`);
}

async function waitForToastsToClose({ page }: SceneSession): Promise<void> {
  await page.getByRole('alert').first().waitFor({ state: 'hidden' });
}

async function openPairing(session: SceneSession): Promise<void> {
  await openTab(session, 'Devices');
  await press(session, session.t('devices.pairUnit'));
}

async function saveThreshold(session: SceneSession): Promise<void> {
  const { t, capture, captureScrolled } = session;
  await press(session, new RegExp(`^${t('devices.threshold.action')}`));
  await press(session, t('devices.threshold.increase'));
  await press(session, t('devices.threshold.increase'));
  await captureScrolled('threshold-sheet');
  await press(session, t('common.save'));
  await session.page.getByText(t('devices.threshold.writing')).scrollIntoViewIfNeeded();
  await capture('threshold-writing');
}

export const scenes: Scene[] = [
  {
    name: 'pairing',
    options: { scenario: 'severalUnits' },
    async run(session) {
      const { t, simulator, capture, captureScrolled } = session;
      await openTab(session, 'Devices');
      await capture('list-empty');
      await press(session, t('devices.pairUnit'));
      await captureScrolled('pairing-intro');
      simulator.link.radioLatencyMs = RADIO_LATENCY_MS;
      await press(session, t('devices.pairing.search'));
      await capture('pairing-searching');
      await getControl(session, UNIT_LABEL).waitFor();
      await captureScrolled('pairing-found');
      await press(session, UNIT_LABEL);
      await capture('pairing-connecting');
      simulator.link.radioLatencyMs = 0;
      await waitForText(session, t('devices.pairAnother'));
      await capture('list-paired');
      await press(session, t('devices.pairAnother'));
      await press(session, t('devices.pairing.search'));
      await waitForText(session, t('devices.pairing.alreadyPaired'));
      await capture('pairing-already-paired');
      await press(session, /^BikeCam 0B3E,/);
      await waitForText(session, t('devices.pairedCount', { count: 2 }));
      await captureScrolled('list-several');
    },
  },
  {
    name: 'pairing errors',
    options: { scenario: 'bluetoothOff' },
    async run(session) {
      const { t, simulator } = session;
      await openPairing(session);
      let startLabel: string = t('devices.pairing.search');
      for (const fault of [...SCAN_FAULTS, ...CONNECTION_FAULTS, 'bluetoothUnsupported' as const]) {
        simulator.phone.radioFault = fault;
        await press(session, startLabel);
        if (CONNECTION_FAULTS.includes(fault)) {
          await press(session, UNIT_LABEL);
        }
        await captureError(session, fault);
        startLabel = t('common.tryAgain');
      }
    },
  },
  {
    name: 'detail',
    async run(session) {
      const { t, simulator, capture, captureScrolled } = session;
      await pairUnit(session);
      await syncRides(session);
      await openTab(session, 'Devices');
      await waitForToastsToClose(session);
      await press(session, UNIT_LABEL);
      await press(session, t('devices.rename.action'));
      await capture('rename-sheet');
      await typeText(session, t('devices.rename.label'), ' ');
      await press(session, t('common.save'));
      await capture('rename-empty');
      await typeText(session, t('devices.rename.label'), 'Commuter bike');
      await press(session, t('common.save'));
      await session.page.getByText(t('devices.rename.done')).waitFor();
      await waitForToastsToClose(session);
      await captureScrolled('detail');
      await press(session, t('devices.wifi.show'));
      await capture('detail-password');
      await press(session, t('devices.wifi.hide'));
      simulator.phone.radioFault = 'unitNotFound';
      simulator.link.radioLatencyMs = RADIO_LATENCY_MS;
      await saveThreshold(session);
      await session.page.getByText(t('devices.threshold.writing')).waitFor({ state: 'hidden' });
      await capture('threshold-pending-toast');
      await waitForToastsToClose(session);
      await capture('threshold-pending');
      await press(session, t('devices.forget.action'));
      await capture('forget-sheet');
      await press(session, t('common.cancel'));
      await press(session, t('common.back'));
      await capture('list-pending');
    },
  },
  {
    name: 'deleted rides',
    async run(session) {
      const { t, capture } = session;
      await pairUnit(session);
      await syncRides(session);
      await openTab(session, 'Settings');
      await press(session, new RegExp(`^${t('settings.deleteAll.action')}`));
      await typeText(session, t('settings.deleteAll.field'), 'DELETE');
      await press(session, t('settings.deleteAll.confirm'));
      await waitForText(session, t('settings.deleteAll.done'));
      await waitForToastsToClose(session);
      await openTab(session, 'Devices');
      await press(session, UNIT_LABEL);
      await getControl(session, t('devices.forget.action')).scrollIntoViewIfNeeded();
      await capture('detail-deleted-rides');
      await press(session, new RegExp(`^${t('devices.deletedRides.action')}`));
      await capture('deleted-rides-sheet');
    },
  },
  {
    name: 'loading and failing',
    async run(session) {
      const { t, capture } = session;
      await openPairing(session);
      await press(session, t('devices.pairing.search'));
      await session.setSwitches({ database: 'failing', databaseStatementFilter: 'NULLS LAST' });
      await press(session, UNIT_LABEL);
      await waitForText(session, t('errors.unexpected.title'));
      await waitForToastsToClose(session);
      await capture('list-error');
      await session.setSwitches({ database: 'working' });
      await press(session, t('common.tryAgain'));
      await getControl(session, UNIT_LABEL).waitFor();
      await session.setSwitches({ database: 'pending', databaseStatementFilter: 'FROM devices' });
      await press(session, UNIT_LABEL);
      await capture('detail-loading');
      await session.setSwitches({ database: 'working' });
      await session.page.evaluate((key) => localStorage.removeItem(key), PASSWORD_STORAGE_KEY);
      await press(session, t('devices.wifi.show'));
      await getControl(session, t('devices.wifi.pairAgain')).scrollIntoViewIfNeeded();
      await capture('detail-password-missing');
    },
  },
];
