import { router, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';

import { useLiveActivities } from './useActivities';

/** When the app launches into Home while an activity is live, opens that activity once. */
export function useReopenLiveActivity(): void {
  const isHomeVisible = usePathname() === '/';
  const liveActivityId = useLiveActivities().at(-1)?.id;
  const [launchActivityId] = useState(isHomeVisible ? liveActivityId : undefined);

  useEffect(() => {
    if (launchActivityId !== undefined) router.navigate(`/activity/${launchActivityId}`);
  }, [launchActivityId]);
}
