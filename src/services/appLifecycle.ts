import { AppState } from 'react-native';

import type { AppLifecycle } from '../types/services/platform';

export function createAppLifecycle(): AppLifecycle {
  return {
    onForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
      });
      return () => subscription.remove();
    },
  };
}
