import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Exits with a one-line message if no browser is found. */
export function findChromium(): string {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : EXECUTABLE_NAMES;
  const executablePath = candidates
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (executablePath) return executablePath;

  console.error(
    'Chromium was not found on PATH. Install it, or set CHROMIUM_PATH; see the README.',
  );
  process.exit(1);
}
