import { spawnSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';

import { TEST_PASSWORD } from '../fakes/fakeAuth';
import { createEmulatorAccount, type EmulatorAccount } from '../seed/emulatorAccounts';
import { SQUAD, SQUAD_UID_PREFIX } from '../seed/squad';
import { ROOT_DIRECTORY } from './environment';

const PORT = 8081;

const ACCOUNTS: EmulatorAccount[] = [
  { uid: SQUAD_UID_PREFIX, email: 'coach@example.com', squad: SQUAD },
  { uid: 'empty', email: 'new@example.com', squad: [] },
];

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? 'localhost'
  );
}

/** Runs under the emulators. Arguments are passed to `expo start`. */
async function serveApp(): Promise<void> {
  await Promise.all(ACCOUNTS.map(createEmulatorAccount));

  console.log(`\nLoadline preview: http://localhost:${PORT}`);
  if (process.argv.includes('--lan'))
    console.log(`Development build: http://${findLanAddress()}:${PORT}`);
  for (const { email, squad } of ACCOUNTS) {
    console.log(
      `  ${email} / ${TEST_PASSWORD}  (${squad.length > 0 ? 'a squad with past activities' : 'empty'})`,
    );
  }
  console.log('Ctrl-C stops everything.\n');

  const expoArguments = [
    'start',
    'dev',
    '--dev-client',
    `--port=${PORT}`,
    ...process.argv.slice(2),
  ];
  process.exit(
    spawnSync('expo', expoArguments, { cwd: ROOT_DIRECTORY, stdio: 'inherit' }).status ?? 0,
  );
}

void serveApp();
