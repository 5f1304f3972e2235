import type { Movement, MovementStep } from '../simulator/movement';
import type { TraceRow } from './parseTrace';
import type { TimeRange } from './replayOptions';

type TraceInterval = TimeRange & Omit<MovementStep, 'durationMs'>;

/**
 * A row describes the interval since the previous row, and the first row one as long as the
 * second's. Counters start from 0 if that interval starts at time 0, else from the first row.
 */
function listIntervals(rows: TraceRow[]): TraceInterval[] {
  const [firstRow, secondRow] = rows;
  if (!firstRow || !secondRow) return [];

  const elapsedMs = 2 * firstRow.elapsedMs - secondRow.elapsedMs;
  const origin =
    elapsedMs === 0 ? { elapsedMs, distanceM: 0, playerLoad: 0 } : { ...firstRow, elapsedMs };
  return rows.map((row, index) => {
    const previous = rows[index - 1] ?? origin;
    return {
      startMs: previous.elapsedMs,
      endMs: row.elapsedMs,
      speedMs: row.speedMs,
      accelMs2: row.accelMs2,
      hrBpm: row.hrBpm,
      distanceM: row.distanceM - previous.distanceM,
      playerLoad: row.playerLoad - previous.playerLoad,
    };
  });
}

function clipInterval({ startMs, endMs, ...step }: TraceInterval, range: TimeRange): MovementStep {
  const durationMs = Math.min(endMs, range.endMs) - Math.max(startMs, range.startMs);
  const fraction = durationMs / (endMs - startMs);
  return {
    ...step,
    durationMs,
    distanceM: step.distanceM * fraction,
    playerLoad: step.playerLoad * fraction,
  };
}

/** The trace from `offsetMs` on. The wearer stands still outside it. */
export function createTraceMovement(rows: TraceRow[], offsetMs: number): Movement {
  const stepsBySecond = new Map<number, MovementStep[]>();
  for (const interval of listIntervals(rows)) {
    // A row at time 0 describes an interval before the recording, and counts in its first second.
    const rangeStartMs = offsetMs === 0 ? -Infinity : offsetMs;
    let startMs = Math.max(interval.startMs, rangeStartMs);
    while (startMs < interval.endMs) {
      const secondIndex = Math.max(Math.floor((startMs - offsetMs) / 1000), 0);
      const endMs = offsetMs + (secondIndex + 1) * 1000;
      const steps = stepsBySecond.get(secondIndex) ?? [];
      steps.push(clipInterval(interval, { startMs, endMs }));
      stepsBySecond.set(secondIndex, steps);
      startMs = endMs;
    }
  }

  let secondCount = 0;
  return () => stepsBySecond.get(secondCount++) ?? [];
}
