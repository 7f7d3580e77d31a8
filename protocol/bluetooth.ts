/** The GATT layout of the unit; see docs/unit-protocol.md. */
export interface CharacteristicAddress {
  serviceUuid: string;
  characteristicUuid: string;
}

const UNIT_UUID_SUFFIX = '-7a3e-4c52-9d1f-5e0c6a8b2f40';
const STANDARD_UUID_SUFFIX = '-0000-1000-8000-00805f9b34fb';

export const UNIT_SERVICE_UUID = `b1ce0001${UNIT_UUID_SUFFIX}`;

export const WPA2_PASSPHRASE_PATTERN = /^[\x20-\x7e]{8,63}$/;

function getUnitAddress(prefix: string): CharacteristicAddress {
  return { serviceUuid: UNIT_SERVICE_UUID, characteristicUuid: `${prefix}${UNIT_UUID_SUFFIX}` };
}

function getStandardAddress(service: string, characteristic: string): CharacteristicAddress {
  return {
    serviceUuid: `0000${service}${STANDARD_UUID_SUFFIX}`,
    characteristicUuid: `0000${characteristic}${STANDARD_UUID_SUFFIX}`,
  };
}

export const CHARACTERISTICS = {
  serialNumber: getStandardAddress('180a', '2a25'),
  firmware: getStandardAddress('180a', '2a26'),
  battery: getStandardAddress('180f', '2a19'),
  wifiSsid: getUnitAddress('b1ce0002'),
  wifiPassword: getUnitAddress('b1ce0003'),
  threshold: getUnitAddress('b1ce0004'),
  accessPoint: getUnitAddress('b1ce0005'),
} as const;
