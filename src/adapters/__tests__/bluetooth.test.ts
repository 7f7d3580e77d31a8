import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';

import { CHARACTERISTICS, UNIT_SERVICE_UUID } from '../../../protocol/bluetooth';
import { sleep } from '../../lib/timers';
import { createBluetoothClient } from '../bluetooth';
import {
  blePlx,
  createNativeBleError,
  emitScanError,
  emitScanResult,
  emitState,
  resetBlePlx,
} from './mocks/blePlxNativeModule';

jest.mock('react-native-ble-plx', () => {
  jest.requireActual('react-native').NativeModules.BlePlx = jest.requireActual(
    './mocks/blePlxNativeModule',
  ).blePlx;
  return jest.requireActual('react-native-ble-plx');
});

const BLE_ID = 'C4:DE:E2:10:4F:2A';

function answerPermissions(result) {
  return jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockImplementation(async (names) => Object.fromEntries(names.map((name) => [name, result])));
}

function setApiLevel(apiLevel) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

async function startScan(client = createBluetoothClient()) {
  const controller = new AbortController();
  const advertisements = [];
  const result = client.scan(
    UNIT_SERVICE_UUID,
    (advertisement) => advertisements.push(advertisement),
    controller.signal,
  );
  await sleep(0);
  return { controller, advertisements, result };
}

function connect(signal = new AbortController().signal) {
  return createBluetoothClient().connect(BLE_ID, signal);
}

beforeEach(() => {
  resetBlePlx();
  answerPermissions('granted');
});

afterEach(() => new BleManager().destroy());

describe('prepare', () => {
  it('creates no native client before its first use', () => {
    createBluetoothClient();

    expect(blePlx.createClient).not.toHaveBeenCalled();
  });

  it.each([
    ['PoweredOff', 'bluetoothOff'],
    ['Unauthorized', 'bluetoothPermissionDenied'],
    ['Unsupported', 'bluetoothUnsupported'],
  ])('rejects the state %s with %s', async (state, kind) => {
    emitState(state);

    await expect(createBluetoothClient().prepare('scan')).rejects.toMatchObject({ kind });
  });

  it.each(['Unknown', 'Resetting'])('waits for the state that follows %s', async (state) => {
    emitState(state);
    const result = createBluetoothClient().prepare('scan');
    await sleep(0);

    emitState('PoweredOff');

    await expect(result).rejects.toMatchObject({ kind: 'bluetoothOff' });
  });

  if (Platform.OS === 'android') {
    it.each([
      [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
      [30, ['android.permission.ACCESS_FINE_LOCATION']],
    ])('requests the permissions of API level %i', async (apiLevel, permissions) => {
      setApiLevel(apiLevel);

      await createBluetoothClient().prepare('scan');

      expect(PermissionsAndroid.requestMultiple).toHaveBeenLastCalledWith(permissions);
    });

    it('requests no location for a connection to a paired unit', async () => {
      setApiLevel(30);

      await createBluetoothClient().prepare('connect');

      expect(PermissionsAndroid.requestMultiple).toHaveBeenLastCalledWith([]);
    });

    it.each(['denied', 'never_ask_again'])('rejects the permission result %s', async (result) => {
      answerPermissions(result);

      await expect(createBluetoothClient().prepare('scan')).rejects.toMatchObject({
        kind: 'bluetoothPermissionDenied',
      });
    });
  }
});

describe('scan', () => {
  it('passes a UUID array and options, never null', async () => {
    await startScan();

    expect(blePlx.startDeviceScan).toHaveBeenCalledWith([UNIT_SERVICE_UUID], {
      scanMode: 2,
      allowDuplicates: true,
    });
  });

  it('reports the advertised name and the decoded service data', async () => {
    const { advertisements } = await startScan();

    emitScanResult({
      id: BLE_ID,
      name: 'Cached name',
      localName: 'BikeCam 4F2A',
      rssi: -58,
      serviceData: { [UNIT_SERVICE_UUID]: 'Ug==' },
    });

    expect(advertisements).toEqual([
      { bleId: BLE_ID, name: 'BikeCam 4F2A', rssiDbm: -58, serviceData: Uint8Array.of(82) },
    ]);
  });

  it('reports an advertisement without a scan response', async () => {
    const { advertisements } = await startScan();

    emitScanResult({ id: BLE_ID, name: null, localName: null, rssi: null, serviceData: null });

    expect(advertisements).toEqual([
      { bleId: BLE_ID, name: null, rssiDbm: null, serviceData: null },
    ]);
  });

  it('reports nothing after its signal aborts', async () => {
    const { controller, advertisements, result } = await startScan();

    controller.abort();
    await result;
    emitScanResult({ id: BLE_ID });

    expect(advertisements).toEqual([]);
  });

  it('keeps a newer scan running when the replaced one aborts', async () => {
    const client = createBluetoothClient();
    const replaced = await startScan(client);
    const newer = await startScan(client);

    replaced.controller.abort();
    await replaced.result;
    emitScanResult({ id: BLE_ID });

    expect([replaced.advertisements.length, newer.advertisements.length]).toEqual([0, 1]);
  });

  it.each([
    [101, 'bluetoothPermissionDenied'],
    [102, 'bluetoothOff'],
    [601, 'locationServicesOff'],
    [600, 'unitNotFound'],
  ])('rejects the listener error %i with %s', async (errorCode, kind) => {
    const { result } = await startScan();

    emitScanError(errorCode);

    await expect(result).rejects.toMatchObject({ kind });
  });
});

describe('connect', () => {
  it('requests an MTU that holds a 63-character password', async () => {
    await connect();

    expect(blePlx.connectToDevice.mock.calls[0][1].requestMTU).toBeGreaterThan(64);
  });

  it.each([
    ['a timeout', { errorCode: 3 }],
    ['a peripheral that iOS does not know', { errorCode: 204 }],
    ['a failure on iOS', { errorCode: 200, iosErrorCode: 10 }],
    ['GATT error 133 on Android', { errorCode: 201, androidErrorCode: 133 }],
  ])('rejects %s with unitNotFound', async (_description, codes) => {
    blePlx.connectToDevice.mockRejectedValue(createNativeBleError(codes));

    await expect(connect()).rejects.toMatchObject({ kind: 'unitNotFound' });
  });

  it('disconnects when service discovery fails', async () => {
    blePlx.discoverAllServicesAndCharacteristicsForDevice.mockRejectedValue(
      createNativeBleError({ errorCode: 300 }),
    );

    await expect(connect()).rejects.toThrow();

    expect(blePlx.cancelDeviceConnection).toHaveBeenCalledWith(BLE_ID);
  });

  it('cancels a pending attempt when its signal aborts', async () => {
    const controller = new AbortController();
    blePlx.connectToDevice.mockImplementation(
      () =>
        new Promise((_resolve, reject) => {
          blePlx.cancelDeviceConnection.mockImplementation(async (id) => {
            reject(createNativeBleError({ errorCode: 2 }));
            return { id };
          });
          controller.abort();
        }),
    );

    await expect(connect(controller.signal)).rejects.toMatchObject({ kind: 'cancelled' });
  });
});

describe('connection', () => {
  const { wifiPassword, threshold } = CHARACTERISTICS;

  it('decodes a value from base64', async () => {
    blePlx.readCharacteristicForDevice.mockResolvedValue({ value: 'AJb/' });

    expect(await (await connect()).read(threshold)).toEqual(Uint8Array.of(0, 150, 255));
  });

  it('writes a value as base64 and waits for the response', async () => {
    await (await connect()).write(threshold, Uint8Array.of(200));

    expect(blePlx.writeCharacteristicForDevice).toHaveBeenCalledWith(
      BLE_ID,
      threshold.serviceUuid,
      threshold.characteristicUuid,
      'yA==',
      true,
      expect.any(String),
    );
  });

  it.each([
    ['insufficient authentication', { errorCode: 402, attErrorCode: 5 }, 'bondingRefused'],
    ['insufficient encryption on iOS', { errorCode: 402, attErrorCode: 15 }, 'bondingRefused'],
    ['GATT error 137 on Android', { errorCode: 402, androidErrorCode: 137 }, 'bondingRefused'],
    ['an unanswered bonding dialog', { errorCode: 3 }, 'bondingRefused'],
    ['a link timeout on Android', { errorCode: 201, attErrorCode: 8 }, 'connectionLost'],
    ['a link timeout on iOS', { errorCode: 201, iosErrorCode: 6 }, 'connectionLost'],
    ['a closed link', { errorCode: 205 }, 'connectionLost'],
  ])('classifies %s', async (_description, codes, kind) => {
    blePlx.readCharacteristicForDevice.mockRejectedValue(createNativeBleError(codes));

    await expect((await connect()).read(wifiPassword)).rejects.toMatchObject({ kind });
  });

  it('reports a disconnect as bluetoothOff when the radio is off', async () => {
    const connection = await connect();
    blePlx.readCharacteristicForDevice.mockRejectedValue(createNativeBleError({ errorCode: 201 }));
    emitState('PoweredOff');

    await expect(connection.read(wifiPassword)).rejects.toMatchObject({ kind: 'bluetoothOff' });
  });

  it('repeats a read that failed authentication once, and only on Android', async () => {
    blePlx.readCharacteristicForDevice.mockRejectedValue(
      createNativeBleError({ errorCode: 402, attErrorCode: 5 }),
    );

    await expect((await connect()).read(wifiPassword)).rejects.toThrow();

    expect(blePlx.readCharacteristicForDevice).toHaveBeenCalledTimes(
      Platform.select({ android: 2, ios: 1 }),
    );
  });

  it('disconnects without an error when the link is already down', async () => {
    blePlx.cancelDeviceConnection.mockRejectedValue(createNativeBleError({ errorCode: 205 }));

    await expect((await connect()).disconnect()).resolves.toBeUndefined();
  });
});
