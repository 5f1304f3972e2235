import { readFileSync } from 'node:fs';

import { readConfig } from '../config';

const VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project-id',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app-id',
};

beforeEach(() => {
  Object.assign(process.env, VARIABLES);
});

it('reads the Firebase options', () => {
  expect(readConfig().firebase).toEqual({
    apiKey: 'api-key',
    projectId: 'project-id',
    appId: 'app-id',
  });
});

it('names every variable that is unset or blank', () => {
  Object.assign(process.env, { EXPO_PUBLIC_FIREBASE_APP_ID: ' ' });
  Reflect.deleteProperty(process.env, 'EXPO_PUBLIC_FIREBASE_API_KEY');

  expect(readConfig).toThrow(
    'Missing environment variables: EXPO_PUBLIC_FIREBASE_API_KEY, EXPO_PUBLIC_FIREBASE_APP_ID.',
  );
});

it('lists the same variables in .env.example', () => {
  const names = readFileSync('.env.example', 'utf8').match(/^EXPO_PUBLIC_\w+/gm);

  expect(names).toEqual(Object.keys(VARIABLES));
});
