import type { Services } from '../../../src/types/services';
import type { PhoneLink } from '../../../src/types/services/watch';

type PlatformServices = Pick<Services, 'appLifecycle' | 'haptics' | 'keepAwake' | 'logger'>;

/** All I/O of the watch app. An entry point builds this object and passes it to `WatchApp`. */
export interface WatchServices extends PlatformServices {
  phoneLink: PhoneLink;
}
