import { Stack } from 'expo-router';
import { use } from 'react';

import { AccountContext } from '../hooks/useAccount';
import { usePalette } from '../theme/themeContext';

export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  const isSignedIn = use(AccountContext) !== null;
  const contentStyle = { backgroundColor: usePalette().background };
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle }}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="activities" />
        <Stack.Screen name="activity/new" />
        <Stack.Screen name="activity/[activityId]/index" />
        <Stack.Screen name="activity/[activityId]/period/[periodId]" />
        <Stack.Screen name="activity/[activityId]/player/[participantKey]" />
        <Stack.Screen name="athlete/[athleteId]" />
        <Stack.Screen name="cloud-sync" />
        <Stack.Screen name="device-map" />
        <Stack.Screen name="targets/[scope]" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="create-account" />
      </Stack.Protected>
      <Stack.Screen name="reset-password" />
    </Stack>
  );
}
