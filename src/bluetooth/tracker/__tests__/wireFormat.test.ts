import { createEmitter } from '../../../lib/emitter';
import { computeCrc } from '../../download/checksum';
import { decodeRecordingFile } from '../../recordingFile';
import { identifyTracker } from '../advertisement';
import { decodeLivePacket } from '../livePacket';
import { createTrackerClient } from '../trackerClient';

// Literal bytes from the protocol reference, independent of the simulator's encoders.
const LIVE_PACKET = '01 5c 100e 2602 2d03 a08601 880d00 7c1600 2e00 be';

const parseHex = (text) => Uint8Array.from(Buffer.from(text.replaceAll(' ', ''), 'hex'));

/** A client whose device answers every request with `responseHexes`. */
function createClient(...responseHexes) {
  const requests = [];
  const responses = createEmitter();
  const connection = {
    mtu: 517,
    onNotification: (_address, listener) => responses.subscribe(listener),
    async writeValue(_address, bytes) {
      requests.push(bytes);
      await Promise.resolve();
      responseHexes.map(parseHex).forEach(responses.emit);
    },
  };
  const { signal } = new AbortController();
  const client = createTrackerClient(
    { serial: 'LL-1041', connection, signal },
    { logError: jest.fn() },
  );
  return { client, requests };
}

describe('live packet', () => {
  it('decodes every field', () => {
    expect(decodeLivePacket(parseHex(LIVE_PACKET), 1_000)).toEqual({
      sample: {
        ts: 3_601_000,
        speedMs: 5.5,
        peakSpeedMs: 8.13,
        distanceM: 10_000,
        hsDistanceM: 346.4,
        playerLoad: 575.6,
        accelCount: 46,
        hrBpm: 190,
      },
      health: { batteryPct: 92, hasGpsFix: true, isStorageFull: false },
    });
  });

  it('decodes a heart rate of 0 as none', () => {
    expect(decodeLivePacket(parseHex(LIVE_PACKET).fill(0, 19), 0).sample.hrBpm).toBeNull();
  });

  it('names the length of a truncated packet', () => {
    expect(() => decodeLivePacket(new Uint8Array(19), 0)).toThrow(
      'Live packet length is 19 bytes, expected 20',
    );
  });
});

describe('recording file', () => {
  it.each([
    ['a truncated last packet', `${LIVE_PACKET} 015c11`],
    ['a packet of erased flash memory', `${'ff'.repeat(20)} ${LIVE_PACKET}`],
    ['a repeated packet', `${LIVE_PACKET} ${LIVE_PACKET}`],
  ])('skips %s', (_name, hex) => {
    expect(decodeRecordingFile(parseHex(hex), 0)).toMatchObject([{ ts: 3_600_000 }]);
  });

  it('uses the standard CRC-32', () => {
    expect(computeCrc(new TextEncoder().encode('123456789'))).toBe(0xcbf43926);
  });
});

describe('advertisement', () => {
  it('decodes serial, battery and firmware', () => {
    expect(identifyTracker({ manufacturerData: parseHex('ffff 11040000 08 2b') })).toMatchObject({
      serial: 'LL-1041',
      batteryPct: 8,
      firmware: '2.11',
    });
  });

  it.each([null, parseHex('ffff 1104')])(
    'ignores incomplete manufacturer data',
    (manufacturerData) => {
      expect(identifyTracker({ manufacturerData })).toBeNull();
    },
  );
});

describe('commands', () => {
  const ID = 0xf1020304;
  const RANGE = { recordingId: ID, offset: 0x010000, length: 0x0200 };

  it.each([
    [
      'getInfo',
      [],
      '01 01',
      '81 01 00 01 11040000 010402 5c',
      { firmware: '1.4.2', batteryPct: 92 },
    ],
    ['getStatus', [], '02 01', '82 01 00 040302f1 e8030000', { recordingId: ID, elapsedMs: 1_000 }],
    ['startRecording', [ID, 5.5], '03 01 040302f1 2602', '83 01 00', undefined],
    ['stopRecording', [ID], '04 01 040302f1', '84 01 00', undefined],
    ['startBuzz', [3_000], '05 01 b80b', '85 01 00', undefined],
    ['powerOff', [], '06 01', '86 01 00', undefined],
    [
      'getFileInfo',
      [ID],
      '10 01 040302f1',
      '90 01 00 e0a50100 2639f4cb',
      { size: 108_000, crc: 0xcbf43926 },
    ],
    [
      'requestRange',
      [RANGE],
      '11 01 040302f1 00000100 0002 ff',
      '91 01 00 0002 2639f4cb',
      0xcbf43926,
    ],
  ])('encodes and decodes %s', async (name, args, requestHex, responseHex, expected) => {
    const { client, requests } = createClient(responseHex);

    expect(await client[name](...args)).toEqual(expected);
    expect(requests).toEqual([parseHex(requestHex)]);
  });

  it('ignores responses that are truncated or belong to another request', async () => {
    const { client } = createClient('86 01', '86 02 00', '85 01 00', '86 01 03');

    await expect(client.powerOff()).rejects.toThrow('Response status of powerOff is 3');
  });

  it('rejects another protocol version', async () => {
    const { client } = createClient('81 01 00 02 11040000 010402 5c');

    await expect(client.getInfo()).rejects.toThrow('Protocol version is 2, expected 1');
  });
});
