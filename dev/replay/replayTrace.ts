import { formatSerial } from '../../src/bluetooth/tracker/protocol';
import { createFakeServices } from '../fakes/fakeServices';
import { createBluetoothSimulator, type BluetoothSimulator } from '../simulator/bluetoothSimulator';
import { FIRST_SERIAL_NUMBER } from '../simulator/defaultDevices';
import { createSimulatedTracker } from '../simulator/simulatedDevice';
import type { TraceRow } from './parseTrace';
import { startReplayApp, type AdvanceTime, type ExportedFile, type ReplayApp } from './replayApp';
import { checkOptionTimes, type ReplayOptions } from './replayOptions';
import { buildReplayReport, type ReplayReport } from './replayReport';
import { createTraceMovement } from './traceMovement';

interface ReplayEvent {
  /** In trace time. */
  timeMs: number;
  runAction: () => unknown;
}

/** Index 0 is the first tracker, and each replacement takes the next one. */
function getSerial(deviceIndex: number): string {
  return formatSerial(FIRST_SERIAL_NUMBER + deviceIndex);
}

/** Trackers that all measure the trace, whose time 0 is the start of the first recording. */
function createTraceSimulator(rows: TraceRow[], deviceCount: number): BluetoothSimulator {
  let firstStartAt: number | null = null;

  function startMovement() {
    firstStartAt ??= Date.now();
    return createTraceMovement(rows, Date.now() - firstStartAt);
  }

  return createBluetoothSimulator(
    Array.from({ length: deviceCount }, (_, index) =>
      createSimulatedTracker({
        serialNumber: FIRST_SERIAL_NUMBER + index,
        hasHeartRate: true,
        batteryPct: 100,
        rssiDbm: -60,
        startMovement,
      }),
    ),
  );
}

/** A dropout takes out of range the tracker that is worn when it starts. Dropouts may overlap. */
function listDropoutEvents(
  { dropouts, replaceTimesMs }: ReplayOptions,
  simulator: BluetoothSimulator,
): ReplayEvent[] {
  const dropoutCounts = new Map<string, number>();

  function changeDropoutCount(serial: string, change: number): void {
    const dropoutCount = (dropoutCounts.get(serial) ?? 0) + change;
    dropoutCounts.set(serial, dropoutCount);
    simulator.getDevice(serial).setInRange(dropoutCount === 0);
  }

  return dropouts.flatMap(({ startMs, endMs }) => {
    const serial = getSerial(replaceTimesMs.filter((timeMs) => timeMs <= startMs).length);
    return [
      { timeMs: startMs, runAction: () => changeDropoutCount(serial, 1) },
      { timeMs: endMs, runAction: () => changeDropoutCount(serial, -1) },
    ];
  });
}

/** In order of time. Simultaneous events keep the order in which they are listed. */
function listEvents(
  app: ReplayApp,
  simulator: BluetoothSimulator,
  options: ReplayOptions,
  durationMs: number,
): ReplayEvent[] {
  const events: ReplayEvent[] = [
    ...options.periods.flatMap(({ startMs, endMs }) => [
      { timeMs: startMs, runAction: app.startPeriod },
      { timeMs: endMs, runAction: app.endPeriod },
    ]),
    ...options.replaceTimesMs.map((timeMs, index) => ({
      timeMs,
      runAction: () => app.replaceDevice(getSerial(index), getSerial(index + 1)),
    })),
    ...listDropoutEvents(options, simulator),
    ...options.restartTimesMs.map((timeMs) => ({ timeMs, runAction: app.restartApp })),
    { timeMs: durationMs, runAction: app.endActivity },
  ];
  return events
    .map((event) => ({ ...event, timeMs: Math.min(event.timeMs, durationMs) }))
    .sort((first, second) => first.timeMs - second.timeMs);
}

/** Plays `rows` through a simulated tracker and the app. The caller has installed a fake clock. */
export async function replayTrace(
  rows: TraceRow[],
  options: ReplayOptions,
  advanceTime: AdvanceTime,
): Promise<{ report: ReplayReport; exportedFile: ExportedFile | null }> {
  // A tracker reports whole seconds.
  const durationMs = Math.ceil((rows.at(-1)?.elapsedMs ?? 0) / 1000) * 1000;
  checkOptionTimes(options, durationMs);

  // Trace time 0 is known only after it has passed, so an action reads its event's time instead.
  let eventAt: number | null = null;
  const services = {
    ...createFakeServices(),
    bluetooth: createTraceSimulator(rows, options.replaceTimesMs.length + 1),
    clock: { getTime: () => eventAt ?? Date.now() },
  };
  const { highSpeedThresholdMs } = options;
  const app = await startReplayApp({
    services,
    advanceTime,
    serial: getSerial(0),
    highSpeedThresholdMs,
  });

  try {
    for (const { timeMs, runAction } of listEvents(app, services.bluetooth, options, durationMs)) {
      await advanceTime(Math.max(app.recordingStartedAt + timeMs - Date.now(), 0));
      eventAt = app.recordingStartedAt + timeMs;
      await runAction();
      eventAt = null;
    }
    if (options.shouldDownload) await app.downloadFiles();
    return {
      report: await buildReplayReport(app.getAccount(), app.getActivity(), app.recordingStartedAt),
      exportedFile: options.exportDirectory === null ? null : await app.exportFile(),
    };
  } finally {
    app.getAccount().dispose();
  }
}
