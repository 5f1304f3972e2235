import { getExpoModule } from './nativeModules/expoModules';

import { createIdGenerator } from '../ids';

const nativeCrypto = getExpoModule('ExpoCrypto');

it("returns the system's UUID", () => {
  nativeCrypto.randomUUID.mockReturnValueOnce('3b241101-e2bb-4255-8caf-4136c566a962');

  expect(createIdGenerator().createUuid()).toBe('3b241101-e2bb-4255-8caf-4136c566a962');
});

it.each([
  [0xffff_ffff, 0xffff_ffff],
  [0, 1],
])('turns the random value %i into recording id %i', (randomValue, expectedId) => {
  nativeCrypto.getRandomValues.mockImplementationOnce((array) => array.fill(randomValue));

  expect(createIdGenerator().createRecordingId()).toBe(expectedId);
});
