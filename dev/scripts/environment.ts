import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** For child processes: no telemetry, update check or cloud metadata lookup. */
export const OFFLINE_ENVIRONMENT: NodeJS.ProcessEnv = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  BROWSER: 'none',
};
