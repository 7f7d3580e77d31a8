import type { UnitRide } from '../../protocol/unit';
import { DEFAULT_THRESHOLD_CM } from '../../src/domain/overtakes';
import type { UnitInfo } from '../../src/services/unit/types';
import type { RadioOperationName } from '../radios/controlProtocol';
import type { ArmedFault } from './httpFaults';

export interface SimulatedUnit extends UnitInfo {
  bleId: string;
  name: string;
  rssiDbm: number;
  isAccessPointOn: boolean;
  isBluetoothConnected: boolean;
}

/** Each fault is named after the error kind that the app reports for it. */
export type RadioFault =
  | 'bluetoothOff'
  | 'bluetoothUnsupported'
  | 'bluetoothPermissionDenied'
  | 'locationServicesOff'
  | 'unitNotFound'
  | 'bondingRefused'
  | 'connectionLost'
  | 'locationPermissionDenied'
  | 'wifiJoinFailed'
  | 'localNetworkDenied'
  | 'wrongUnit';

export interface SimulatedPhone {
  radioFault: RadioFault | null;
  isLocationPromptPending: boolean;
  joinedSsid: string | null;
  /** The Wi-Fi configurations that the app has added and not removed. */
  savedSsids: Set<string>;
  /** Null when the real free space applies. */
  freeBytes: number | null;
}

export interface SimulatedLink {
  /** Shared by concurrent responses; null for no limit. */
  bytesPerSecond: number | null;
  /** The delay before each response of the unit's HTTP API. */
  latencyMs: number;
  /** The duration of a slow radio operation: scan, connect or join. */
  radioLatencyMs: number;
}

export interface LoggedRequest {
  path: string;
  range: string | null;
  /** Null while no response has started. */
  status: number | null;
  bytesSent: number;
}

export interface Recordings {
  rides: UnitRide[];
  clips: Map<string, Uint8Array>;
}

export interface SimulatorState extends Recordings {
  unit: SimulatedUnit;
  /** Further units in range. They can be paired, and hold no rides. */
  nearbyUnits: SimulatedUnit[];
  phone: SimulatedPhone;
  link: SimulatedLink;
  faults: ArmedFault[];
  requests: LoggedRequest[];
  radioCalls: RadioOperationName[];
}

/** `label` is the four characters that are printed on the housing. */
export function createUnit(label: string, overrides: Partial<SimulatedUnit> = {}): SimulatedUnit {
  return {
    bleId: `simulated-${label}`,
    name: `BikeCam ${label}`,
    rssiDbm: -52,
    serialNumber: `BC-2026-${label}`,
    firmware: '2.4.1',
    batteryPct: 82,
    wifiSsid: `BikeCam-${label}`,
    wifiPassword: `pedal-${label.toLowerCase()}-spoke`,
    thresholdCm: DEFAULT_THRESHOLD_CM,
    isAccessPointOn: false,
    isBluetoothConnected: false,
    ...overrides,
  };
}

export function createState(recordings: Recordings, radioLatencyMs: number): SimulatorState {
  return {
    ...recordings,
    unit: createUnit('4F2A'),
    nearbyUnits: [],
    phone: {
      radioFault: null,
      isLocationPromptPending: false,
      joinedSsid: null,
      savedSsids: new Set(),
      freeBytes: null,
    },
    link: { bytesPerSecond: null, latencyMs: 0, radioLatencyMs },
    faults: [],
    requests: [],
    radioCalls: [],
  };
}

export function listUnits(state: SimulatorState): SimulatedUnit[] {
  return [state.unit, ...state.nearbyUnits];
}

/** The unit whose running access point the phone has joined. */
export function findJoinedUnit(state: SimulatorState): SimulatedUnit | undefined {
  return listUnits(state).find(
    (unit) => unit.isAccessPointOn && unit.wifiSsid === state.phone.joinedSsid,
  );
}
