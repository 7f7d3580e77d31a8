import type { FileErrorKind } from './fileErrorKind';

type BluetoothErrorKind =
  | 'bluetoothOff'
  | 'bluetoothUnsupported'
  | 'bluetoothPermissionDenied'
  | 'locationServicesOff'
  | 'unitNotFound'
  | 'bondingRefused'
  | 'connectionLost';

type WifiErrorKind =
  | 'locationPermissionDenied'
  | 'wifiJoinFailed'
  | 'wifiPasswordMissing'
  | 'localNetworkDenied'
  | 'wrongUnit';

type TransferErrorKind =
  | 'unitResponseInvalid'
  | 'rideMalformed'
  | 'rideTooLarge'
  | 'overwrittenOnUnit'
  | 'transferInterrupted'
  | 'hashMismatch'
  | 'storageFull';

type EvidenceErrorKind =
  'clipDamaged' | 'evidenceHeld' | 'reportFailed' | 'exportFailed' | 'photosPermissionDenied';

type BackendErrorKind = 'offline' | 'serverUnreachable' | 'serverRejected';

export type ErrorKind =
  | BluetoothErrorKind
  | WifiErrorKind
  | TransferErrorKind
  | EvidenceErrorKind
  | BackendErrorKind
  | FileErrorKind
  | 'databaseUnavailable'
  | 'notFound'
  | 'timeout'
  | 'cancelled'
  | 'unexpected';

/** Values that the user text of an error kind interpolates, such as a line number. */
export type ErrorDetails = Readonly<Record<string, string | number>>;

/** `message` is for developers. Screens show the text that `src/i18n` holds for `kind`. */
export class LeewayError extends Error {
  readonly kind: ErrorKind;
  readonly details: ErrorDetails;

  constructor(
    kind: ErrorKind,
    message: string,
    options: { cause?: unknown; details?: ErrorDetails } = {},
  ) {
    super(message, { cause: options.cause });
    this.name = 'LeewayError';
    this.kind = kind;
    this.details = options.details ?? {};
  }
}

export function getErrorKind(error: unknown): ErrorKind {
  return error instanceof LeewayError ? error.kind : 'unexpected';
}
