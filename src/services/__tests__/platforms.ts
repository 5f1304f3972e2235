import { NativeModules, Platform } from 'react-native';

/** Declares the suite only under the Jest preset of `os`. */
export function describeOn(os: 'ios' | 'android', declareTests: () => void): void {
  if (Platform.OS === os) describe(`on ${os}`, declareTests);
}

export function setAndroidApiLevel(apiLevel: number): void {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

/** Call before the library that reads the module is imported. */
export function installNativeModule<Methods>(name: string, methods: Methods): Methods {
  NativeModules[name] = { addListener() {}, removeListeners() {}, ...methods };
  return NativeModules[name];
}

/** Needs fake timers. */
export function flushPendingWork(): Promise<void> {
  return jest.advanceTimersByTimeAsync(0);
}
