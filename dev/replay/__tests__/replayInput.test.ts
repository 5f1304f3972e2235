import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { parseTrace } from '../parseTrace';
import { parseReplayOptions } from '../replayOptions';

const HEADER = 'elapsedS,speedMs,accelMs2,distanceM,hrBpm,playerLoad';
const TRACE = `${HEADER}\n0,0,0,0,,0\n1,1.322,-0.5,1.3,120,0.1\n`;

describe('parseTrace', () => {
  it('reads each column, and an empty heart rate as none', () => {
    expect(parseTrace(TRACE)).toEqual([
      { elapsedMs: 0, speedMs: 0, accelMs2: 0, distanceM: 0, hrBpm: null, playerLoad: 0 },
      {
        elapsedMs: 1_000,
        speedMs: 1.322,
        accelMs2: -0.5,
        distanceM: 1.3,
        hrBpm: 120,
        playerLoad: 0.1,
      },
    ]);
  });

  it.each([
    ['a byte-order mark', `\ufeff${TRACE}`],
    ['CRLF', TRACE.replaceAll('\n', '\r\n')],
    ['an upper-case header', TRACE.toUpperCase()],
    ['spaces around cells', TRACE.replaceAll(',', ' , ')],
    ['semicolons and decimal commas', TRACE.replaceAll(',', ';').replaceAll('.', ',')],
    ['empty lines', `\n${TRACE.replaceAll('\n', '\n\n')}`],
    ['an extra column', TRACE.replaceAll('\n', ',note\n')],
  ])('accepts %s', (_name, text) => {
    expect(parseTrace(text)).toEqual(parseTrace(TRACE));
  });

  it.each([
    ['2,fast,0,2,120,1', 'Row 4, column speedMs: "fast" is not a number'],
    ['2,-1,0,2,120,1', 'Row 4, column speedMs: value is -1'],
    ['2,1,0,,120,1', 'Row 4, column distanceM: "" is not a number'],
    ['2,1,0,2,120', 'Row 4, column playerLoad'],
    ['2,1,5,0,2,120,1', 'Row 4, column 7'],
    ['1,1,0,2,120,1', 'Row 4, column elapsedS'],
    ['2,1,0,1,120,1', 'Row 4, column distanceM: value is 1,'],
    ['2,1,0,900,120,1', 'Row 4, column distanceM: value is 900,'],
    ['2,1,0,2,300,1', 'Row 4, column hrBpm'],
  ])('rejects the row %s', (row, message) => {
    expect(() => parseTrace(TRACE + row)).toThrow(message);
  });

  it('names a missing column', () => {
    expect(() => parseTrace(TRACE.replace('distanceM', 'metres'))).toThrow(
      'Row 1, column distanceM',
    );
  });

  it('rejects a trace without data', () => {
    expect(() => parseTrace(HEADER)).toThrow('Data row count is 0');
  });
});

describe('parseReplayOptions', () => {
  it('accepts a decimal comma', () => {
    expect(parseReplayOptions(['trace.csv', '--period', '1,5:20,25']).periods).toEqual([
      { startMs: 1_500, endMs: 20_250 },
    ]);
  });

  it.each([
    ['other.csv', 'Found 2 trace paths'],
    ['--speed 5', "Unknown option '--speed'"],
    ['--period 10', 'expected START_S:END_S'],
    ['--dropout 20:10', 'expected END_S after START_S'],
    ['--period 10:10.5', 'is shorter than 1 s'],
    ['--period 0:20 --period 10:30', 'overlaps the previous period'],
    ['--replace-at soon', '--replace-at has "soon"'],
    ['--restart-at=-1', '--restart-at has "-1"'],
    ['--high-speed-threshold 0', '--high-speed-threshold is 0'],
  ])('rejects %s', (argumentText, message) => {
    expect(() => parseReplayOptions(['trace.csv', ...argumentText.split(' ')])).toThrow(message);
  });
});

describe('the command', () => {
  let directory;
  beforeEach(() => {
    directory = mkdtempSync(join(tmpdir(), 'loadline-replay-'));
  });
  afterEach(() => rmSync(directory, { recursive: true }));

  function runCommand(traceText, ...args) {
    const tracePath = join(directory, 'trace.csv');
    writeFileSync(tracePath, traceText);
    return spawnSync(
      process.execPath,
      ['--require', 'tsx/cjs', require.resolve('../main'), tracePath, ...args],
      { encoding: 'utf8' },
    );
  }

  it('prints only JSON', () => {
    const { stdout } = runCommand(TRACE, '--export', directory);

    expect(JSON.parse(stdout).activity.distanceM).toBe(1.3);
  });

  it('writes the export to its directory', () => {
    const outputDirectory = join(directory, 'output');

    runCommand(TRACE, '--export', outputDirectory);

    expect(readdirSync(outputDirectory)).toEqual([expect.stringMatching(/\.zip$/)]);
  });

  it('prints one error line and exits with code 1', () => {
    expect(runCommand(`${TRACE}x`)).toMatchObject({
      status: 1,
      stdout: '',
      stderr: 'replay: Row 4, column elapsedS: "x" is not a number\n',
    });
  });
});
