import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Suspense } from 'react';
import { LogBox } from 'react-native';

import { DevRoot } from './panel/DevRoot';
import { createDevServices } from './services/devServices';

// react-native-modal causes both messages, and their toasts would cover the app's controls.
LogBox.ignoreLogs([
  'BackHandler is not supported on web',
  'InteractionManager has been deprecated',
]);

const servicesPromise = createDevServices();

registerRootComponent(() => (
  <Suspense>
    <DevRoot servicesPromise={servicesPromise} />
  </Suspense>
));
