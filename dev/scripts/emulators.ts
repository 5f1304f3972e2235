import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { quote } from 'shell-quote';
import which from 'which';

import { EMULATOR_PORTS, EMULATOR_PROJECT_ID } from '../emulatorConfig';
import { OFFLINE_ENVIRONMENT, ROOT_DIRECTORY } from './environment';

const SPAWN_OPTIONS = { cwd: ROOT_DIRECTORY, env: OFFLINE_ENVIRONMENT, stdio: 'inherit' } as const;

/** The CLI's default of 10 s for loading the functions expires on a busy computer. */
const FUNCTIONS_DISCOVERY_TIMEOUT_S = 60;

/** A one-line message, or null if the emulators can start. */
function findMissingPrerequisite(): string | null {
  // macOS has a `java` stub on PATH that fails without a JDK.
  if (spawnSync('java', ['-version']).status !== 0) {
    return 'Java was not found on PATH. The Firestore emulator needs it; see the README.';
  }
  if (which.sync('firebase', { nothrow: true }) === null) {
    return 'The Firebase CLI (firebase) was not found on PATH; see the README.';
  }
  return null;
}

function buildFunctions(): boolean {
  const buildArguments = ['run', '--silent', 'build', '--workspace', 'functions'];
  return spawnSync('npm', buildArguments, SPAWN_OPTIONS).status === 0;
}

/**
 * Builds the functions, starts the emulators, runs `command` and stops them. Resolves with the
 * exit code. `cliOptions` are passed to `firebase emulators:exec`.
 */
export async function runWithEmulators(
  command: string[],
  cliOptions: string[] = [],
): Promise<number> {
  const missingPrerequisite = findMissingPrerequisite();
  if (missingPrerequisite !== null) {
    console.error(missingPrerequisite);
    return 1;
  }
  if (!buildFunctions()) return 1;

  const cliArguments = [
    'emulators:exec',
    `--project=${EMULATOR_PROJECT_ID}`,
    `--only=${Object.keys(EMULATOR_PORTS).join(',')}`,
    '--log-verbosity=QUIET',
    ...cliOptions,
    quote(command),
  ];
  const cli = spawn('firebase', cliArguments, {
    ...SPAWN_OPTIONS,
    env: {
      ...OFFLINE_ENVIRONMENT,
      FUNCTIONS_DISCOVERY_TIMEOUT: `${FUNCTIONS_DISCOVERY_TIMEOUT_S}`,
    },
  });
  // The terminal sends SIGINT to the CLI too, and a second signal would abort its clean shutdown.
  process.on('SIGINT', () => undefined);
  process.on('SIGTERM', () => cli.kill('SIGTERM'));
  await once(cli, 'exit');
  return cli.exitCode ?? 1;
}
