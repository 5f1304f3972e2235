import { install } from '@sinonjs/fake-timers';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { parseTrace } from './parseTrace';
import { parseReplayOptions } from './replayOptions';
import { replayTrace } from './replayTrace';

/** npm runs a script in the project root, and names the caller's directory in INIT_CWD. */
function resolveArgumentPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}

async function runReplay(args: string[]): Promise<void> {
  const options = parseReplayOptions(args);
  const rows = parseTrace(readFileSync(resolveArgumentPath(options.tracePath), 'utf8'));
  const clock = install({
    now: Date.now(),
    toFake: ['Date', 'setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'],
  });
  const { report, exportedFile } = await replayTrace(rows, options, (durationMs) =>
    clock.tickAsync(durationMs),
  );

  if (exportedFile && options.exportDirectory !== null) {
    const outputDirectory = resolveArgumentPath(options.exportDirectory);
    mkdirSync(outputDirectory, { recursive: true });
    writeFileSync(join(outputDirectory, exportedFile.fileName), exportedFile.bytes);
  }
  console.log(JSON.stringify(report, null, 2));
}

runReplay(process.argv.slice(2)).catch((error: unknown) => {
  const message = error instanceof Error ? error.message : String(error);
  console.error(`replay: ${message.replaceAll('\n', ' ')}`);
  process.exitCode = 1;
});
