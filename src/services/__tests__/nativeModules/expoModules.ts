/** jest-expo builds a new native module for each caller. A test needs the one that its library has. */
const expoModulesCore = jest.requireMock('expo-modules-core');
const buildModule = expoModulesCore.requireOptionalNativeModule;
const modulesByName = new Map();

export function getExpoModule(name: string) {
  if (!modulesByName.has(name)) modulesByName.set(name, buildModule(name));
  return modulesByName.get(name);
}

expoModulesCore.requireNativeModule = getExpoModule;
expoModulesCore.requireOptionalNativeModule = getExpoModule;
