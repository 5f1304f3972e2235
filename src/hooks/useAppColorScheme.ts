import { useSyncExternalStore } from 'react';
import { useColorScheme } from 'react-native';

import type { Account } from '../actions/account';
import type { ColorScheme } from '../theme/palette';

/** The account's appearance setting; the system's scheme while signed out. */
export function useAppColorScheme(account: Account | null): ColorScheme {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const settingsStore = account?.stores.settings;
  const appearance = useSyncExternalStore(
    (listener) => settingsStore?.subscribe(listener) ?? (() => undefined),
    () => settingsStore?.getState().settings.appearance ?? 'system',
  );
  return appearance === 'system' ? systemScheme : appearance;
}
