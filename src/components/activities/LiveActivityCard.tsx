import { router } from 'expo-router';
import { useStore } from 'zustand';

import { useAccount } from '../../hooks/useAccount';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { hasSignal } from '../../lib/deviceHealth';
import { findOpenPeriod, getDefaultPeriodName } from '../../lib/periods';
import { joinDetails } from '../../lib/text';
import type { Activity } from '../../types/activity';
import { ElapsedTime } from '../live/ElapsedTime';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { layoutStyles, Row } from '../ui/Layout';

export function LiveActivityCard({ activity }: { activity: Activity }) {
  const now = useCurrentTime(1_000);
  const connectedCount = useStore(
    useAccount().stores.bluetooth,
    ({ linksBySerial }) =>
      activity.deviceSerials.filter((serial) =>
        hasSignal(linksBySerial[serial]?.lastPacketAt ?? null, now),
      ).length,
  );
  const period = findOpenPeriod(activity.periods);

  return (
    <Card variant="hero" onPress={() => router.navigate(`/activity/${activity.id}`)}>
      <Row style={layoutStyles.spaceBetween}>
        <AppText variant="overline" color="heroHighlight">
          ● Live now
        </AppText>
        <AppText
          variant="caption"
          color="heroSecondary"
        >{`${connectedCount} of ${activity.deviceSerials.length} connected`}</AppText>
      </Row>
      <Row gap="md">
        <AppText variant="title" color="heroText" numberOfLines={1} style={layoutStyles.fill}>
          {activity.name}
        </AppText>
        <AppText variant="figureLarge" color="heroText">
          <ElapsedTime activity={activity} sinceAt={activity.startedAt} />
        </AppText>
      </Row>
      <Row>
        <AppText
          variant="caption"
          color="heroSecondary"
          numberOfLines={1}
          style={layoutStyles.fill}
        >
          {period
            ? joinDetails([...new Set([getDefaultPeriodName(period.index), period.name])])
            : 'No period running'}
        </AppText>
        <Icon name="arrow-right" color="heroText" />
      </Row>
    </Card>
  );
}
