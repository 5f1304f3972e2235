import {
  decodeBatteryLevel,
  decodeHeartRate,
  decodeInformationString,
  decodeRunningSpeed,
} from '../standardSensorCodec';

describe('decodeHeartRate', () => {
  it.each([
    ['an 8-bit rate', [0x00, 142], 142],
    ['a 16-bit rate', [0x01, 0x2c, 0x01], 300],
    ['a rate followed by energy and RR intervals', [0x18, 97, 0x10, 0x00, 0x20, 0x03], 97],
    ['a rate with the contact bit cleared', [0x04, 61], 61],
    ['0 as no reading', [0x00, 0], null],
  ])('decodes %s', (_name, bytes, expected) => {
    expect(decodeHeartRate(Uint8Array.from(bytes))).toBe(expected);
  });

  it.each([[[]], [[0x00]], [[0x01, 99]]])('throws on the short payload %j', (bytes) => {
    expect(() => decodeHeartRate(Uint8Array.from(bytes))).toThrow(
      `length is ${bytes.length} bytes`,
    );
  });

  it('reads a view into a larger buffer', () => {
    expect(decodeHeartRate(Uint8Array.of(9, 9, 0x00, 120).subarray(2))).toBe(120);
  });
});

describe('decodeRunningSpeed', () => {
  it.each([
    ['speed alone', [0x00, 0x80, 0x03, 80], null],
    ['speed and stride', [0x01, 0x80, 0x03, 80, 120, 0], null],
    ['a distance without stride', [0x02, 0x80, 0x03, 80, 0x39, 0x30, 0, 0], 1234.5],
    ['a distance after the stride', [0x03, 0x80, 0x03, 80, 120, 0, 0x39, 0x30, 0, 0], 1234.5],
    ['the largest distance', [0x02, 0x80, 0x03, 80, 0xff, 0xff, 0xff, 0xff], 429_496_729.5],
  ])('decodes %s', (_name, bytes, totalDistanceM) => {
    expect(decodeRunningSpeed(Uint8Array.from(bytes))).toEqual({ speedMs: 3.5, totalDistanceM });
  });

  it.each([
    [[]],
    [[0x00, 0x80]],
    [[0x02, 0x80, 0x03, 80, 1, 2, 3]],
    [[0x03, 0x80, 0x03, 80, 1, 2, 3, 4]],
  ])('throws on the short payload %j', (bytes) => {
    expect(() => decodeRunningSpeed(Uint8Array.from(bytes))).toThrow(
      `length is ${bytes.length} bytes`,
    );
  });
});

it.each([
  [0, 0],
  [100, 100],
  [101, null],
])('decodes battery level %i as %p', (level, expected) => {
  expect(decodeBatteryLevel(Uint8Array.of(level))).toBe(expected);
});

it.each([
  ['4.0\0\0', '4.0'],
  ['\0', null],
])('decodes the information string %j as %p', (text, expected) => {
  expect(decodeInformationString(new TextEncoder().encode(text))).toBe(expected);
});
