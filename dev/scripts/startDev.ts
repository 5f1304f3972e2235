import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { EMULATOR_HOST } from '../emulatorConfig';
import { runWithEmulators } from './emulators';
import { ROOT_DIRECTORY } from './environment';

// The Firebase CLI resolves paths from the directory of its configuration file.
const LAN_CONFIG_PATH = path.join(ROOT_DIRECTORY, 'firebase.lan.json');

/** Everything listens on loopback unless `--lan` opens it to a phone on the same network. */
async function startDev(): Promise<void> {
  const { lan: isLan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  if (isLan) {
    const config = readFileSync(path.join(ROOT_DIRECTORY, 'firebase.json'), 'utf8');
    writeFileSync(LAN_CONFIG_PATH, config.replaceAll(EMULATOR_HOST, '0.0.0.0'));
  }
  process.exitCode = await runWithEmulators(
    ['tsx', 'dev/scripts/serveApp.ts', isLan ? '--lan' : '--localhost'],
    isLan ? [`--config=${LAN_CONFIG_PATH}`] : [],
  );
  rmSync(LAN_CONFIG_PATH, { force: true });
}

void startDev();
