import type { UnitClip, UnitRide } from '../../protocol/unit';
import { storeClip } from './clipLibrary';
import { armFault, type HttpFault } from './httpFaults';
import { createDefaultRecordings } from './rides/defaultRides';
import { readRecordings } from './rides/directoryRides';
import { SCENARIOS, type Scenario, type ScenarioName } from './scenarios';
import { createState, type SimulatorState } from './state';

export interface SimulationOptions {
  scenario?: ScenarioName;
  /** Generated rides are dated back from this instant. The default is the current time. */
  now?: number;
  /** Replaces the default rides with the files of this directory. */
  ridesDirectory?: string;
  radioLatencyMs?: number;
}

/** The state, which tests read and assign directly, and the commands that change it. */
export interface Simulation extends SimulatorState {
  scenario: ScenarioName;
  /** Resets the whole state, logs included. */
  setScenario(name: ScenarioName): void;
  setRides(rides: UnitRide[]): void;
  /** Stores `bytes`, and returns the description that an event carries. */
  addClip(id: string, bytes: Uint8Array): UnitClip;
  injectFault(fault: HttpFault): void;
  /** Removes the HTTP faults, the radio fault and the storage limit. */
  clearFaults(): void;
  /** Starts the access point, and joins it as a rider does in the system settings. */
  joinWifiByHand(): void;
}

function createScenarioState(name: ScenarioName, options: SimulationOptions): SimulatorState {
  const { now = Date.now(), ridesDirectory, radioLatencyMs = 0 } = options;
  const recordings = ridesDirectory ? readRecordings(ridesDirectory) : createDefaultRecordings(now);
  const state = createState(recordings, radioLatencyMs);
  const scenario: Scenario = SCENARIOS[name];
  scenario.setUp?.(state, now);
  return state;
}

export function createSimulation(options: SimulationOptions): Simulation {
  const { scenario = 'default' } = options;
  const simulation: Simulation = {
    ...createScenarioState(scenario, options),
    scenario,
    setScenario(name) {
      Object.assign(simulation, createScenarioState(name, options), { scenario: name });
    },
    setRides(rides) {
      simulation.rides = rides;
    },
    addClip: (id, bytes) => storeClip(simulation.clips, id, bytes),
    injectFault(fault) {
      simulation.faults.push(armFault(fault));
    },
    clearFaults() {
      simulation.faults = [];
      simulation.phone.radioFault = null;
      simulation.phone.freeBytes = null;
    },
    joinWifiByHand() {
      simulation.unit.isAccessPointOn = true;
      simulation.phone.joinedSsid = simulation.unit.wifiSsid;
    },
  };
  return simulation;
}
