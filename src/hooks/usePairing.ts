import { useEffect, useRef, useState } from 'react';

import type { Device } from '../domain/types';
import { getErrorKind, type ErrorKind } from '../lib/errors';
import { mergeDiscoveredUnit } from '../services/devices/discoveredUnits';
import type { DiscoveredUnit } from '../services/unit/types';
import { useOnForeground } from './useOnForeground';
import { useServices } from './useServices';

export type { DiscoveredUnit };

/**
 * A denied permission is not listed: on Android, each permission request is itself a return to
 * the foreground, so the scan would restart without end.
 */
const RESCAN_ON_FOREGROUND: ErrorKind[] = ['bluetoothOff', 'locationServicesOff'];

type PairingState =
  | { step: 'intro' }
  | { step: 'scanning'; units: DiscoveredUnit[] }
  | { step: 'connecting'; unit: DiscoveredUnit }
  | { step: 'failed'; error: unknown };

export interface Pairing {
  state: PairingState;
  startScan(): void;
  pairUnit(unit: DiscoveredUnit): void;
}

export function usePairing(onPaired: (device: Device) => void): Pairing {
  const { devices } = useServices();
  const [state, setState] = useState<PairingState>({ step: 'intro' });
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Aborts the previous step, whose outcome is then ignored. */
  function startStep(next: PairingState, work: (signal: AbortSignal) => Promise<void>): void {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setState(next);
    work(signal).catch((error: unknown) => {
      if (!signal.aborted) {
        setState({ step: 'failed', error });
      }
    });
  }

  function addUnit(unit: DiscoveredUnit): void {
    setState((current) => {
      if (current.step !== 'scanning') {
        return current;
      }
      const units = mergeDiscoveredUnit(current.units, unit);
      return units === current.units ? current : { step: 'scanning', units };
    });
  }

  function startScan(): void {
    startStep({ step: 'scanning', units: [] }, (signal) => devices.scanForUnits(addUnit, signal));
  }

  function pairUnit(unit: DiscoveredUnit): void {
    startStep({ step: 'connecting', unit }, async (signal) => {
      const device = await devices.pairUnit(unit, signal);
      if (!signal.aborted) {
        onPaired(device);
      }
    });
  }

  useOnForeground(() => {
    if (state.step === 'failed' && RESCAN_ON_FOREGROUND.includes(getErrorKind(state.error))) {
      startScan();
    }
  });

  return { state, startScan, pairUnit };
}
