import type { RowStorage } from '../storage/rowStorage';
import type { Services } from '../types/services';
import type { User } from '../types/user';
import type { AccountStores } from './accountStores';
import type { SampleRepository } from './sampleRepository';

/** The signed-in account's state and I/O: the input of the Bluetooth, sync and watch modules. */
export interface AccountData {
  user: User;
  installationId: string;
  services: Services;
  stores: AccountStores;
  samples: SampleRepository;
  flushWrites: RowStorage['flushWrites'];
}
