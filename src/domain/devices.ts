import { MAX_THRESHOLD_CM, MIN_THRESHOLD_CM } from './overtakes';
import type { Device } from './types';

export const MAX_DEVICE_NAME_LENGTH = 40;

const THRESHOLD_STEP_CM = 5;
const LOW_BATTERY_PCT = 20;
const STRONG_SIGNAL_DBM = -65;
const FAIR_SIGNAL_DBM = -82;

export type SignalStrength = 'weak' | 'fair' | 'strong';

export function isValidDeviceName(name: string): boolean {
  const { length } = name.trim();
  return length > 0 && length <= MAX_DEVICE_NAME_LENGTH;
}

export function isValidThreshold(thresholdCm: number): boolean {
  return (
    Number.isInteger(thresholdCm) &&
    thresholdCm >= MIN_THRESHOLD_CM &&
    thresholdCm <= MAX_THRESHOLD_CM
  );
}

/** The next multiple of 5 cm in `direction`, within the unit's range. */
export function stepThreshold(thresholdCm: number, direction: 1 | -1): number {
  const roundToStep = direction > 0 ? Math.floor : Math.ceil;
  const nextCm = (roundToStep(thresholdCm / THRESHOLD_STEP_CM) + direction) * THRESHOLD_STEP_CM;
  return Math.min(MAX_THRESHOLD_CM, Math.max(MIN_THRESHOLD_CM, nextCm));
}

/** The threshold that the rider chose last, whether or not the unit has it yet. */
export function getChosenThresholdCm(device: Device): number {
  return device.pendingThresholdCm ?? device.thresholdCm;
}

export function isThresholdPending(device: Device): boolean {
  return getChosenThresholdCm(device) !== device.thresholdCm;
}

export function isBatteryLow(batteryPct: number): boolean {
  return batteryPct <= LOW_BATTERY_PCT;
}

export function getSignalStrength(rssiDbm: number): SignalStrength {
  if (rssiDbm >= STRONG_SIGNAL_DBM) {
    return 'strong';
  }
  return rssiDbm >= FAIR_SIGNAL_DBM ? 'fair' : 'weak';
}
