import { getErrorKind, type ErrorKind } from '../../lib/errors';
import { runUntilAborted } from '../unit/timeouts';
import type { JoinMethod, UnitInfo } from '../unit/types';
import type { SyncRun } from './syncRun';

/** After these failures the access point is running, and the rider can join it by hand. */
const JOIN_ERROR_KINDS: ErrorKind[] = [
  'wifiJoinFailed',
  'locationPermissionDenied',
  'locationServicesOff',
];

async function chooseJoinMethod(run: SyncRun): Promise<JoinMethod> {
  if (!(await run.platform.wifi.willPromptForLocation())) {
    return 'automatic';
  }
  run.reporter.setStage('explainingLocation');
  return runUntilAborted(() => run.joinMethodChoice, run.signal);
}

async function waitForManualJoin(run: SyncRun, joinErrorKind: ErrorKind | null): Promise<void> {
  run.reporter.setStage('joiningManually', joinErrorKind);
  await run.link.waitUntilReachable(run.deviceId, 'manual');
}

/** Resolves when the unit has answered over its Wi-Fi with the expected serial number. */
export async function joinUnitNetwork(run: SyncRun, info: UnitInfo): Promise<void> {
  const { deviceId, link, reporter } = run;
  const joinMethod = await chooseJoinMethod(run);
  reporter.setStage('joining');
  if (joinMethod === 'manual') {
    await link.startAccessPoint(info.wifiSsid);
    return waitForManualJoin(run, null);
  }
  try {
    await link.joinWifi(info.wifiSsid, info.wifiPassword);
  } catch (error) {
    const kind = getErrorKind(error);
    if (!JOIN_ERROR_KINDS.includes(kind)) {
      throw error;
    }
    // iOS also reports a failure when the phone is on the unit's network already.
    return (await link.isReachable(deviceId)) ? undefined : waitForManualJoin(run, kind);
  }
  await link.waitUntilReachable(deviceId, 'automatic');
}
