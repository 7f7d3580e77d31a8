import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { createWifiClient } from '../wifi';
import { createNativeError } from './mocks/nativeError';
import { joinByHand, phone, resetPhone, wifiManager } from './mocks/wifiManager';

jest.mock('react-native-wifi-reborn', () => jest.requireActual('./mocks/wifiManager').wifiManager);
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const SSID = 'BikeCam-4F2A';
const PASSWORD = 'x'.repeat(12);
const NORMAL_NETWORKING = { ssid: 'Home', configuredSsid: null, isProcessBound: false };

const ERROR_KIND_BY_CODE = Platform.select({
  ios: {
    userDenied: 'wifiJoinFailed',
    invalid: 'wifiJoinFailed',
    invalidSSID: 'wifiJoinFailed',
    invalidPassphrase: 'wifiJoinFailed',
    unableToConnect: 'wifiJoinFailed',
  },
  android: {
    locationPermissionMissing: 'locationPermissionDenied',
    locationServicesOff: 'locationServicesOff',
    couldNotEnableWifi: 'wifiJoinFailed',
    didNotFindNetwork: 'wifiJoinFailed',
    timeoutOccurred: 'wifiJoinFailed',
    unableToConnect: 'wifiJoinFailed',
    android10ImmediatelyDroppedConnection: 'wifiJoinFailed',
  },
});

/** expo-location reports `granted` for approximate location too. */
function setLocationPermission(accuracy, canAskAgain = true) {
  const response = { granted: accuracy !== 'none', canAskAgain, android: { accuracy } };
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(response);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  resetPhone();
  setLocationPermission('fine');
});

it('joins the network', async () => {
  await createWifiClient().join(SSID, PASSWORD);

  expect(phone.ssid).toBe(SSID);
});

it('restores normal networking on leave', async () => {
  const wifi = createWifiClient();
  await wifi.join(SSID, PASSWORD);

  await wifi.leave(SSID);

  expect(phone).toMatchObject(NORMAL_NETWORKING);
});

it('removes a configuration that an earlier launch left', async () => {
  Object.assign(phone, { ssid: SSID, configuredSsid: SSID });

  await createWifiClient().leave(SSID);

  expect(phone).toMatchObject(NORMAL_NETWORKING);
});

it('stays on the rider’s own Wi-Fi when there is nothing to leave', async () => {
  await createWifiClient().leave(SSID);

  expect(phone).toMatchObject(NORMAL_NETWORKING);
});

it.each(['7 chars', 'x'.repeat(64), 'pässwörter'])(
  'keeps the invalid passphrase %s from the native module',
  async (password) => {
    await expect(createWifiClient().join(SSID, password)).rejects.toMatchObject({
      kind: 'wifiJoinFailed',
    });

    expect(wifiManager.connectToProtectedWifiSSID).not.toHaveBeenCalled();
  },
);

it.each(Object.entries(ERROR_KIND_BY_CODE))('rejects the code %s with %s', async (code, kind) => {
  phone.joinErrorCode = code;

  await expect(createWifiClient().join(SSID, PASSWORD)).rejects.toMatchObject({ kind });
});

if (Platform.OS === 'ios') {
  it('does not ask for location', async () => {
    await createWifiClient().join(SSID, PASSWORD);

    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });
}

if (Platform.OS === 'android') {
  it.each([
    ['none', true, true],
    ['coarse', true, true],
    ['none', false, false],
    ['fine', true, false],
  ])(
    'predicts the prompt for accuracy %s and canAskAgain %s',
    async (accuracy, canAsk, expected) => {
      setLocationPermission(accuracy, canAsk);

      expect(await createWifiClient().willPromptForLocation()).toBe(expected);
    },
  );

  it.each(['none', 'coarse'])('refuses to join with location accuracy %s', async (accuracy) => {
    setLocationPermission(accuracy);

    await expect(createWifiClient().join(SSID, PASSWORD)).rejects.toMatchObject({
      kind: 'locationPermissionDenied',
    });
  });

  it('binds the process after joining before Android 10', async () => {
    phone.isAndroid10OrLater = false;

    await createWifiClient().join(SSID, PASSWORD);

    expect(phone.isProcessBound).toBe(true);
  });

  it('unbinds the process after a connection that drops at once', async () => {
    phone.joinErrorCode = 'android10ImmediatelyDroppedConnection';

    await expect(createWifiClient().join(SSID, PASSWORD)).rejects.toThrow();

    expect(phone).toMatchObject(NORMAL_NETWORKING);
  });

  it('does not join after a leave during the location prompt', async () => {
    const wifi = createWifiClient();

    await Promise.allSettled([wifi.join(SSID, PASSWORD), wifi.leave(SSID)]);

    expect(phone).toMatchObject(NORMAL_NETWORKING);
  });

  it('undoes a join that completes after leave', async () => {
    const wifi = createWifiClient();
    const completeJoin = wifiManager.connectToProtectedWifiSSID.getMockImplementation();
    wifiManager.connectToProtectedWifiSSID.mockImplementationOnce(async (options) => {
      await wifi.leave(SSID);
      await completeJoin(options);
    });

    await wifi.join(SSID, PASSWORD);

    expect(phone).toMatchObject(NORMAL_NETWORKING);
  });

  it('leaves without an error when location is not permitted', async () => {
    wifiManager.isRemoveWifiNetwork.mockRejectedValueOnce(
      createNativeError('locationPermissionMissing'),
    );

    await expect(createWifiClient().leave(SSID)).resolves.toBeUndefined();
  });

  describe('while the phone has no Wi-Fi', () => {
    async function bindUntilTimeout(wifi) {
      phone.ssid = null;
      await Promise.all([wifi.bindToCurrentNetwork(), jest.runAllTimersAsync()]);
    }

    it('shares one native request between bind calls', async () => {
      const wifi = createWifiClient();

      await bindUntilTimeout(wifi);
      await bindUntilTimeout(wifi);

      expect(phone.pendingBinds).toHaveLength(1);
    });

    it('binds as soon as the rider joins by hand', async () => {
      await bindUntilTimeout(createWifiClient());

      joinByHand(SSID);
      await jest.runAllTimersAsync();

      expect(phone.isProcessBound).toBe(true);
    });

    it('undoes a bind that completes after leave', async () => {
      const wifi = createWifiClient();
      await bindUntilTimeout(wifi);
      await wifi.leave(SSID);

      joinByHand('Home');
      await jest.runAllTimersAsync();

      expect(phone.isProcessBound).toBe(false);
    });
  });
}
