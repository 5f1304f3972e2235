import fc from 'fast-check';

import { advanceTime } from '../../__tests__/testPhone';
import { DATA_CHARACTERISTIC } from '../../tracker/protocol';
import { launchDownloadPhone } from './downloadPhone';

const SETTLE_MS = 120_000;

/** Downloads with `faults`, each of which affects the notification at its `packetIndex`. */
async function downloadWithFaults({ mtu, durationS, faults }, isAffected) {
  const phone = await launchDownloadPhone({ durationS });
  let packetCount = 0;
  const delayedPackets = [];

  function applyFault({ kind, byteIndex }, address, bytes) {
    switch (kind) {
      case 'disconnect':
        phone.device.dropConnection();
        return [];
      case 'truncate':
        return [bytes.subarray(0, byteIndex % bytes.length)];
      case 'corrupt':
        return [
          bytes.map((byte, index) =>
            index === byteIndex % bytes.length ? byte ^ (1 << (byteIndex % 7)) : byte,
          ),
        ];
      case 'duplicate':
        return [bytes, bytes];
      case 'reorder':
        if (address !== DATA_CHARACTERISTIC) return [bytes];
        delayedPackets.unshift(bytes);
        return [];
      case 'drop':
        return [];
    }
  }

  phone.simulator.setMtu(mtu);
  phone.device.setNotificationFilter((address, bytes) => {
    if (!isAffected(address)) return [bytes];
    const fault = faults.find(({ packetIndex }) => packetIndex === packetCount);
    packetCount += 1;
    if (fault) return applyFault(fault, address, bytes);
    return address === DATA_CHARACTERISTIC ? [bytes, ...delayedPackets.splice(0)] : [bytes];
  });
  phone.startDownload();
  await advanceTime(SETTLE_MS);
  return phone;
}

function assertAfterFaults({ kinds, maxFaultCount, isAffected = () => true }, assertState) {
  const scenarios = fc.record({
    mtu: fc.constantFrom(23, 185, 247),
    durationS: fc.integer({ min: 1, max: 700 }),
    faults: fc.array(
      fc.record({
        kind: fc.constantFrom(...kinds),
        packetIndex: fc.nat(70),
        byteIndex: fc.nat(255),
      }),
      { minLength: 1, maxLength: maxFaultCount, size: 'max' },
    ),
  });
  const property = fc.asyncProperty(scenarios, async (scenario) =>
    assertState(await downloadWithFaults(scenario, isAffected)),
  );
  return fc.assert(property, { seed: 1, numRuns: 60 });
}

const ANY_FAULTS = {
  kinds: ['disconnect', 'truncate', 'corrupt', 'duplicate', 'reorder', 'drop'],
  maxFaultCount: 40,
};

it('ends with a file that is either byte-identical or reported as failed', () =>
  assertAfterFaults(ANY_FAULTS, async (phone) => {
    if (phone.isComplete()) expect(await phone.isIdentical()).toBe(true);
    else expect(phone.getProgress().status).toBe('failed');
  }));

it('completes on Retry once the faults have stopped', () =>
  assertAfterFaults(ANY_FAULTS, async (phone) => {
    phone.device.setNotificationFilter(null);

    phone.startDownload();
    await advanceTime(SETTLE_MS);

    expect([phone.isComplete(), await phone.isIdentical()]).toEqual([true, true]);
  }));

it('needs no Retry for two faulty chunks of any kind', () =>
  assertAfterFaults(
    { ...ANY_FAULTS, maxFaultCount: 2, isAffected: (address) => address === DATA_CHARACTERISTIC },
    async (phone) => {
      expect([phone.isComplete(), await phone.isIdentical()]).toEqual([true, true]);
    },
  ));
