import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { Runtime } from '../../actions/runtime';
import { AccountContext } from '../../hooks/useAccount';
import { useAppColorScheme } from '../../hooks/useAppColorScheme';
import { RuntimeContext } from '../../hooks/useRuntime';
import { FONT_ASSETS } from '../../theme/fontAssets';
import { ColorSchemeContext } from '../../theme/themeContext';
import { OverlayProvider } from '../ui/Overlay';
import { ToastProvider } from '../ui/Toast';
import { ErrorBoundary } from './ErrorBoundary';
import { StorageErrorPage } from './StorageErrorPage';

interface AppProvidersProps {
  runtime: Runtime;
  children: ReactNode;
}

export function AppProviders({ runtime, children }: AppProvidersProps) {
  const { phase, account } = useStore(runtime.stateStore);
  const colorScheme = useAppColorScheme(account);
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Feather.font });
  const isReady = phase !== 'starting' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <RuntimeContext value={runtime}>
          <ColorSchemeContext value={colorScheme}>
            <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
            {/* The key discards every screen, sheet and toast of the previous account. */}
            <AccountContext key={account?.user.id} value={account}>
              <ErrorBoundary logger={runtime.services.logger}>
                <ToastProvider>
                  <OverlayProvider>
                    {phase === 'storageError' ? <StorageErrorPage /> : children}
                  </OverlayProvider>
                </ToastProvider>
              </ErrorBoundary>
            </AccountContext>
          </ColorSchemeContext>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
