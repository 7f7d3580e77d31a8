import { Platform } from 'react-native';

import { createNativeError } from './nativeError';

const INITIAL_STATE = {
  /** The code with which the next join rejects. */
  joinErrorCode: null,
  ssid: 'Home',
  configuredSsid: null,
  isProcessBound: false,
  isAndroid10OrLater: true,
  pendingBinds: [],
};

export const phone = { ...INITIAL_STATE };

export function resetPhone() {
  Object.assign(phone, INITIAL_STATE, { pendingBinds: [] });
}

/** Completes the bind requests that wait for any Wi-Fi. */
export function joinByHand(ssid) {
  phone.ssid = ssid;
  phone.pendingBinds.splice(0).forEach((bind) => bind());
}

function removeConfiguration(ssid) {
  if (phone.configuredSsid === ssid) {
    Object.assign(phone, { configuredSsid: null, ssid: 'Home' });
  }
}

/** Follows RNWifi.m, which has neither `disconnect` nor `forceWifiUsageWithOptions`. */
const iosModule = {
  connectToProtectedWifiSSID: jest.fn(async ({ ssid }) => {
    if (phone.joinErrorCode) {
      throw createNativeError(phone.joinErrorCode);
    }
    Object.assign(phone, { ssid, configuredSsid: ssid });
  }),
  disconnectFromSSID: async (ssid) => removeConfiguration(ssid),
};

/** Follows RNWifiModule.java. */
const androidModule = {
  connectToProtectedWifiSSID: jest.fn(async ({ ssid }) => {
    const code = phone.joinErrorCode;
    if (code === null || code === 'android10ImmediatelyDroppedConnection') {
      Object.assign(phone, { ssid, configuredSsid: ssid });
      phone.isProcessBound = phone.isAndroid10OrLater;
    }
    if (code) {
      throw createNativeError(code);
    }
  }),
  forceWifiUsageWithOptions: (useWifi) =>
    new Promise((resolve) => {
      const bind = () => {
        phone.isProcessBound = useWifi;
        resolve(null);
      };
      if (useWifi && phone.ssid === null) {
        phone.pendingBinds.push(bind);
      } else {
        bind();
      }
    }),
  disconnect: async () => {
    phone.ssid = null;
  },
  isRemoveWifiNetwork: jest.fn(async (ssid) => removeConfiguration(ssid)),
};

export const wifiManager = Platform.select({ ios: iosModule, android: androidModule });
