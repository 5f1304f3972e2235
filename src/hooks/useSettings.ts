import { useStore } from 'zustand';

import type { DisplayFormat, Settings } from '../types/settings';
import { useAccount } from './useAccount';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useAccount().stores.settings, (state) => state.settings[key]);
}

export function useUpdateSettings() {
  return useStore(useAccount().stores.settings, (state) => state.updateSettings);
}

export function useDisplayFormat(): DisplayFormat {
  const units = useSetting('units');
  const { locale } = useAccount().services;
  return { units, locale };
}
