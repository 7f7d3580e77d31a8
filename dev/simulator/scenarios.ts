import type { UnitRide } from '../../protocol/unit';
import { MEGABYTE } from '../../src/lib/bytes';
import { padClip, readRenderedClip } from './clipLibrary';
import { armFault, type HttpFault } from './httpFaults';
import { createCommuterRecordings } from './rides/commuterRides';
import { createDefaultRecordings } from './rides/defaultRides';
import {
  toMalformedRide,
  toOversizedRide,
  toRideWithoutPositions,
  toUnsetClockRide,
} from './rides/faultyRides';
import { createUnit, type RadioFault, type SimulatorState } from './state';

type ScenarioSetup = (state: SimulatorState, now: number) => void;

export interface Scenario {
  description: string;
  /** Changes the default state. */
  setUp?: ScenarioSetup;
}

const FULL_CLIP_BYTES = { fall: 46 * MEGABYTE, car: 41 * MEGABYTE, van: 43 * MEGABYTE };

function setRadioFault(fault: RadioFault): ScenarioSetup {
  return ({ phone }) => {
    phone.radioFault = fault;
  };
}

function injectHttpFault(fault: HttpFault): ScenarioSetup {
  return ({ faults }) => {
    faults.push(armFault(fault));
  };
}

/** Affects the clip of the 120 cm overtake. */
function injectClipFault(kind: HttpFault['kind']): ScenarioSetup {
  return injectHttpFault({ kind, path: '/v1/clips/c-16' });
}

function replaceFirstRide(transform: (ride: UnitRide) => UnitRide): ScenarioSetup {
  return (state) => {
    state.rides = state.rides.map((ride, index) => (index === 0 ? transform(ride) : ride));
  };
}

export const SCENARIOS = {
  default: { description: 'Two rides and three clips.' },
  commuter: {
    description: 'Three months of rides with recurring danger spots and three falls.',
    setUp: (state, now) => Object.assign(state, createCommuterRecordings(now)),
  },
  empty: {
    description: 'The unit holds no ride.',
    setUp: (state) => Object.assign(state, { rides: [] }),
  },
  slowLink: {
    description: 'Clips of over 40 MB at 2.6 MB/s.',
    setUp(state, now) {
      const recordings = createDefaultRecordings(now, (name) =>
        padClip(readRenderedClip(name), FULL_CLIP_BYTES[name]),
      );
      Object.assign(state, recordings);
      Object.assign(state.link, { bytesPerSecond: 2.6 * MEGABYTE, latencyMs: 30 });
    },
  },
  lowStorage: {
    description: 'The phone has 150 MB free.',
    setUp: ({ phone }) => Object.assign(phone, { freeBytes: 150 * MEGABYTE }),
  },
  severalUnits: {
    description: 'Two more units are in range.',
    setUp: ({ nearbyUnits }) =>
      nearbyUnits.push(
        createUnit('91C7', { rssiDbm: -74, batteryPct: 47, firmware: '2.3.0' }),
        createUnit('0B3E', { rssiDbm: -91, batteryPct: 12 }),
      ),
  },
  bluetoothOff: { description: 'Bluetooth is off.', setUp: setRadioFault('bluetoothOff') },
  bluetoothUnsupported: {
    description: 'The phone has no Bluetooth LE.',
    setUp: setRadioFault('bluetoothUnsupported'),
  },
  bluetoothPermissionDenied: {
    description: 'The Bluetooth permission is denied.',
    setUp: setRadioFault('bluetoothPermissionDenied'),
  },
  locationServicesOff: {
    description: 'Scanning and joining need location services, which are off.',
    setUp: setRadioFault('locationServicesOff'),
  },
  noUnit: { description: 'No unit is in range.', setUp: setRadioFault('unitNotFound') },
  bondingRefused: {
    description: "The rider refuses the system's pairing dialog.",
    setUp: setRadioFault('bondingRefused'),
  },
  connectionLost: {
    description: 'The Bluetooth connection breaks at the first read.',
    setUp: setRadioFault('connectionLost'),
  },
  locationPrompt: {
    description: 'Joining the Wi-Fi asks for the location permission first.',
    setUp: ({ phone }) => Object.assign(phone, { isLocationPromptPending: true }),
  },
  locationRefused: {
    description: 'The location permission is denied, so the rider joins by hand.',
    setUp: setRadioFault('locationPermissionDenied'),
  },
  wifiJoinFails: {
    description: 'Joining the Wi-Fi fails, so the rider joins by hand.',
    setUp: setRadioFault('wifiJoinFailed'),
  },
  localNetworkDenied: {
    description: 'The phone joins, but iOS blocks the local network.',
    setUp: setRadioFault('localNetworkDenied'),
  },
  wrongUnit: {
    description: 'A different unit answers over HTTP.',
    setUp: setRadioFault('wrongUnit'),
  },
  droppedTransfer: { description: 'One clip drops halfway, once.', setUp: injectClipFault('drop') },
  truncatedTransfer: {
    description: 'One response ends early, once.',
    setUp: injectClipFault('truncate'),
  },
  rangeIgnored: {
    description: 'One Range request is answered with 200, once.',
    setUp: injectClipFault('ignoreRange'),
  },
  wrongContentRange: {
    description: 'One response has a wrong Content-Range, once.',
    setUp: injectClipFault('wrongContentRange'),
  },
  stalledTransfer: {
    description: 'One clip stalls halfway, once.',
    setUp: injectClipFault('stall'),
  },
  corruptClip: {
    description: 'One clip arrives with a wrong byte, once.',
    setUp: injectClipFault('corrupt'),
  },
  overwrittenClip: {
    description: 'The unit has overwritten one clip.',
    setUp: ({ clips }) => clips.delete('c-16'),
  },
  overwrittenRide: {
    description: 'The unit lists a ride that it has overwritten.',
    setUp: injectHttpFault({ kind: 'notFound', path: '/v1/rides/r-0041', count: Infinity }),
  },
  malformedRide: {
    description: 'One ride has invalid coordinates.',
    setUp: replaceFirstRide(toMalformedRide),
  },
  oversizedRide: {
    description: 'One ride has more route points than the protocol allows.',
    setUp: replaceFirstRide(toOversizedRide),
  },
  unsetClock: {
    description: 'One ride was recorded with an unset clock.',
    setUp: replaceFirstRide(toUnsetClockRide),
  },
  missingData: {
    description: 'One ride was recorded without a GPS fix.',
    setUp: replaceFirstRide(toRideWithoutPositions),
  },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;

export function isScenarioName(name: string): name is ScenarioName {
  return Object.hasOwn(SCENARIOS, name);
}
