import { router, useNavigation } from 'expo-router';

/**
 * Unlike `router.back`, which is queued, the returned function leaves in the current render. A
 * screen can therefore delete its own record without showing "Not found" on its way out.
 */
export function useNavigateBack(): () => void {
  const navigation = useNavigation();
  return () => (navigation.canGoBack() ? navigation.goBack() : router.replace('/'));
}
