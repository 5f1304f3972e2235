import { useEffect, useState } from 'react';

import { formatTimeOfDay } from '../../../../src/lib/timeText';
import { COLORS } from '../theme';
import { WatchText } from './WatchText';

const REFRESH_INTERVAL_MS = 1_000;

function getTimeText(): string {
  return formatTimeOfDay(Date.now());
}

/** The app covers the watch face for a whole activity, so it displays the time itself. */
export function TimeOfDay() {
  const [timeText, setTimeText] = useState(getTimeText);

  useEffect(() => {
    const intervalId = setInterval(() => setTimeText(getTimeText()), REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return (
    <WatchText variant="clock" color={COLORS.muted}>
      {timeText}
    </WatchText>
  );
}
