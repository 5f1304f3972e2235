import { createFakeServices } from '../../../../dev/fakes/fakeServices';
import { buildSnapshot } from '../../../../dev/fakes/watchBuilders';

/** `sendSnapshot` and `watch` are the phone's end of `phoneLink`. */
export function createFakeWatchServices() {
  const services = createFakeServices();
  return {
    ...services,
    phoneLink: services.watch.phoneLink,
    sendSnapshot: (fields = {}) =>
      services.watch.sendSnapshot(JSON.stringify(buildSnapshot(fields))),
  };
}
