import type { AuthService } from './auth';
import type { BluetoothTransport } from './bluetooth';
import type { CloudService } from './cloud';
import type {
  AppLifecycle,
  BackgroundExecution,
  Clock,
  FileStore,
  Haptics,
  IdGenerator,
  KeepAwake,
  KeyValueStore,
  Logger,
  Network,
  Sharing,
  SystemSettings,
} from './platform';
import type { WatchLink } from './watch';

/** All I/O of the app. An entry point builds this object and passes it to `App`. */
export interface Services {
  appVersion: string;
  /** BCP 47 tag for number formats. */
  locale: string;
  appLifecycle: AppLifecycle;
  auth: AuthService;
  backgroundExecution: BackgroundExecution;
  bluetooth: BluetoothTransport;
  clock: Clock;
  cloud: CloudService;
  files: FileStore;
  haptics: Haptics;
  ids: IdGenerator;
  keepAwake: KeepAwake;
  keyValueStore: KeyValueStore;
  logger: Logger;
  network: Network;
  sharing: Sharing;
  systemSettings: SystemSettings;
  watch: WatchLink;
}
