import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';

import { createRuntime, startRuntime, type Runtime } from './actions/runtime';
import { AppProviders } from './components/shell/AppProviders';
import { routeContext } from './routeContext';
import type { Services } from './types/services';

void SplashScreen.preventAutoHideAsync();

const runtimes = new WeakMap<Services, Runtime>();

/**
 * Android unmounts the root component when the user dismisses the app, while the foreground service
 * keeps the process recording. The next mount must attach to that runtime, not start a second one.
 */
function getRuntime(services: Services): Runtime {
  const existingRuntime = runtimes.get(services);
  if (existingRuntime) return existingRuntime;

  const runtime = createRuntime(services);
  runtimes.set(services, runtime);
  void startRuntime(runtime);
  return runtime;
}

export function App({ services }: { services: Services }) {
  return (
    <AppProviders runtime={getRuntime(services)}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
