import { parseArgs } from 'node:util';

import { parseNumberInput } from '../../src/lib/numbers';
import { MIN_PERIOD_DURATION_MS } from '../../src/lib/periods';

/** The range of the protocol's u16 in cm/s, without 0. */
const MIN_THRESHOLD_MS = 0.01;
const MAX_THRESHOLD_MS = 655.35;

const USAGE =
  'npm run -s replay -- TRACE.csv [--high-speed-threshold M_PER_S] [--period START_S:END_S]... ' +
  '[--dropout START_S:END_S]... [--replace-at S]... [--restart-at S]... ' +
  '[--download] [--export DIRECTORY]';

/** In trace time. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

export interface ReplayOptions {
  tracePath: string;
  /** In m/s. Null for the app's default. */
  highSpeedThresholdMs: number | null;
  /** In order of `startMs`. */
  periods: TimeRange[];
  dropouts: TimeRange[];
  /** In ascending order. */
  replaceTimesMs: number[];
  restartTimesMs: number[];
  shouldDownload: boolean;
  exportDirectory: string | null;
}

function parseNumber(optionName: string, text: string): number {
  const result = parseNumberInput(text, 'en');
  if (!result.ok || result.value < 0) {
    throw new RangeError(`--${optionName} has "${text}", expected a number of at least 0`);
  }
  return result.value;
}

function parseTimeMs(optionName: string, text: string): number {
  return Math.round(parseNumber(optionName, text) * 1000);
}

function parseRange(optionName: string, text: string): TimeRange {
  const [startText, endText, ...extraParts] = text.split(':');
  if (!startText || !endText || extraParts.length > 0) {
    throw new RangeError(`--${optionName} is "${text}", expected START_S:END_S`);
  }
  const range = {
    startMs: parseTimeMs(optionName, startText),
    endMs: parseTimeMs(optionName, endText),
  };
  if (range.endMs <= range.startMs) {
    throw new RangeError(`--${optionName} is "${text}", expected END_S after START_S`);
  }
  return range;
}

function parsePeriods(texts: string[]): TimeRange[] {
  const periods = texts
    .map((text) => parseRange('period', text))
    .sort((first, second) => first.startMs - second.startMs);
  periods.forEach(({ startMs, endMs }, index) => {
    const label = `--period ${startMs / 1000}:${endMs / 1000}`;
    if (endMs - startMs < MIN_PERIOD_DURATION_MS) {
      throw new RangeError(`${label} is shorter than ${MIN_PERIOD_DURATION_MS / 1000} s`);
    }
    if (startMs < (periods[index - 1]?.endMs ?? 0))
      throw new RangeError(`${label} overlaps the previous period`);
  });
  return periods;
}

function parseThreshold(text: string): number {
  const thresholdMs = parseNumber('high-speed-threshold', text);
  if (thresholdMs < MIN_THRESHOLD_MS || thresholdMs > MAX_THRESHOLD_MS) {
    throw new RangeError(
      `--high-speed-threshold is ${thresholdMs}, expected ${MIN_THRESHOLD_MS} to ${MAX_THRESHOLD_MS} m/s`,
    );
  }
  return thresholdMs;
}

export function parseReplayOptions(args: string[]): ReplayOptions {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      'high-speed-threshold': { type: 'string' },
      period: { type: 'string', multiple: true, default: [] },
      dropout: { type: 'string', multiple: true, default: [] },
      'replace-at': { type: 'string', multiple: true, default: [] },
      'restart-at': { type: 'string', multiple: true, default: [] },
      download: { type: 'boolean', default: false },
      export: { type: 'string' },
    },
  });
  const [tracePath] = positionals;
  if (tracePath === undefined || positionals.length > 1) {
    throw new RangeError(`Found ${positionals.length} trace paths, expected 1. Usage: ${USAGE}`);
  }

  const thresholdText = values['high-speed-threshold'];
  return {
    tracePath,
    highSpeedThresholdMs: thresholdText === undefined ? null : parseThreshold(thresholdText),
    periods: parsePeriods(values.period),
    dropouts: values.dropout.map((text) => parseRange('dropout', text)),
    replaceTimesMs: values['replace-at']
      .map((text) => parseTimeMs('replace-at', text))
      .sort((first, second) => first - second),
    restartTimesMs: values['restart-at'].map((text) => parseTimeMs('restart-at', text)),
    shouldDownload: values.download,
    exportDirectory: values.export ?? null,
  };
}

/** Throws for an event that starts too late for the trace. A range may end after the trace does. */
export function checkOptionTimes(options: ReplayOptions, durationMs: number): void {
  const checks: [optionName: string, timesMs: number[], maxTimeMs: number][] = [
    ['period', options.periods.map(({ startMs }) => startMs), durationMs - MIN_PERIOD_DURATION_MS],
    ['dropout', options.dropouts.map(({ startMs }) => startMs), durationMs],
    ['replace-at', options.replaceTimesMs, durationMs],
    ['restart-at', options.restartTimesMs, durationMs],
  ];
  for (const [optionName, timesMs, maxTimeMs] of checks) {
    const timeMs = timesMs.find((candidate) => candidate > maxTimeMs);
    if (timeMs === undefined) continue;
    throw new RangeError(
      `--${optionName} starts at ${timeMs / 1000} s, expected at most ${maxTimeMs / 1000} s in a trace of ${durationMs / 1000} s`,
    );
  }
}
