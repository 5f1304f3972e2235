import { runWithEmulators } from './emulators';

const command = process.argv.slice(2);
if (command.length === 0) {
  console.error('Usage: tsx dev/scripts/runWithEmulators.ts COMMAND [ARGUMENT]...');
  process.exit(2);
}
void runWithEmulators(command).then((exitCode) => process.exit(exitCode));
