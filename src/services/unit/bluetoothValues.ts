import { WPA2_PASSPHRASE_PATTERN } from '../../../protocol/bluetooth';
import { isValidThreshold } from '../../domain/devices';
import { LeewayError } from '../../lib/errors';
import type { Advertisement } from '../../platform';
import type { DiscoveredUnit } from './types';

const MAX_BATTERY_PCT = 100;

function createInvalidValueError(message: string): LeewayError {
  return new LeewayError('unitResponseInvalid', message);
}

function decodeUint8(bytes: Uint8Array): number {
  const [value] = bytes;
  if (value === undefined || bytes.length !== 1) {
    throw createInvalidValueError(`A uint8 must have 1 byte, received ${bytes.length}`);
  }
  return value;
}

/** Firmware often pads a fixed-size characteristic with NUL bytes. */
export function decodeText(bytes: Uint8Array): string {
  const text = new TextDecoder().decode(bytes).replace(/\0+$/, '');
  if (text === '') {
    throw createInvalidValueError('A text characteristic must not be empty');
  }
  return text;
}

export function decodeWifiPassword(bytes: Uint8Array): string {
  const password = decodeText(bytes);
  if (!WPA2_PASSPHRASE_PATTERN.test(password)) {
    throw createInvalidValueError('wifiPassword must have 8 to 63 ASCII characters');
  }
  return password;
}

export function decodeBatteryPct(bytes: Uint8Array): number {
  const batteryPct = decodeUint8(bytes);
  if (batteryPct > MAX_BATTERY_PCT) {
    throw createInvalidValueError(`batteryPct must be at most 100, received ${batteryPct}`);
  }
  return batteryPct;
}

export function decodeThresholdCm(bytes: Uint8Array): number {
  const thresholdCm = decodeUint8(bytes);
  if (!isValidThreshold(thresholdCm)) {
    throw createInvalidValueError(`thresholdCm must be from 100 to 200, received ${thresholdCm}`);
  }
  return thresholdCm;
}

/** A unit whose advertisement holds no valid battery level is still listed. */
export function decodeAdvertisement({ serviceData, ...unit }: Advertisement): DiscoveredUnit {
  const level = serviceData?.[0];
  return { ...unit, batteryPct: level !== undefined && level <= MAX_BATTERY_PCT ? level : null };
}
