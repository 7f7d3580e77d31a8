import {
  BleAndroidErrorCode,
  BleATTErrorCode,
  BleError,
  BleErrorCode,
  State,
} from 'react-native-ble-plx';

import type { ErrorKind } from '../lib/errors';

export const ERROR_KIND_BY_STATE: Partial<Record<State, ErrorKind>> = {
  [State.PoweredOff]: 'bluetoothOff',
  [State.Unauthorized]: 'bluetoothPermissionDenied',
  [State.Unsupported]: 'bluetoothUnsupported',
};

const ERROR_KIND_BY_CODE: Partial<Record<BleErrorCode, ErrorKind>> = {
  [BleErrorCode.BluetoothPoweredOff]: 'bluetoothOff',
  [BleErrorCode.BluetoothUnauthorized]: 'bluetoothPermissionDenied',
  [BleErrorCode.BluetoothUnsupported]: 'bluetoothUnsupported',
  [BleErrorCode.LocationServicesDisabled]: 'locationServicesOff',
};

/**
 * InsufficientAuthorization (8) is absent on purpose: Android reports a lost link with the same
 * number.
 */
const BONDING_ATT_CODES: (BleATTErrorCode | null)[] = [
  BleATTErrorCode.InsufficientAuthentication,
  BleATTErrorCode.InsufficientEncryption,
  BleATTErrorCode.InsufficientEncryptionKeySize,
];

const BONDING_ANDROID_CODES: (BleAndroidErrorCode | null)[] = [
  BleAndroidErrorCode.AuthFail,
  BleAndroidErrorCode.NotEncrypted,
];

/** The kind of an error that is about the phone's radio and not about the unit. */
export function getRadioErrorKind(error: unknown): ErrorKind | undefined {
  return error instanceof BleError ? ERROR_KIND_BY_CODE[error.errorCode] : undefined;
}

export function isAuthenticationError(error: unknown): boolean {
  return (
    error instanceof BleError &&
    (BONDING_ATT_CODES.includes(error.attErrorCode) ||
      BONDING_ANDROID_CODES.includes(error.androidErrorCode))
  );
}

/** On a live link, a read or write times out only while the bonding dialog is unanswered. */
export function getTransferErrorKind(error: unknown): ErrorKind {
  const isTimeout = error instanceof BleError && error.errorCode === BleErrorCode.OperationTimedOut;
  return isAuthenticationError(error) || isTimeout ? 'bondingRefused' : 'connectionLost';
}
