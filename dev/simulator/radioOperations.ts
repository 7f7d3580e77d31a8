import { CHARACTERISTICS, UNIT_SERVICE_UUID } from '../../protocol/bluetooth';
import { MAX_THRESHOLD_CM, MIN_THRESHOLD_CM } from '../../src/domain/overtakes';
import { LeewayError, type ErrorKind } from '../../src/lib/errors';
import type { RadioOperations } from '../radios/controlProtocol';
import { listUnits, type RadioFault, type SimulatedUnit, type SimulatorState } from './state';

const { serialNumber, firmware, battery, wifiSsid, wifiPassword, threshold, accessPoint } =
  CHARACTERISTICS;

const ENCRYPTED_UUIDS = [wifiSsid, wifiPassword, threshold, accessPoint].map(
  (address) => address.characteristicUuid,
);

function failWith(kind: ErrorKind): never {
  throw new LeewayError(kind, `The simulated radio failed with ${kind}`);
}

function readCharacteristic(unit: SimulatedUnit, uuid: string): number[] {
  const valuesByUuid: Record<string, Iterable<number>> = {
    [serialNumber.characteristicUuid]: Buffer.from(unit.serialNumber),
    [firmware.characteristicUuid]: Buffer.from(unit.firmware),
    [battery.characteristicUuid]: [unit.batteryPct],
    [wifiSsid.characteristicUuid]: Buffer.from(unit.wifiSsid),
    [wifiPassword.characteristicUuid]: Buffer.from(unit.wifiPassword),
    [threshold.characteristicUuid]: [unit.thresholdCm],
  };
  return Array.from(valuesByUuid[uuid] ?? failWith('unexpected'));
}

function writeCharacteristic(unit: SimulatedUnit, uuid: string, byte: number): void {
  if (uuid === accessPoint.characteristicUuid) {
    unit.isAccessPointOn = byte === 1;
  } else if (
    uuid === threshold.characteristicUuid &&
    byte >= MIN_THRESHOLD_CM &&
    byte <= MAX_THRESHOLD_CM
  ) {
    unit.thresholdCm = byte;
  } else {
    failWith('unexpected');
  }
}

/** The phone's radios and the units' GATT servers. A failed operation throws `LeewayError`. */
export function createRadioOperations(state: SimulatorState): RadioOperations {
  function throwIfFault(...faults: RadioFault[]): void {
    const { radioFault } = state.phone;
    if (radioFault && faults.includes(radioFault)) {
      failWith(radioFault);
    }
  }

  function findUnit(bleId: string): SimulatedUnit | undefined {
    return listUnits(state).find((unit) => unit.bleId === bleId);
  }

  function getConnectedUnit(bleId: string, characteristicUuid: string): SimulatedUnit {
    throwIfFault('bluetoothOff', 'connectionLost');
    if (ENCRYPTED_UUIDS.includes(characteristicUuid)) {
      throwIfFault('bondingRefused');
    }
    const unit = findUnit(bleId);
    return unit?.isBluetoothConnected ? unit : failWith('connectionLost');
  }

  return {
    prepare: () =>
      throwIfFault('bluetoothOff', 'bluetoothUnsupported', 'bluetoothPermissionDenied'),

    scan(serviceUuid) {
      throwIfFault('bluetoothOff', 'bluetoothPermissionDenied', 'locationServicesOff');
      if (serviceUuid !== UNIT_SERVICE_UUID || state.phone.radioFault === 'unitNotFound') {
        return [];
      }
      return listUnits(state).map(({ bleId, name, rssiDbm, batteryPct }) => ({
        bleId,
        name,
        rssiDbm,
        batteryPct,
      }));
    },

    connect(bleId) {
      throwIfFault('bluetoothOff', 'unitNotFound');
      const unit = findUnit(bleId) ?? failWith('unitNotFound');
      unit.isBluetoothConnected = true;
    },

    read: (bleId, uuid) => readCharacteristic(getConnectedUnit(bleId, uuid), uuid),

    write: (bleId, uuid, [byte = 0]) =>
      writeCharacteristic(getConnectedUnit(bleId, uuid), uuid, byte),

    disconnect(bleId) {
      const unit = findUnit(bleId);
      if (unit) {
        unit.isBluetoothConnected = false;
      }
    },

    willPromptForLocation: () => state.phone.isLocationPromptPending,

    join(ssid, password) {
      state.phone.isLocationPromptPending = false;
      throwIfFault('locationPermissionDenied', 'locationServicesOff', 'wifiJoinFailed');
      const unit = listUnits(state).find((candidate) => candidate.wifiSsid === ssid);
      if (!unit?.isAccessPointOn || unit.wifiPassword !== password) {
        failWith('wifiJoinFailed');
      }
      state.phone.joinedSsid = ssid;
      state.phone.savedSsids.add(ssid);
    },

    // The simulated phone has no second network, so `radioCalls` is the only trace of a bind.
    bind: () => undefined,

    leave(ssid) {
      state.phone.savedSsids.delete(ssid);
      if (state.phone.joinedSsid === ssid) {
        state.phone.joinedSsid = null;
      }
    },
  };
}
