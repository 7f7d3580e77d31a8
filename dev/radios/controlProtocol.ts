import type { ErrorKind } from '../../src/lib/errors';

export const RADIO_PATH = '/control/radio';
export const FREE_BYTES_PATH = '/control/free-bytes';

export interface SimulatedAdvertisement {
  bleId: string;
  name: string;
  rssiDbm: number;
  batteryPct: number;
}

/** The operations of the simulated phone's radios. Byte values travel as arrays of numbers. */
export interface RadioOperations {
  prepare(): void;
  scan(serviceUuid: string): SimulatedAdvertisement[];
  connect(bleId: string): void;
  read(bleId: string, characteristicUuid: string): number[];
  write(bleId: string, characteristicUuid: string, value: number[]): void;
  disconnect(bleId: string): void;
  willPromptForLocation(): boolean;
  join(ssid: string, password: string): void;
  bind(): void;
  leave(ssid: string): void;
}

export type RadioOperationName = keyof RadioOperations;

export interface RadioReply<Result> {
  result: Result;
  errorKind?: ErrorKind;
}
