import type { ScenarioName } from '../../../dev/simulator/scenarios';
import type { ErrorKind } from '../../../src/lib/errors';
import { getControl, press, waitForText } from '../../support/actions';
import { pairUnit } from '../../support/flows';
import type { Session } from '../../support/session';
import type { Scene } from '../scene';

const LINK_ERRORS: [ScenarioName, ErrorKind][] = [
  ['bluetoothOff', 'bluetoothOff'],
  ['bluetoothPermissionDenied', 'bluetoothPermissionDenied'],
  ['noUnit', 'unitNotFound'],
  ['bondingRefused', 'bondingRefused'],
  ['connectionLost', 'connectionLost'],
  ['wrongUnit', 'wrongUnit'],
  ['localNetworkDenied', 'localNetworkDenied'],
];
/** Longer than the app's wait for the unit after a join, and than one clip on the slow link. */
const LONG_WAIT_MS = 60_000;

/** Starts on Devices. */
async function startSync(session: Session, scenario?: ScenarioName): Promise<void> {
  const { t, simulator } = session;
  if (scenario) {
    simulator.setScenario(scenario);
  }
  await press(session, t('devices.syncRidesFrom', { name: simulator.unit.name }));
}

export const scenes: Scene[] = [
  {
    name: 'connection',
    async run(session) {
      const { t, simulator, capture, captureScrolled } = session;
      await pairUnit(session);
      simulator.setScenario('locationPrompt');
      simulator.phone.radioFault = 'locationPermissionDenied';
      simulator.link.radioLatencyMs = 5000;
      await startSync(session);
      await waitForText(session, t('sync.connecting.title'));
      await capture('connecting');
      await waitForText(session, t('sync.location.title'));
      await captureScrolled('location-explanation');
      await press(session, t('sync.location.continue'));
      await press(session, t('devices.wifi.show'));
      await capture('joining');
      await waitForText(session, t('sync.manualJoin.title'));
      await captureScrolled('manual-join');
      simulator.joinWifiByHand();
      await waitForText(session, t('sync.rideCount', { count: 2 }));
      await capture('done');
    },
  },
  {
    name: 'link errors',
    async run(session) {
      const { t, page, capture } = session;
      await pairUnit(session);
      for (const [scenario, kind] of LINK_ERRORS) {
        await startSync(session, scenario);
        await page.getByText(t(`errors.${kind}.title`)).waitFor({ timeout: LONG_WAIT_MS });
        await capture(`error-${kind}`);
        await press(session, t('common.back'));
      }
    },
  },
  {
    name: 'transfer',
    async run(session) {
      const { t, page, simulator, capture, captureScrolled } = session;
      await pairUnit(session);
      await startSync(session, 'slowLink');
      await page
        .getByText(t('sync.copyingClip', { number: 2, total: 3 }))
        .waitFor({ timeout: LONG_WAIT_MS });
      simulator.link.bytesPerSecond = 1_000_000;
      await waitForText(session, t('sync.clipStatus.ready'));
      await captureScrolled('copying');
      await press(session, t('common.back'));
      await waitForText(session, t('sync.leave.title'));
      await capture('leave');
      await press(session, t('sync.leave.cancel'));
      await getControl(session, t('sync.leave.cancel')).waitFor({ state: 'hidden' });
      await press(session, t('common.cancel'));
      await waitForText(session, t('sync.result.cancelled'));
      await capture('cancelled');

      await press(session, t('sync.result.continue'));
      await waitForText(session, t('sync.copyingClip', { number: 1, total: 2 }));
      simulator.unit.isAccessPointOn = false;
      await waitForText(session, t('sync.result.stopped'));
      await captureScrolled('stopped');
    },
  },
  {
    name: 'many rides',
    async run(session) {
      const { t, simulator, capture } = session;
      await pairUnit(session);
      simulator.setScenario('commuter');
      simulator.injectFault({ kind: 'stall', path: '/v1/rides/', skipCount: 2 });
      await startSync(session);
      await waitForText(session, ` · ${t('sync.rideStatus.imported')}`);
      await capture('importing');
    },
  },
  {
    name: 'results',
    async run(session) {
      const { t, simulator, capture, captureScrolled } = session;
      await pairUnit(session);
      await startSync(session, 'lowStorage');
      await waitForText(session, t('sync.result.paused'));
      await capture('paused');

      simulator.setScenario('malformedRide');
      simulator.injectFault({ kind: 'corrupt', path: '/v1/clips/c-16' });
      simulator.clips.delete('c-17');
      await press(session, t('sync.result.continue'));
      await waitForText(session, t('sync.result.incomplete'));
      await captureScrolled('incomplete');
    },
  },
];
