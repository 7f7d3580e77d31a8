import {
  countDeviceRides,
  deleteDevice,
  selectDevice,
  selectDevices,
  updateDeviceName,
  updateLastSyncAt,
  updatePendingThreshold,
  updateWrittenThreshold,
  upsertDevice,
  type DeviceRideCounts,
} from '../../database/devices';
import { allowImportOfDeletedRides } from '../../database/tombstones';
import { isValidDeviceName, isValidThreshold, MAX_DEVICE_NAME_LENGTH } from '../../domain/devices';
import { MAX_THRESHOLD_CM, MIN_THRESHOLD_CM } from '../../domain/overtakes';
import type { Device } from '../../domain/types';
import { LeewayError } from '../../lib/errors';
import type { SerialQueue } from '../../lib/serialQueue';
import { throwIfAborted } from '../../lib/timers';
import type { ServiceContext } from '../serviceContext';
import type { DiscoveredUnit, UnitInfo, UnitLink, UnitLinkFactory } from '../unit/types';
import { createRadioScheduler } from './radioScheduler';

export type { DeviceRideCounts };
export type ThresholdOutcome = 'written' | 'pending';

export interface DeviceService {
  /** The most recently synced device comes first. */
  listDevices(): Promise<Device[]>;
  /** Rejects with `notFound`. */
  getDevice(deviceId: string): Promise<Device>;
  getRideCounts(deviceId: string): Promise<DeviceRideCounts>;
  /** Rejects with `wifiPasswordMissing`. */
  getWifiPassword(deviceId: string): Promise<string>;
  /** Reports units until `signal` aborts. Rejects as `UnitLink.scan` does. */
  scanForUnits(onUnit: (unit: DiscoveredUnit) => void, signal: AbortSignal): Promise<void>;
  /** Updates the record of a unit whose serial number is already known. */
  pairUnit(unit: DiscoveredUnit, signal: AbortSignal): Promise<Device>;
  renameDevice(deviceId: string, name: string): Promise<void>;
  /** The threshold stays pending until the next sync when the unit cannot be reached. */
  setThreshold(deviceId: string, thresholdCm: number): Promise<ThresholdOutcome>;
  /** Keeps the rides and the tombstones of the device. */
  forgetDevice(deviceId: string): Promise<void>;
  allowImportOfDeletedRides(deviceId: string): Promise<void>;
  /** Every session with a unit runs inside this queue. */
  runWithRadio: SerialQueue;
  /**
   * Connects `link`, stores what the unit reports, and writes a pending threshold. The result has
   * the threshold from before that write, with which the unit's rides were recorded.
   */
  connectToUnit(deviceId: string, link: UnitLink): Promise<UnitInfo>;
  recordSync(deviceId: string): Promise<void>;
}

function getPasswordKey(deviceId: string): string {
  return `wifi-password.${deviceId}`;
}

export function createDeviceService(
  { platform, database, changes }: ServiceContext,
  createUnitLink: UnitLinkFactory,
): DeviceService {
  const radio = createRadioScheduler();

  async function runSession<Result>(
    signal: AbortSignal,
    work: (link: UnitLink) => Promise<Result>,
  ): Promise<Result> {
    throwIfAborted(signal);
    const link = createUnitLink(signal);
    try {
      return await work(link);
    } finally {
      await link.disconnect();
    }
  }

  async function getDevice(deviceId: string): Promise<Device> {
    const device = await selectDevice(database, deviceId);
    if (!device) {
      throw new LeewayError('notFound', `No device with id ${deviceId}`);
    }
    return device;
  }

  async function storeUnitInfo(info: UnitInfo, bleId: string, name: string): Promise<void> {
    const { serialNumber: id, wifiPassword, ...readings } = info;
    // Secrets cannot be listed, so a password is stored only while its device row exists.
    await upsertDevice(database, { ...readings, id, bleId, name });
    try {
      await platform.secrets.set(getPasswordKey(id), wifiPassword);
    } finally {
      changes.notify('devices');
    }
  }

  async function writePendingThreshold(deviceId: string, link: UnitLink): Promise<void> {
    const { pendingThresholdCm } = await getDevice(deviceId);
    if (pendingThresholdCm !== null) {
      await link.writeThreshold(pendingThresholdCm);
      await updateWrittenThreshold(database, deviceId, pendingThresholdCm);
      changes.notify('devices');
    }
  }

  async function connectToUnit(deviceId: string, link: UnitLink): Promise<UnitInfo> {
    const { bleId, name } = await getDevice(deviceId);
    await link.connect(bleId);
    const info = await link.readInfo();
    if (info.serialNumber !== deviceId) {
      throw new LeewayError(
        'wrongUnit',
        `serialNumber must be ${deviceId}, received ${info.serialNumber}`,
      );
    }
    await storeUnitInfo(info, bleId, name);
    await writePendingThreshold(deviceId, link);
    return info;
  }

  return {
    listDevices: () => selectDevices(database),
    getDevice,
    getRideCounts: (deviceId) => countDeviceRides(database, deviceId),

    async getWifiPassword(deviceId) {
      const password = await platform.secrets.get(getPasswordKey(deviceId));
      if (password === null) {
        throw new LeewayError('wifiPasswordMissing', `No password for device ${deviceId}`);
      }
      return password;
    },

    scanForUnits: (onUnit, signal) =>
      radio.runTask(() => runSession(signal, (link) => link.scan(onUnit))),

    pairUnit: (unit, signal) =>
      radio.runTask(() =>
        runSession(signal, async (link) => {
          await link.connect(unit.bleId);
          const info = await link.readInfo();
          const name = unit.name?.trim() || info.wifiSsid;
          await storeUnitInfo(info, unit.bleId, name.slice(0, MAX_DEVICE_NAME_LENGTH));
          return getDevice(info.serialNumber);
        }),
      ),

    async renameDevice(deviceId, name) {
      if (!isValidDeviceName(name)) {
        throw new RangeError(
          `name must have 1 to ${MAX_DEVICE_NAME_LENGTH} characters, received ${name.trim().length}`,
        );
      }
      await updateDeviceName(database, deviceId, name.trim());
      changes.notify('devices');
    },

    async setThreshold(deviceId, thresholdCm) {
      if (!isValidThreshold(thresholdCm)) {
        throw new RangeError(
          `thresholdCm must be an integer from ${MIN_THRESHOLD_CM} to ${MAX_THRESHOLD_CM}, received ${thresholdCm}`,
        );
      }
      await updatePendingThreshold(database, deviceId, thresholdCm);
      changes.notify('devices');
      try {
        await radio.runBackgroundTask((signal) =>
          runSession(signal, (link) => connectToUnit(deviceId, link)),
        );
        return 'written';
      } catch (error) {
        if (error instanceof LeewayError) {
          return 'pending';
        }
        throw error;
      }
    },

    forgetDevice: (deviceId) =>
      radio.runTask(async () => {
        const { wifiSsid } = await getDevice(deviceId);
        await platform.secrets.remove(getPasswordKey(deviceId));
        await platform.wifi.leave(wifiSsid);
        await deleteDevice(database, deviceId);
        changes.notify('devices');
      }),

    async allowImportOfDeletedRides(deviceId) {
      await allowImportOfDeletedRides(database, deviceId);
      changes.notify('devices');
    },

    runWithRadio: radio.runTask,
    connectToUnit,

    async recordSync(deviceId) {
      await updateLastSyncAt(database, deviceId, platform.clock.now());
      changes.notify('devices');
    },
  };
}
