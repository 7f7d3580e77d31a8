import { LeewayError, type ErrorKind } from '../../lib/errors';
import { sleep, throwIfAborted } from '../../lib/timers';
import type { ServiceContext } from '../serviceContext';
import { createBluetoothSession } from './bluetoothSession';
import { DEFAULT_LINK_TIMEOUTS, runUntilAborted, type LinkTimeouts } from './timeouts';
import type { JoinMethod, UnitLink, UnitLinkFactory } from './types';
import { createUnitApi } from './unitApi';

type LinkContext = Pick<ServiceContext, 'platform' | 'unitNetwork'>;

const SILENCE_ERROR_KINDS: Record<JoinMethod, ErrorKind> = {
  automatic: 'localNetworkDenied',
  manual: 'wifiJoinFailed',
};

function createUnitLink(
  { platform, unitNetwork }: LinkContext,
  timeouts: LinkTimeouts,
  signal: AbortSignal,
): UnitLink {
  const bluetooth = createBluetoothSession(platform.bluetooth, timeouts, signal);
  const api = createUnitApi(platform, timeouts, signal);
  /** Set from the start of the access point until `rejoinNormal`. */
  let accessPointSsid: string | null = null;

  async function startAccessPoint(ssid: string): Promise<void> {
    accessPointSsid = ssid;
    unitNetwork.setState({ isOnUnitWifi: true });
    await bluetooth.startAccessPoint();
  }

  async function joinNetwork(ssid: string, password: string): Promise<void> {
    try {
      await platform.wifi.join(ssid, password);
    } finally {
      // A join cannot be aborted, so it can end after `rejoinNormal`.
      if (!unitNetwork.getState().isOnUnitWifi) {
        await platform.wifi.leave(ssid);
      }
    }
  }

  async function isReachable(serialNumber: string): Promise<boolean> {
    // On another network, a router can answer at the unit's address, which is also a failure.
    const receivedSerialNumber = await api.fetchSerialNumber().catch(() => null);
    throwIfAborted(signal);
    if (receivedSerialNumber !== null && receivedSerialNumber !== serialNumber) {
      throw new LeewayError(
        'wrongUnit',
        `serialNumber must be ${serialNumber}, received ${receivedSerialNumber}`,
      );
    }
    return receivedSerialNumber !== null;
  }

  async function waitUntilReachable(serialNumber: string, joinMethod: JoinMethod): Promise<void> {
    const timeoutMs = joinMethod === 'manual' ? timeouts.manualJoinMs : timeouts.automaticJoinMs;
    const deadline = performance.now() + timeoutMs;
    for (;;) {
      if (joinMethod === 'manual') {
        await runUntilAborted(() => platform.wifi.bindToCurrentNetwork(), signal);
      }
      if (await isReachable(serialNumber)) {
        return;
      }
      if (performance.now() >= deadline) {
        throw new LeewayError(SILENCE_ERROR_KINDS[joinMethod], `No answer within ${timeoutMs} ms`);
      }
      await sleep(timeouts.probeIntervalMs, signal);
    }
  }

  return {
    scan: bluetooth.scan,
    connect: bluetooth.connect,
    readInfo: bluetooth.readInfo,
    writeThreshold: bluetooth.writeThreshold,
    disconnect: bluetooth.disconnect,
    listRides: api.listRides,
    fetchRide: api.fetchRide,
    fetchClip: api.fetchClip,
    startAccessPoint,
    isReachable,
    waitUntilReachable,

    async joinWifi(ssid, password) {
      await startAccessPoint(ssid);
      await runUntilAborted(() => joinNetwork(ssid, password), signal);
    },

    async rejoinNormal() {
      if (accessPointSsid !== null) {
        await platform.wifi.leave(accessPointSsid);
        accessPointSsid = null;
        // A network that the rider joined by hand ends only with the access point.
        await bluetooth.stopAccessPoint();
        unitNetwork.setState({ isOnUnitWifi: false });
      }
    },
  };
}

export function createUnitLinkFactory(
  context: LinkContext,
  timeouts: LinkTimeouts = DEFAULT_LINK_TIMEOUTS,
): UnitLinkFactory {
  return (signal) => createUnitLink(context, timeouts, signal);
}
