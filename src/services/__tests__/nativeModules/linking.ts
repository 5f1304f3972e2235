import { Platform } from 'react-native';

import { installNativeModule } from '../platforms';

jest.unmock('react-native/Libraries/Linking/Linking');

export const nativeLinking = installNativeModule(
  Platform.OS === 'ios' ? 'Linking' : 'IntentAndroid',
  { openSettings: jest.fn(async () => {}), sendIntent: jest.fn(async () => {}) },
);
