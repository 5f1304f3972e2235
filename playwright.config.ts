import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/scripts/chromium';

const PORT = 8082;

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  projects: [
    { name: 'browser', testDir: 'tests/browser' },
    { name: 'screenshots', testDir: 'tests/screenshots' },
  ],
  use: {
    baseURL: `http://localhost:${PORT}`,
    actionTimeout: 30_000,
    locale: 'en-GB',
    // The app takes 390 pixels and the simulator panel the rest.
    viewport: { width: 750, height: 844 },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      ],
    },
  },
  webServer: {
    command: `expo export --platform web && expo serve --port ${PORT}`,
    cwd: 'dev',
    port: PORT,
    timeout: 600_000,
  },
});
