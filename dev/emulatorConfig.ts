/** The `demo-` prefix keeps the Firebase CLI and SDKs from contacting a real project. */
export const EMULATOR_PROJECT_ID = 'demo-loadline';

// The host and ports repeat firebase.json.
export const EMULATOR_HOST = '127.0.0.1';
export const EMULATOR_PORTS = { auth: 9099, firestore: 8080, functions: 5001 };

/** For `initializeApp`. The emulators accept any API key. */
export const EMULATOR_APP_OPTIONS = { projectId: EMULATOR_PROJECT_ID, apiKey: 'emulator' };
