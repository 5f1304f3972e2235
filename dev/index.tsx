import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Suspense } from 'react';

import { DevRoot } from './panel/DevRoot';
import { createDevServices } from './services/devServices';

const servicesPromise = createDevServices();

registerRootComponent(() => (
  <Suspense>
    <DevRoot servicesPromise={servicesPromise} />
  </Suspense>
));
