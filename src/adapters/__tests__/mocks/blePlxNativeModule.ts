import { DeviceEventEmitter } from 'react-native';

/** The native half of react-native-ble-plx. The library's own JavaScript runs on top of it. */
export const blePlx = {
  ScanEvent: 'ScanEvent',
  StateChangeEvent: 'StateChangeEvent',
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createClient: jest.fn(),
  destroyClient: jest.fn(),
  state: jest.fn(),
  startDeviceScan: jest.fn(),
  stopDeviceScan: jest.fn(),
  isDeviceConnected: jest.fn(),
  connectToDevice: jest.fn(),
  cancelDeviceConnection: jest.fn(),
  discoverAllServicesAndCharacteristicsForDevice: jest.fn(),
  servicesForDevice: jest.fn(),
  readCharacteristicForDevice: jest.fn(),
  writeCharacteristicForDevice: jest.fn(),
};

export function resetBlePlx() {
  Object.values(blePlx).forEach((member) => jest.isMockFunction(member) && member.mockReset());
  DeviceEventEmitter.removeAllListeners(blePlx.ScanEvent);
  blePlx.state.mockResolvedValue('PoweredOn');
  blePlx.isDeviceConnected.mockResolvedValue(false);
  blePlx.connectToDevice.mockImplementation(async (id) => ({ id }));
  blePlx.cancelDeviceConnection.mockImplementation(async (id) => ({ id }));
  blePlx.writeCharacteristicForDevice.mockResolvedValue({ value: null });
}

/** Both platforms send an error's codes as JSON in the message. */
export function createNativeBleError(codes) {
  const absentCodes = { attErrorCode: null, iosErrorCode: null, androidErrorCode: null };
  return new Error(JSON.stringify({ ...absentCodes, reason: null, ...codes }));
}

export function emitState(state) {
  blePlx.state.mockResolvedValue(state);
  DeviceEventEmitter.emit(blePlx.StateChangeEvent, state);
}

export function emitScanResult(device) {
  DeviceEventEmitter.emit(blePlx.ScanEvent, [null, device]);
}

export function emitScanError(errorCode) {
  DeviceEventEmitter.emit(blePlx.ScanEvent, [createNativeBleError({ errorCode }).message, null]);
}
