import { encodeUtf8 } from '../../../lib/bytes';
import {
  decodeAdvertisement,
  decodeBatteryPct,
  decodeText,
  decodeThresholdCm,
  decodeWifiPassword,
} from '../bluetoothValues';

const INVALID_VALUE = expect.objectContaining({ kind: 'unitResponseInvalid' });

describe('decodeText', () => {
  it('decodes UTF-8', () => {
    expect(decodeText(Uint8Array.of(0x52, 0xc3, 0xa4, 0x64, 0x65, 0x72))).toBe('Räder');
  });

  it('drops NUL padding', () => {
    expect(decodeText(Uint8Array.of(0x32, 0x2e, 0x34, 0, 0, 0))).toBe('2.4');
  });

  it('rejects an empty value', () => {
    expect(() => decodeText(Uint8Array.of(0, 0))).toThrow(INVALID_VALUE);
  });
});

describe('decodeWifiPassword', () => {
  it.each([' spaces kept ', 'x'.repeat(8), 'x'.repeat(63)])('decodes %j', (password) => {
    expect(decodeWifiPassword(encodeUtf8(password))).toBe(password);
  });

  it.each(['x'.repeat(7), 'x'.repeat(64), 'pässword1'])('rejects %j', (password) => {
    expect(() => decodeWifiPassword(encodeUtf8(password))).toThrow(INVALID_VALUE);
  });
});

describe('decodeThresholdCm', () => {
  it.each([100, 150, 200])('decodes %d as an unsigned byte', (thresholdCm) => {
    expect(decodeThresholdCm(Uint8Array.of(thresholdCm))).toBe(thresholdCm);
  });

  it.each([[[99]], [[201]], [[]], [[150, 0]]])('rejects the bytes %j', (bytes) => {
    expect(() => decodeThresholdCm(Uint8Array.from(bytes))).toThrow(INVALID_VALUE);
  });
});

describe('decodeBatteryPct', () => {
  it.each([0, 100])('decodes %d', (batteryPct) => {
    expect(decodeBatteryPct(Uint8Array.of(batteryPct))).toBe(batteryPct);
  });

  it('rejects a level above 100', () => {
    expect(() => decodeBatteryPct(Uint8Array.of(101))).toThrow(INVALID_VALUE);
  });
});

describe('decodeAdvertisement', () => {
  const unit = { bleId: 'AA:BB', name: 'BikeCam', rssiDbm: -60 };

  it('reads the battery level from the service data', () => {
    expect(decodeAdvertisement({ ...unit, serviceData: Uint8Array.of(0x52) })).toEqual({
      ...unit,
      batteryPct: 82,
    });
  });

  it.each([null, Uint8Array.of(), Uint8Array.of(0xff)])(
    'has no battery level for the service data %p',
    (serviceData) => {
      expect(decodeAdvertisement({ ...unit, serviceData }).batteryPct).toBeNull();
    },
  );
});
