import { useEffect, useState } from 'react';

import { useRuntime } from './useRuntime';

/** Re-renders every `intervalMs`. The React Compiler would cache a clock read made in render. */
export function useCurrentTime(intervalMs: number): number {
  const { clock, appLifecycle } = useRuntime().services;
  const [currentTime, setCurrentTime] = useState(clock.getTime);

  useEffect(() => {
    const updateTime = () => setCurrentTime(clock.getTime());
    const timer = setInterval(updateTime, intervalMs);
    const unsubscribe = appLifecycle.onForeground(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [appLifecycle, clock, intervalMs]);

  return currentTime;
}
