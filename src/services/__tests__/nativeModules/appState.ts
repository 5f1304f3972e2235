import { DeviceEventEmitter } from 'react-native';

import { installNativeModule } from '../platforms';

jest.unmock('react-native/Libraries/AppState/AppState');

installNativeModule('AppState', {
  getConstants: () => ({ initialAppState: 'active' }),
  getCurrentAppState() {},
});

export function setAppState(state: 'active' | 'inactive' | 'background'): void {
  DeviceEventEmitter.emit('appStateDidChange', { app_state: state });
}
