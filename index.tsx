import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { readConfig } from './src/services/config';
import { createNativeServices } from './src/services/nativeServices';

const services = createNativeServices(readConfig());

function Root() {
  return <App services={services} />;
}

registerRootComponent(Root);
